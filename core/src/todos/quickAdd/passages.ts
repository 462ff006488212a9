import { either, sequence } from './grammar';
import { DAY_PHRASES } from './phrases/days';
import type { Phrase } from './phrases/phrase';
import { REPEAT_PHRASES } from './phrases/repeats';
import { TIME_PHRASES } from './phrases/times';
import { combined } from './schedule/facts';
import type { Word } from './words';
import { tokensOf } from './words';

const BARE_PHRASES = either(REPEAT_PHRASES, DAY_PHRASES, TIME_PHRASES);

/** "The deadline *is* 15 March". Unlike "on", it makes no phrase surer: "the score is 2-1". */
const STATEMENTS = sequence(['is|are', BARE_PHRASES], (phrase) =>
  phrase.weight === 'plain' || phrase.weight === 'firm'
    ? { ...phrase, cueLength: (phrase.cueLength ?? 0) + 1 }
    : undefined,
);

const PHRASES = either(BARE_PHRASES, STATEMENTS);

/** `start` is the place of its first word, and `end` that of the first word after it. */
interface Stretch {
  start: number;
  end: number;
}

export interface FoundPhrase extends Phrase, Stretch {
  /** The same wherever it stands, and whatever leads into it. */
  key: string;
}

/** Phrases in a row that add to one another: "next week on tuesday at 3". */
export interface Passage extends Stretch {
  phrases: FoundPhrase[];
}

/** For each word, every phrase that starts with it and ends with a whole word. */
function phrasesByPlace(words: Word[]): FoundPhrase[][] {
  const tokens: string[] = [];
  const firstTokens: number[] = [];
  for (const word of words) {
    firstTokens.push(tokens.length);
    tokens.push(...tokensOf(word));
  }
  const placeAt = new Map([...firstTokens, tokens.length].map((token, place) => [token, place]));

  return firstTokens.map((first, start) =>
    PHRASES(tokens, first).flatMap(({ value: phrase, end: last }) => {
      const end = placeAt.get(last);
      if (end === undefined || phrase.unless?.(words)) return [];
      const said = tokens.slice(first + (phrase.cueLength ?? 0), last).join(' ');
      return { ...phrase, start, end, key: `${phrase.kind}:${said}` };
    }),
  );
}

const endOf = (phrases: FoundPhrase[]) => phrases.at(-1)?.end ?? 0;

/** The longest row that goes on from `row`; of two as long, the one with fewer phrases. */
function longestRow(row: FoundPhrase[], next: number, found: FoundPhrase[][]): FoundPhrase[] {
  let longest = row;
  for (const phrase of found[next] ?? []) {
    const longer = [...row, phrase];
    const fits =
      row.length > 0 ? combined(longer.map(({ facts }) => facts)) : phrase.weight !== 'trailing';
    if (!fits) continue;
    const rival = longestRow(longer, phrase.end, found);
    if ((endOf(rival) - endOf(longest) || longest.length - rival.length) > 0) longest = rival;
  }
  return longest;
}

/** Everything in a line that could say when, in order. */
export function findPassages(words: Word[]): Passage[] {
  const found = phrasesByPlace(words);
  const passages: Passage[] = [];
  for (let start = 0; start < words.length;) {
    const phrases = longestRow([], start, found);
    if (phrases.length > 0) passages.push({ phrases, start, end: endOf(phrases) });
    start = Math.max(endOf(phrases), start + 1);
  }
  return passages;
}
