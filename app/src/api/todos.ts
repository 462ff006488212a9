import type { Page } from '@groupware/core/api';
import type { Person } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import type {
  BulkChange,
  BulkResult,
  DayCheck,
  DayWarning,
  Extension,
  ExtensionDecision,
  NewExtension,
  NewTodo,
  ProgressInput,
  SourceLink,
  StepChanges,
  Todo,
  TodoChanges,
  TodoComment,
  TodoCounts,
  TodoEntry,
  UpcomingReminder,
  Workload,
} from '@groupware/core/todos';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll, NOT_KEPT, pagedQuery } from './paged';
import { refresh } from './queryClient';
import { receiveTodos, todoKeys } from './todoCache';
import { findListedTodo } from './todoLists';

/** Opens at once from whichever list has shown it. */
export const todoQuery = (id: string) =>
  queryOptions({
    queryKey: todoKeys.one(id),
    queryFn: () => http.get<Todo>(`/todos/${id}`),
    initialData: () => findListedTodo(id),
    initialDataUpdatedAt: 0,
  });

export const historyQuery = (id: string) =>
  pagedQuery<TodoEntry>(todoKeys.history(id), `/todos/${id}/history`);

/** Not kept, since the right to see a source can end at any time. */
export const sourceQuery = (id: string) =>
  queryOptions({
    queryKey: ['todos', 'source', id],
    queryFn: async () =>
      (await http.get<{ source: SourceLink | null }>(`/todos/${id}/source`)).source,
    staleTime: 0,
    ...NOT_KEPT,
  });

export const warningsQuery = ({ days, assigneeIds }: DayCheck) => {
  const check = { days: [...new Set(days)], assigneeIds: [...new Set(assigneeIds)] };
  return queryOptions({
    queryKey: ['todos', 'warnings', check],
    queryFn: async () => (await http.post<Page<DayWarning>>('/todos/warnings', check)).items,
    ...NOT_KEPT,
  });
};

const summaryQuery = <Item>(name: string) =>
  queryOptions({
    queryKey: [...todoKeys.summaries, name],
    queryFn: () => fetchAll<Item>(`/todos/${name}`),
  });

export const workloadsQuery = summaryQuery<Workload>('workloads');
export const labelsQuery = summaryQuery<string>('labels');
export const remindersQuery = summaryQuery<UpcomingReminder>('reminders');

export const countsQuery = (today: Day) =>
  queryOptions({
    queryKey: [...todoKeys.summaries, 'counts', today],
    queryFn: () => http.get<TodoCounts>('/todos/counts'),
  });

/** The colleagues whom a typed `@word` could mean. */
export const namesakesQuery = (word: string) =>
  queryOptions({
    queryKey: ['people', 'namesakes', word],
    queryFn: async () => (await http.get<Page<Person>>('/people', { q: word })).items,
    ...NOT_KEPT,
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
  void received(http.get(`/todos/${id}`)).catch(() => refresh(...todoKeys.one(id)));
  return result;
}

export const createTodo = (todo: NewTodo, key: string) => received(http.post('/todos', todo, key));

export const changeTodo = (id: string, changes: TodoChanges) =>
  received(http.patch(`/todos/${id}`, changes));

export const changeTodos = (change: BulkChange) => receivedMany(http.post('/todos/bulk', change));

export const moveOverdueToToday = () => receivedMany(http.post('/todos/move-overdue'));

export const emptyTrash = () => http.delete('/todos/trash');

export const addStep = (id: string, title: string, key: string) =>
  received(http.post(`/todos/${id}/steps`, { title }, key));

export const changeStep = (id: string, stepId: string, changes: StepChanges) =>
  received(http.patch(`/todos/${id}/steps/${stepId}`, changes));

export const removeStep = (id: string, stepId: string) =>
  received(http.delete(`/todos/${id}/steps/${stepId}`));

export const addComment = (id: string, comment: TodoComment, key: string) =>
  touching(id, http.post(`/todos/${id}/comments`, comment, key));

export const removeComment = ({ id, todoId }: TodoEntry) =>
  touching(todoId, http.delete(`/todos/${todoId}/comments/${id}`));

export const addProgress = (id: string, update: ProgressInput, key: string) =>
  touching(id, http.post(`/todos/${id}/progress`, update, key));

export const handBack = (id: string, reason: string, key: string) =>
  received(http.post(`/todos/${id}/hand-back`, { reason }, key));

export const askForTime = (id: string, request: NewExtension, key: string) =>
  touching(id, http.post(`/todos/${id}/extensions`, request, key));

export const decideExtension = ({ id, todoId }: Extension, decision: ExtensionDecision) =>
  touching(todoId, http.post(`/todos/${todoId}/extensions/${id}/decision`, { decision }));

export const withdrawExtension = ({ id, todoId }: Extension) =>
  touching(todoId, http.delete(`/todos/${todoId}/extensions/${id}`));
