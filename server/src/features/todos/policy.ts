import type { TodoPermissions } from '@groupware/core/todos';
import { forbidden } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import type { StoredTodo } from './storage/stored';

export function permissionsOf(todo: StoredTodo, userId: string): TodoPermissions {
  const isCreator = todo.creatorId === userId;
  const work = todo.deletedAt === null && (isCreator || todo.assigneeId === userId);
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

export function requireCreator({ actor }: Acting<Work>, todo: StoredTodo) {
  if (todo.creatorId !== actor.id) throw forbidden('Only this to-do’s creator can do that.');
}
