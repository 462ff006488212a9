import { hash } from 'node:crypto';
import type { Draft } from './draft';

/** Leaves out ticks, so that a later export of the same list adds only what is new in it. */
function contentOf({ todo, dueWords }: Draft) {
  const { title, notes, due, dueTime, priority, labels, steps, repeat } = todo;
  const titles = steps?.map((step) => step.title);
  const content = [title, notes, dueWords ?? [due, dueTime], priority, labels, titles, repeat];
  return JSON.stringify(content).normalize();
}

/** Gives a function that names each row of one file by its user and what it says. */
export function fingerprinter(userId: string) {
  const copies = new Map<string, number>();
  // It keeps one user's rows together in the index, so an import rewrites few of its pages.
  const prefix = userId.slice(-6);
  return (draft: Draft) => {
    const content = hash('sha256', userId + contentOf(draft), 'base64url').slice(0, 22);
    // Two rows that say the same are two to-dos.
    const copy = (copies.get(content) ?? 0) + 1;
    copies.set(content, copy);
    return `${prefix}${content}${copy}`;
  };
}
