import type { Day } from '@groupware/core/time';
import type {
  BulkChange,
  BulkResult,
  Extension,
  ExtensionDecision,
  NewExtension,
  NewTodo,
  Place,
  ProgressInput,
  StepChanges,
  Todo,
  TodoChanges,
  TodoComment,
  TodoEntry,
} from '@groupware/core/todos';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll, pagedQuery } from './paged';
import { queryClient, refresh, SAVED_OFFLINE } from './queryClient';
import { rebasing } from './rebasing';
import { receiveTodos, todoKeys } from './todoCache';
import { findListedTodo } from './todoLists';

/** Opens at once from whichever list has shown it. */
export const todoQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: todoKeys.one(id),
    queryFn: () => call('GET /todos/:id', { params: { id } }),
    initialData: () => findListedTodo(id),
    initialDataUpdatedAt: 0,
  });

export const historyQuery = (id: string) => ({
  ...pagedQuery(todoKeys.history(id), 'GET /todos/:id/history', { params: { id } }),
  ...SAVED_OFFLINE,
});

/** Not saved, since the right to see a source can end at any time. */
export const sourceQuery = (id: string) =>
  queryOptions({
    queryKey: ['todos', 'source', id],
    queryFn: async () => (await call('GET /todos/:id/source', { params: { id } })).source,
    staleTime: 0,
  });

const summaryQuery = <Summary>(name: string, queryFn: () => Promise<Summary>) =>
  queryOptions({ ...SAVED_OFFLINE, queryKey: [...todoKeys.summaries, name], queryFn });

export const workloadsQuery = summaryQuery('workloads', () => fetchAll('GET /todos/workloads'));
export const labelsQuery = summaryQuery('labels', () => fetchAll('GET /todos/labels'));
export const remindersQuery = summaryQuery('reminders', () => fetchAll('GET /todos/reminders'));

export const countsQuery = (today: Day) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: [...todoKeys.summaries, 'counts', today],
    queryFn: () => call('GET /todos/counts'),
  });

/** The colleagues whom a typed `@word` could mean. */
export const namesakesQuery = (word: string) =>
  queryOptions({
    queryKey: ['people', 'namesakes', word],
    queryFn: async () => (await call('GET /people', { query: { q: word } })).items,
  });

async function received(answer: Promise<Todo>) {
  const todo = await answer;
  receiveTodos([todo]);
  return todo;
}

async function receivedMany(answer: Promise<BulkResult>) {
  const result = await answer;
  receiveTodos([...result.items, ...result.refused], result.missingIds);
  return result;
}

/** For writes that answer with something other than the to-do. */
async function touching<Answer>(id: string, answer: Promise<Answer>) {
  const result = await answer;
  void received(call('GET /todos/:id', { params: { id } })).catch(() =>
    refresh(...todoKeys.one(id)),
  );
  return result;
}

export const createTodo = (todo: NewTodo, idempotencyKey: string) =>
  received(call('POST /todos', { body: todo, idempotencyKey }));

export async function createTodos(todos: NewTodo[], idempotencyKey: string) {
  const { items } = await call('POST /todos/batch', { body: { todos }, idempotencyKey });
  receiveTodos(items);
  return items;
}

export const changeTodo = (id: string, changes: TodoChanges) =>
  received(call('PATCH /todos/:id', { params: { id }, body: changes }));

/** Changes a to-do's files, and loses none that another device has attached meanwhile. */
export const changeTodoFiles = async (id: string, change: (fileIds: string[]) => string[]) =>
  rebasing(await queryClient.ensureQueryData(todoQuery(id)), ({ attachmentIds }) =>
    changeTodo(id, { attachmentIds: change(attachmentIds), expected: { attachmentIds } }),
  );

export const changeTodos = (change: BulkChange) =>
  receivedMany(call('POST /todos/bulk', { body: change }));

export const undoChange = async (token: string) =>
  receiveTodos((await call('POST /todos/undo', { body: { token } })).items);

export const moveOverdueToToday = () => receivedMany(call('POST /todos/move-overdue'));

export const emptyTrash = () => call('DELETE /todos/trash');

export const takeTodo = (id: string) => received(call('POST /todos/:id/take', { params: { id } }));

export const placeTodo = (id: string, place: Place) =>
  received(call('POST /todos/:id/place', { params: { id }, body: place }));

export const followTodo = (id: string, follows: boolean) =>
  received(call(`${follows ? 'POST' : 'DELETE'} /todos/:id/follow`, { params: { id } }));

/** Who would gain and lose sight of a to-do in this list, or with null outside its own. */
export const fetchSightChange = (id: string, listId: string | null) =>
  call('GET /todos/:id/sight', { params: { id }, query: { listId: listId ?? undefined } });

export const addStep = (id: string, title: string, idempotencyKey: string) =>
  received(call('POST /todos/:id/steps', { params: { id }, body: { title }, idempotencyKey }));

export const changeStep = (id: string, stepId: string, changes: StepChanges) =>
  received(call('PATCH /todos/:id/steps/:stepId', { params: { id, stepId }, body: changes }));

export const removeStep = (id: string, stepId: string) =>
  received(call('DELETE /todos/:id/steps/:stepId', { params: { id, stepId } }));

export const addComment = (id: string, comment: TodoComment, idempotencyKey: string) =>
  touching(id, call('POST /todos/:id/comments', { params: { id }, body: comment, idempotencyKey }));

export const removeComment = ({ id, todoId }: TodoEntry) =>
  touching(
    todoId,
    call('DELETE /todos/:id/comments/:commentId', { params: { id: todoId, commentId: id } }),
  );

export const addProgress = (id: string, update: ProgressInput, idempotencyKey: string) =>
  touching(id, call('POST /todos/:id/progress', { params: { id }, body: update, idempotencyKey }));

export const handBack = (id: string, reason: string, idempotencyKey: string) =>
  received(call('POST /todos/:id/hand-back', { params: { id }, body: { reason }, idempotencyKey }));

export const askForTime = (id: string, request: NewExtension, idempotencyKey: string) =>
  touching(
    id,
    call('POST /todos/:id/extensions', { params: { id }, body: request, idempotencyKey }),
  );

export const decideExtension = (
  { id, todoId }: Extension,
  decision: ExtensionDecision,
  idempotencyKey: string,
) =>
  touching(
    todoId,
    call('POST /todos/:id/extensions/:extensionId/decision', {
      params: { id: todoId, extensionId: id },
      body: { decision },
      idempotencyKey,
    }),
  );

export const withdrawExtension = ({ id, todoId }: Extension, idempotencyKey: string) =>
  touching(
    todoId,
    call('DELETE /todos/:id/extensions/:extensionId', {
      params: { id: todoId, extensionId: id },
      idempotencyKey,
    }),
  );
