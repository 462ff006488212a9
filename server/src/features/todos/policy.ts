// Who may see and change a to-do. Each rule stands here as a predicate and, where a query needs
// it, as a condition beside that predicate. No other file restates one.
import type { TodoPermissions, TodoStatus, TodoView } from '@groupware/core/todos';
import { sql } from 'kysely';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../../platform/database';
import { forbidden } from '../../platform/errors';
import type { StoredTodo } from './storage/record';
import { PERSONAL } from './storage/rows';

export type Condition = (todo: ExpressionBuilder<Tables, 'todos'>) => Expression<SqlBool>;
export type Permission = keyof TodoPermissions;

/** A to-do's creator and its assignee. */
export const peopleOf = ({
  creatorId,
  assigneeId,
}: Pick<StoredTodo, 'creatorId' | 'assigneeId'>) => [...new Set([creatorId, assigneeId])];

/** A to-do exists for its creator and its assignee; in the trash, for its creator alone. */
export const isVisibleTo = (todo: StoredTodo, userId: string) =>
  todo.creatorId === userId || (todo.assigneeId === userId && todo.deletedAt === null);

/** A `case`, so that neither database tries to find rows by it. */
export const visibleTo = (userId: string) => sql<SqlBool>`case
  when todos.state = 'staged' then false
  else todos."creatorId" = ${userId} or (todos."assigneeId" = ${userId} and todos.state <> 'trash')
end`;

/** Those of a person's views that hold a to-do. */
export function viewsOf(todo: StoredTodo, userId: string): TodoView[] {
  if (!isVisibleTo(todo, userId)) return [];
  if (todo.deletedAt !== null) return ['trash'];
  if (todo.assigneeId === userId) return ['mine'];
  return permissionsOf(todo, userId).decide ? ['assigned', 'requests'] : ['assigned'];
}

/** The to-dos in one of a person's views. Each is a range of one index. */
export const inView =
  (userId: string, view: TodoView, status: TodoStatus = 'open'): Condition =>
  (todo) => {
    if (view === 'mine') return todo.and({ assigneeId: userId, state: status });
    if (view === 'trash') return todo.and({ creatorId: userId, state: 'trash' });
    const given = todo.and({ creatorId: userId, state: status }).and('groupKey', '<>', PERSONAL);
    return view === 'requests' ? given.and('extension', 'is not', null) : given;
  };

export function permissionsOf(todo: StoredTodo, userId: string): TodoPermissions {
  const isCreator = todo.creatorId === userId;
  const work = todo.deletedAt === null && isVisibleTo(todo, userId);
  const isOpen = work && todo.status === 'open';
  return {
    edit: work && isCreator,
    work,
    handBack: isOpen && !isCreator,
    askForTime: isOpen && !isCreator && todo.due !== null && todo.extension === null,
    decide: isOpen && isCreator && todo.extension !== null,
    restore: isCreator && todo.deletedAt !== null,
  };
}

export function requireAllowed(actor: { id: string }, todo: StoredTodo, ...needs: Permission[]) {
  const can = permissionsOf(todo, actor.id);
  if (needs.some((permission) => !can[permission])) {
    throw forbidden('Only this to-do’s creator can do that.');
  }
}

/** For handing back and asking for time, which only someone who was given a to-do has need of. */
export function requireGivenTo(actor: { id: string }, todo: StoredTodo) {
  if (permissionsOf(todo, actor.id).edit) {
    throw forbidden('This is your own to-do, so you can change it yourself.');
  }
}
