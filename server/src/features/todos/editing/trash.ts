import { DAY } from '@groupware/core/time';
import { TODO_LIMITS } from '@groupware/core/todos';
import { notFound } from '../../../platform/errors';
import { sweepDue } from '../../../platform/jobs/sweep';
import { markStale } from '../../../platform/sockets/signals';
import type { Acting, Work } from '../../../platform/work';
import { inView, requireAllowed } from '../policy';
import type { Condition } from '../policy';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate, visibleTodosForUpdate } from '../storage/stored';
import { todoFiles } from './attachments';
import type { Change } from './change';
import { commitOne } from './commit';

/** What was deleted at or before this moment is gone for good. */
export const trashCutoff = (now: number) => now - TODO_LIMITS.trashDays * DAY;

export const isRestorable = ({ deletedAt }: Pick<StoredTodo, 'deletedAt'>, now: number) =>
  deletedAt !== null && deletedAt > trashCutoff(now);

export const deleting = (before: StoredTodo, now: number): Change => ({
  before,
  after: { ...before, deletedAt: now },
  entries: [{ kind: 'deleted' }],
});

export const restoring = (before: StoredTodo): Change => ({
  before,
  after: { ...before, deletedAt: null },
  entries: [{ kind: 'restored' }],
});

export async function deleteTodo(work: Acting<Work>, id: string) {
  const todo = await todoForUpdate(work, id, 'edit');
  return commitOne(work, deleting(todo, work.now));
}

export async function restoreTodo(work: Acting<Work>, id: string) {
  const [todo] = await visibleTodosForUpdate(work, [id]);
  if (todo?.deletedAt === null) return todo;
  if (!todo || !isRestorable(todo, work.now)) throw notFound('to-do');
  requireAllowed(work.actor, todo, 'restore');
  return commitOne(work, restoring(todo));
}

export async function purge(work: Work, which: Condition) {
  const purged = await work.db.deleteFrom('todos').where(which).returning('id').execute();
  await todoFiles.detach(
    work,
    purged.map(({ id }) => id),
  );
}

export async function emptyTrash(work: Acting<Work>) {
  await purge(work, inView(work.actor.id, 'trash'));
  markStale(work, [work.actor.id], 'todos', 'list', 'trash');
}

export const purgeExpired = sweepDue.on((work) =>
  purge(work, (todo) => todo('deletedAt', '<=', trashCutoff(work.now))),
);
