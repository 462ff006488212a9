import { DAY } from '@groupware/core/time';
import { TODO_LIMITS } from '@groupware/core/todos';
import { notFound } from '../../platform/errors';
import { sweepDue } from '../../platform/jobs/sweep';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { commitOne } from './commit';
import type { Change } from './commit';
import { holdTodo, holdVisible } from './stored';
import type { StoredTodo } from './stored';
import { requireCreator } from './writing';

/** What was deleted at or before this moment is gone for good. */
export const trashCutoff = (now: number) => now - TODO_LIMITS.trashDays * DAY;

export const isRestorable = ({ deletedAt }: StoredTodo, now: number) =>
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
  const todo = await holdTodo(work, id);
  requireCreator(work, todo);
  return commitOne(work, deleting(todo, work.now));
}

export async function restoreTodo(work: Acting<Work>, id: string) {
  const [todo] = await holdVisible(work, [id]);
  if (todo?.deletedAt === null) return todo;
  if (!todo || !isRestorable(todo, work.now)) throw notFound('to-do');
  return commitOne(work, restoring(todo));
}

export async function emptyTrash(work: Acting<Work>) {
  await work.db
    .deleteFrom('todos')
    .where((todo) => todo.and({ creatorId: work.actor.id, shelf: 'trash' }))
    .execute();
  markStale(work, [work.actor.id], 'todos', 'list', 'trash');
}

export const purgeExpired = sweepDue.on(({ db, now }) =>
  db.deleteFrom('todos').where('deletedAt', '<=', trashCutoff(now)).execute(),
);
