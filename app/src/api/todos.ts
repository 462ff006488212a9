import type { NewTodo, Todo, TodoChanges, TodoQuery } from '@groupware/core/todos';
import { http } from './client';
import { pagedQuery } from './paged';

export const TODO_LISTS = ['todos', 'list'];

export const todosQuery = (filter: TodoQuery) => pagedQuery<Todo>(TODO_LISTS, '/todos', filter);

export const createTodo = (todo: NewTodo, key: string) => http.post<Todo>('/todos', todo, key);

export const changeTodo = (id: string, changes: TodoChanges) =>
  http.patch<Todo>(`/todos/${id}`, changes);
