/** Words that start with a sign: `@Omar`, `+Spring launch`, `#finance` and `!high`. */
import { fold } from '../../text';
import { PRIORITIES, TODO_LIMITS } from '../records';
import type { Chip, Doubt, Named, QuickAddContext } from './types';
import type { Word } from './words';
import { isMarked, placesBetween, withoutPunctuation } from './words';

const LONGEST_NAME = 12;

const comparable = (name: string) =>
  fold(name).replace(/’/g, "'").split(/\s+/).map(withoutPunctuation).join(' ').trim();

/** What the marked word may name, alone or with the words after it; the longest first. */
function namesAt(words: Word[], start: number) {
  const following = words.slice(start + 1, start + LONGEST_NAME);
  const nextMark = following.findIndex(isMarked);
  const longest = 1 + (nextMark < 0 ? following.length : nextMark);
  return placesBetween(0, longest).map((dropped) => {
    const places = placesBetween(start, start + longest - dropped);
    const typed = places.map((place) => words[place]?.typed).join(' ');
    return { places, name: withoutPunctuation(typed).slice(1) };
  });
}

/** A whole name outranks those that only start with it. */
function answeringTo(typed: string, known: readonly Named[]) {
  const start = comparable(typed);
  const fitting = known.filter(({ name }) => `${comparable(name)} `.startsWith(`${start} `));
  const exact = fitting.filter(({ name }) => comparable(name) === start);
  return exact.length > 0 ? exact : fitting;
}

type Names = ReturnType<typeof namesAt>;

function readNamed(kind: Doubt['kind'], names: Names, known: readonly Named[]): Chip | Doubt {
  for (const { name, places } of names) {
    const candidates = answeringTo(name, known);
    const [only, rival] = candidates;
    if (rival) return { kind, name, candidates };
    if (!only) continue;
    const fields = kind === 'list' ? { listId: only.id } : { assigneeId: only.id };
    return { kind, keys: [`${kind}:${only.id}`], places, fields };
  }
  return { kind, name: names.at(-1)?.name ?? '', candidates: [] };
}

function readLabel(names: Names, labels: readonly string[]): Chip | undefined {
  for (const { name, places } of names) {
    // "#123" is a ticket or a room.
    const isNew = /^[^\d\s#][^\s#]*$/.test(name) && name.length <= TODO_LIMITS.label;
    const label = labels.find((known) => fold(known) === fold(name)) ?? (isNew && name);
    if (label) {
      return {
        kind: 'label',
        keys: [`label:#${fold(label)}`],
        places,
        fields: { labels: [label] },
      };
    }
  }
  return undefined;
}

function readPriority({ plain }: Word, place: number): Chip | undefined {
  const name = plain === '!med' ? 'medium' : plain.slice(1);
  const priority = PRIORITIES.find((known, rank) => name === known || name === String(rank + 1));
  return (
    priority && {
      kind: 'priority',
      keys: [`priority:${plain}`],
      places: [place],
      fields: { priority },
    }
  );
}

export function readMarks(
  words: Word[],
  { people = [], lists = [], labels = [] }: QuickAddContext,
) {
  const read = words.flatMap((word, place) => {
    if (!isMarked(word)) return [];
    const sign = word.plain[0];
    if (sign === '!') return readPriority(word, place) ?? [];
    const names = namesAt(words, place);
    if (sign === '#') return readLabel(names, labels) ?? [];
    return sign === '@' ? readNamed('assignee', names, people) : readNamed('list', names, lists);
  });
  return {
    chips: read.filter((each) => 'keys' in each),
    doubts: read.filter((each) => 'candidates' in each),
  };
}

/** The first word of each `@name`, which is what to look colleagues up by. */
export const namesIn = (words: Word[]) =>
  words
    .filter((word) => isMarked(word) && word.plain.startsWith('@'))
    .map(({ typed }) => withoutPunctuation(typed).slice(1, 101));
