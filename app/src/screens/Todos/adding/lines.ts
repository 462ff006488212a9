import type { PersonRef } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import type { NewTodo } from '@groupware/core/todos';
import { parseQuickAdd } from '@groupware/core/todos/quickAdd';
import { deviceTimeZone } from '../../../helpers/region';
import { currentDay } from '../../../i18n/format';

const BULLET = /^\s*([-*•]|\d+[.)])\s+(\[ \]\s+)?/;

/** The to-dos in a pasted list, one a line and without their bullets. */
export function splitLines(text: string) {
  const lines = text.split(/\r?\n/).filter((line) => line.trim() !== '');
  return lines.length > 1 ? lines.map((line) => line.replace(BULLET, '')) : lines;
}

/** The first word of each `@name`, which is what to look colleagues up by. */
export const namesIn = (text: string) => [
  ...new Set(Array.from(text.matchAll(/(?:^|\s)@([^\s,.;:!?]{1,100})/g), ([, name = '']) => name)),
];

/** The entry with its day, which was typed as `words`, changed to another. */
export function withDay(entry: string, words: string, day: Day) {
  // As in reading it, the last whole match is the one that counts.
  const line = ` ${entry.trim().split(/\s+/).join(' ')} `;
  const start = line.lastIndexOf(` ${words} `) + 1;
  return (line.slice(0, start) + day + line.slice(start + words.length)).trim();
}

export interface Vocabulary {
  people: PersonRef[];
  labels: string[];
  refused: string[];
}

/** Reads the first line as quick add does. Any further lines become the notes. */
export function readEntry(entry: string, vocabulary: Vocabulary) {
  const [line = '', ...rest] = entry.trim().split(/\r?\n/);
  const { title, fields, chips } = parseQuickAdd(line, { ...vocabulary, today: currentDay() });
  const notes = rest.join('\n').trim() || null;
  const todo: NewTodo = { ...fields, title, notes, timeZone: deviceTimeZone() };
  return { todo, chips };
}
