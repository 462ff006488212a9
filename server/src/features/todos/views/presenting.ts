import type { PersonRef } from '@groupware/core/people';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { positionOf } from '@groupware/core/todos';
import { only } from '../../../platform/only';
import type { Acting, Scope } from '../../../platform/work';
import { loadNames } from '../../people';
import { peopleOf, permissionsOf, viewsOf } from '../policy';
import { fieldsOf } from '../storage/record';
import type { StoredTodo } from '../storage/record';

type NameOf = (id: string) => PersonRef;

export function toTodo(todo: StoredTodo, viewerId: string, nameOf: NameOf, now: number): Todo {
  const { list, listId, orderKey } = todo;
  const isOpen = todo.status === 'open';
  return {
    id: todo.id,
    ...fieldsOf(todo),
    assignee: todo.assigneeId === null ? null : nameOf(todo.assigneeId),
    list:
      list && listId ? { id: listId, name: list.name, archived: list.archivedAt !== null } : null,
    position: orderKey && positionOf(todo.sectionRank ?? 0, orderKey),
    followerIds: todo.followerIds,
    creatorId: todo.creatorId,
    creator: nameOf(todo.creatorId),
    status: todo.status,
    dueAt: toInstantOrNull(todo.dueAt),
    overdue: isOpen && todo.overdueAt !== null && todo.overdueAt <= now,
    overdueAt: toInstantOrNull(todo.overdueAt),
    remindAt: toInstantOrNull(todo.remindAt),
    originalDue: todo.originalDue,
    // Hidden rather than cleared by finishing, so that Undo brings both back.
    extension: isOpen ? todo.extension : null,
    blocked: isOpen && todo.blockedBy !== null,
    blockedBy: isOpen ? todo.blockedBy : null,
    nextId: todo.nextId,
    commentCount: todo.commentCount,
    createdAt: toInstant(todo.createdAt),
    doneAt: toInstantOrNull(todo.doneAt),
    deletedAt: toInstantOrNull(todo.deletedAt),
    version: todo.version,
    can: permissionsOf(todo, viewerId),
    views: viewsOf(todo, viewerId),
  };
}

/** To-dos as the caller sees them. Personal ones need no query for names. */
export async function presentTodos(scope: Acting<Scope>, todos: StoredTodo[]): Promise<Todo[]> {
  const me = { id: scope.actor.id, name: scope.actor.name };
  const others = todos.flatMap(peopleOf).filter((id) => id !== me.id);
  const otherName = await loadNames(scope, others);
  const nameOf: NameOf = (id) => (id === me.id ? me : otherName(id));
  return todos.map((todo) => toTodo(todo, me.id, nameOf, scope.now));
}

export const presentTodo = async (scope: Acting<Scope>, todo: StoredTodo) =>
  only(await presentTodos(scope, [todo]));
