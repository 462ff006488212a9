import type { PersonRef } from '@groupware/core/people';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import { loadNames } from '../../people';
import { permissionsOf } from '../policy';
import type { StoredTodo } from '../storage/stored';

type NameOf = (id: string) => PersonRef;

export function toTodo(todo: StoredTodo, viewerId: string, nameOf: NameOf, now: number): Todo {
  const isOpen = todo.status === 'open';
  return {
    id: todo.id,
    title: todo.title,
    notes: todo.notes,
    assigneeId: todo.assigneeId,
    assignee: nameOf(todo.assigneeId),
    creatorId: todo.creatorId,
    creator: nameOf(todo.creatorId),
    status: todo.status,
    priority: todo.priority,
    labels: todo.labels,
    steps: todo.steps,
    attachmentIds: todo.attachmentIds,
    due: todo.due,
    dueTime: todo.dueTime,
    timeZone: todo.timeZone,
    dueAt: toInstantOrNull(todo.dueAt),
    overdue: isOpen && todo.overdueAt !== null && todo.overdueAt <= now,
    overdueAt: toInstantOrNull(todo.overdueAt),
    originalDue: todo.originalDue,
    // Hidden rather than cleared by finishing, so that Undo brings both back.
    extension: isOpen ? todo.extension : null,
    blocked: isOpen && todo.blockedBy !== null,
    blockedBy: isOpen ? todo.blockedBy : null,
    repeat: todo.series?.repeat ?? null,
    nextId: todo.nextId,
    remindBeforeMin: todo.remindBeforeMin,
    commentCount: todo.commentCount,
    createdAt: toInstant(todo.createdAt),
    doneAt: toInstantOrNull(todo.doneAt),
    deletedAt: toInstantOrNull(todo.deletedAt),
    version: todo.version,
    can: permissionsOf(todo, viewerId),
  };
}

export const peopleOf = ({ creatorId, assigneeId }: StoredTodo) => [creatorId, assigneeId];

/** To-dos as the caller sees them. Personal ones need no query for names. */
export async function presentTodos(scope: Acting<Scope>, todos: StoredTodo[]): Promise<Todo[]> {
  const me = { id: scope.actor.id, name: scope.actor.name };
  const others = todos.flatMap(peopleOf).filter((id) => id !== me.id);
  const otherName = await loadNames(scope, others);
  const nameOf: NameOf = (id) => (id === me.id ? me : otherName(id));
  return todos.map((todo) => toTodo(todo, me.id, nameOf, scope.now));
}

export const presentTodo = async (scope: Acting<Scope>, todo: StoredTodo) =>
  (await presentTodos(scope, [todo]))[0];
