/** An entry is what makes one to-do: a line, and any further lines as its notes. */
import type { Day } from '../../time';
import { TODO_LIMITS } from '../records';
import { readLine } from './line';
import { namesIn } from './marks';
import type { QuickAddContext, Reading } from './types';
import { wordsOf } from './words';

/** Too long for a title whatever is taken out of it, so not worth reading. */
const LONGEST_LINE = 2 * TODO_LIMITS.title;

/** A bullet or a number, an empty box, or both. A ticked box stays, so that it can be seen. */
const BULLET = /^\s*(([-*+•◦▪·–]|\d+[.)])\s+)?((\[ ?\]|☐)\s*)?/;

/** The entries in a pasted list, one a line and without their bullets. */
export function splitLines(text: string) {
  const lines = text.split(/\r?\n/).filter((line) => line.trim() !== '');
  return lines.length > 1 ? lines.map((line) => line.replace(BULLET, '')) : lines;
}

function partsOf(entry: string) {
  const [line = '', ...rest] = entry.trim().split(/\r?\n/);
  return { line, notes: rest.join('\n').trim() || null };
}

/** The words to look colleagues up by, before entries can be read. */
export const namesToLookUp = (entries: string[]) => [
  ...new Set(
    entries.flatMap((entry) => namesIn(wordsOf(partsOf(entry).line.slice(0, LONGEST_LINE)))),
  ),
];

/** The one way from typed words to a to-do, for the app and the API alike. */
export function readEntry(entry: string, context: QuickAddContext) {
  const { line, notes } = partsOf(entry);
  const unread: Reading = { title: line, fields: {}, chips: [], doubts: [] };
  const { title, fields, ...shown } = line.length > LONGEST_LINE ? unread : readLine(line, context);
  const place =
    !fields.listId || fields.listId === context.place?.listId ? context.place : undefined;
  return { ...shown, todo: { ...place, ...fields, title, notes, timeZone: context.timeZone } };
}

export type EntryReading = ReturnType<typeof readEntry>;

/** A line, with the words that gave its day and time replaced by another day and that time. */
export function withDay(line: string, { chips, todo }: EntryReading, day: Day) {
  const places = chips.flatMap(({ kind, places }) =>
    kind === 'due' || kind === 'time' ? places : [],
  );
  const when = todo.dueTime ? `on ${day} at ${todo.dueTime}` : `on ${day}`;
  return wordsOf(line)
    .flatMap(({ typed }, place) => {
      if (!places.includes(place)) return typed;
      return place === Math.max(...places) ? when : [];
    })
    .join(' ');
}
