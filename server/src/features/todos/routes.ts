import { newTodoSchema, todoChangesSchema, todoQuerySchema } from '@groupware/core/todos';
import { route, writeRoute } from '../../platform/http/route';
import { findTodo, listTodos, presentTodo } from './reading';
import { changeTodo, createTodo } from './writing';

export const routes = [
  route(
    'GET /todos',
    { summary: 'List to-dos; by default my open ones', query: todoQuerySchema },
    (scope, { query }) => listTodos(scope, query),
  ),

  writeRoute(
    'POST /todos',
    { summary: 'Add a to-do', body: newTodoSchema, creates: true },
    async (work, { body }) => presentTodo(work, await createTodo(work, body)),
  ),

  route('GET /todos/:id', { summary: 'One to-do' }, async (scope, { params }) =>
    presentTodo(scope, await findTodo(scope, params.id)),
  ),

  writeRoute(
    'PATCH /todos/:id',
    { summary: 'Change, finish or reopen a to-do', body: todoChangesSchema },
    async (work, { params, body }) => presentTodo(work, await changeTodo(work, params.id, body)),
  ),
];
