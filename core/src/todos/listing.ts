import { fold } from '../text';
import type { Day, Instant } from '../time';
import { PRIORITIES } from './records';
import type { Priority, Todo } from './records';

/** Sorts after any digit. */
const LAST = '~';

interface Placement {
  day: Day | null;
  dueAt: Instant | null;
  priority: Priority | null;
  /** When it was deleted or, failing that, finished. */
  closedAt: Instant | null;
}

/** Text that sorts to-dos into list order. Ties fall to the id, which is oldest first. */
export const sortKeyOf = ({ day, dueAt, priority, closedAt }: Placement) =>
  closedAt ?? `${day ?? LAST} ${dueAt ?? LAST} ${priority ? PRIORITIES.indexOf(priority) : LAST}`;

export const searchTextOf = ({ title, notes, labels }: Pick<Todo, 'title' | 'notes' | 'labels'>) =>
  fold([title, notes, ...labels.map((label) => `#${label}`)].join('\n'));

/** Trims labels, and keeps the first spelling of those that differ in case or accents alone. */
export function tidyLabels(labels: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const label of labels.map((typed) => typed.replace(/\s+/g, ' ').trim())) {
    if (!byKey.has(fold(label))) byKey.set(fold(label), label);
  }
  return [...byKey.values()];
}
