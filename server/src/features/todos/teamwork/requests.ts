import type { Extension, ExtensionDecision, NewExtension } from '@groupware/core/todos';
import { conflict, invalidField, refused } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Work } from '../../../platform/work';
import { commit, commitOne } from '../editing/commit';
import { requireRequester } from '../policy';
import { withoutAssignee } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate } from '../storage/stored';

async function assignedTodoForUpdate(work: Acting<Work>, id: string) {
  const todo = await todoForUpdate(work, id);
  requireRequester(work.actor, todo);
  if (todo.status === 'done') throw refused('already_done', 'This to-do is already done.');
  return todo;
}

export async function handBack(work: Acting<Work>, id: string, reason: string) {
  const before = await todoForUpdate(work, id, 'handBack');
  const entry = { kind: 'handedBack', reason: reason.trim() } as const;
  return commitOne(work, { before, after: withoutAssignee(before), entries: [entry] });
}

async function record(work: Acting<Work>, before: StoredTodo, extension: Extension) {
  const { state, due } = extension;
  const after = {
    ...before,
    extension: state === 'pending' ? extension : null,
    ...(state === 'approved' && { due, originalDue: before.originalDue ?? before.due }),
  };
  await commit(work, [{ before, after, entries: [{ kind: 'extension', extension }] }]);
  return extension;
}

export async function askForTime(
  work: Acting<Work>,
  todoId: string,
  { due, reason }: NewExtension,
) {
  const todo = await assignedTodoForUpdate(work, todoId);
  if (!todo.due) throw invalidField('due', 'This to-do has no day to move.');
  if (due <= todo.due) throw invalidField('due', 'Choose a day after the present one.');
  if (todo.extension) throw refused('request_open', 'Your last request still waits for an answer.');
  return record(work, todo, { id: newId(), todoId, due, reason: reason.trim(), state: 'pending' });
}

function openRequest({ extension, status }: StoredTodo, id: string) {
  if (extension?.id !== id || status === 'done') throw conflict('This request is no longer open.');
  return extension;
}

export async function decideRequest(
  work: Acting<Work>,
  todoId: string,
  id: string,
  decision: ExtensionDecision,
) {
  const todo = await todoForUpdate(work, todoId, 'edit');
  return record(work, todo, { ...openRequest(todo, id), state: decision });
}

export async function withdrawRequest(work: Acting<Work>, todoId: string, id: string) {
  const todo = await assignedTodoForUpdate(work, todoId);
  return record(work, todo, { ...openRequest(todo, id), state: 'withdrawn' });
}
