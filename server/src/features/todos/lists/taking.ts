import { conflict } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { commitOne } from '../editing/commit';
import { requireAllowed } from '../policy';
import { todoForUpdate } from '../storage/stored';
import { presentTodo } from '../views/presenting';

/** The list's lock decides between two at once, and the second is told who has it. */
export async function takeTodo(work: Acting<Work>, id: string) {
  const before = await todoForUpdate(work, id);
  const { assigneeId } = before;
  if (assigneeId === work.actor.id) return before;
  if (assigneeId !== null) {
    const current = await presentTodo(work, before);
    throw conflict(`${current.assignee?.name} already has this to-do.`, { current });
  }
  requireAllowed(work.actor, before, 'take');
  const after = { ...before, assigneeId: work.actor.id };
  return commitOne(work, { before, after, entries: [{ kind: 'taken' }] });
}
