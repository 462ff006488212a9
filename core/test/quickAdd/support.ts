import { readFileSync } from 'node:fs';
import { weekdayOf } from '../../src/time';
import { readEntry } from '../../src/todos/quickAdd';

const context = {
  /** A Wednesday. */
  now: Date.parse('2027-01-06T13:00Z'),
  timeZone: 'UTC',
  wallClock(epochMs) {
    const shown = new Date(epochMs).toISOString();
    return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
  },
  isWorkingDay: (day) => weekdayOf(day) % 6 !== 0,
  people: [
    { id: 'omar', name: 'Omar Haddad' },
    { id: 'may', name: 'May Lin' },
    { id: 'ana-b', name: 'Ana Berg' },
    { id: 'ana-c', name: 'Ana Çelik' },
  ],
  lists: [
    { id: 'launch', name: 'Spring launch' },
    { id: 'clean', name: 'Spring clean' },
    { id: 'fair', name: 'Fair 5 May' },
  ],
  labels: ['Finance', 'Q1 close'],
};

export const read = (entry, changes = {}) => readEntry(entry, { ...context, ...changes });

/** A line's title, day, time and repeat, as the files of lines write them. */
export function resultOf(line, changes = {}) {
  const { title, due = '', dueTime = '', repeat } = read(line, changes).todo;
  return [title, due, dueTime, Object.values(repeat ?? {}).join(' ')];
}

export const linesOf = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n')
    .filter((row) => row && !row.startsWith('# '))
    .slice(1)
    .map((row) => {
      const [line, title = line, due = '', time = '', repeat = ''] = row.split('\t');
      return { line, result: [title, due, time, repeat] };
    });
