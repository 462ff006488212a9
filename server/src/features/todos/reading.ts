import { toInstant, toInstantOrNull } from '@groupware/core/time';
import type { Todo, TodoQuery } from '@groupware/core/todos';
import { paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import type { TodoRow } from './tables';

/** A to-do exists for its creator and its assignee, and for nobody else. */
export const findTodo = ({ db, actor }: Acting<Scope>, id: string) =>
  db
    .selectFrom('todos')
    .selectAll()
    .where('id', '=', id)
    .where((todo) => todo.or({ creatorId: actor.id, assigneeId: actor.id }))
    .executeTakeFirstOrThrow(() => notFound('to-do'));

export async function listTodos(scope: Acting<Scope>, query: TodoQuery) {
  const { view = 'mine', status = 'open' } = query;
  const me = scope.actor.id;
  const all = scope.db.selectFrom('todos').selectAll().where('status', '=', status);
  const todos =
    view === 'mine'
      ? all.where('assigneeId', '=', me)
      : all.where('creatorId', '=', me).where('assigneeId', '!=', me);
  const by =
    view === 'assigned' && status === 'open' ? ['assigneeId', 'sortKey', 'id'] : ['sortKey', 'id'];
  const page = await paginate(
    scope,
    todos,
    { by, direction: status === 'done' ? 'desc' : 'asc' },
    query,
  );
  return { ...page, items: page.items.map(await presenter(scope, page.items)) };
}

export const presentTodo = async (scope: Acting<Scope>, row: TodoRow) =>
  (await presenter(scope, [row]))(row);

async function presenter(scope: Acting<Scope>, rows: TodoRow[]) {
  const nameOf = await loadNames(
    scope,
    rows.flatMap((row) => [row.creatorId, row.assigneeId]),
  );
  return ({ overdueAt, sortKey: _, ...row }: TodoRow): Todo => ({
    ...row,
    assignee: nameOf(row.assigneeId),
    creator: nameOf(row.creatorId),
    dueAt: toInstantOrNull(row.dueAt),
    overdue: row.status === 'open' && overdueAt !== null && overdueAt <= scope.now,
    createdAt: toInstant(row.createdAt),
    doneAt: toInstantOrNull(row.doneAt),
    can: { edit: row.creatorId === scope.actor.id },
  });
}
