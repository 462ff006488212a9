import { pageQuerySchema } from '@groupware/core/api';
import {
  bulkChangeSchema,
  dayCheckSchema,
  newTodoSchema,
  todoChangesSchema,
  todoQuerySchema,
} from '@groupware/core/todos';
import { route, writeRoute } from '../../platform/http/route';
import { changeMany, moveOverdueToToday } from './editing/bulk';
import { listLabels } from './storage/labels';
import { presentTodo } from './views/presenting';
import { listTodos } from './views/reading';
import { upcomingReminders } from './timing/reminders';
import { sourceOf } from './editing/sources';
import { findTodo } from './storage/stored';
import { countDue, listWorkloads } from './views/summaries';
import { deleteTodo, emptyTrash, restoreTodo } from './editing/trash';
import { warningsFor } from './timing/warnings';
import { changeTodo, createTodo } from './editing/writing';

const whole = async <Item>(items: Promise<Item[]>) => ({ items: await items, nextCursor: null });

export const routes = [
  route(
    'GET /todos',
    { summary: 'List to-dos; by default my open ones', query: todoQuerySchema },
    (scope, { query }) => listTodos(scope, query),
  ),

  route('GET /todos/counts', { summary: 'How many are due today, and overdue' }, countDue),

  route(
    'GET /todos/workloads',
    { summary: 'Counts of what I gave each person', query: pageQuerySchema },
    (scope, { query }) => listWorkloads(scope, query),
  ),

  route('GET /todos/labels', { summary: 'The labels on my to-dos' }, (scope) =>
    whole(listLabels(scope)),
  ),

  route('GET /todos/reminders', { summary: 'My next 50 reminders' }, (scope) =>
    whole(upcomingReminders(scope)),
  ),

  route(
    'POST /todos/warnings',
    {
      summary: 'Which of these days are holidays, or in these people’s leave',
      body: dayCheckSchema,
    },
    (scope, { body }) => whole(warningsFor(scope, body)),
  ),

  writeRoute(
    'POST /todos',
    { summary: 'Add a to-do', body: newTodoSchema, creates: true },
    async (work, { body }) => presentTodo(work, await createTodo(work, body)),
  ),

  writeRoute(
    'POST /todos/bulk',
    { summary: 'Finish, reopen, move, assign, delete or restore many', body: bulkChangeSchema },
    (work, { body }) => changeMany(work, body),
  ),

  writeRoute(
    'POST /todos/move-overdue',
    { summary: 'Move my overdue to-dos to today' },
    moveOverdueToToday,
  ),

  writeRoute('DELETE /todos/trash', { summary: 'Empty my trash' }, emptyTrash),

  route('GET /todos/:id', { summary: 'One to-do' }, async (scope, { params }) =>
    presentTodo(scope, await findTodo(scope, params.id)),
  ),

  route(
    'GET /todos/:id/source',
    { summary: 'The message, mail or post that a to-do was made from' },
    async (scope, { params }) => ({ source: await sourceOf(scope, params.id) }),
  ),

  writeRoute(
    'PATCH /todos/:id',
    { summary: 'Change, finish or reopen a to-do', body: todoChangesSchema },
    async (work, { params, body }) => presentTodo(work, await changeTodo(work, params.id, body)),
  ),

  writeRoute(
    'DELETE /todos/:id',
    { summary: 'Move a to-do to the trash' },
    async (work, { params }) => presentTodo(work, await deleteTodo(work, params.id)),
  ),

  writeRoute(
    'POST /todos/:id/restore',
    { summary: 'Bring a to-do back from the trash' },
    async (work, { params }) => presentTodo(work, await restoreTodo(work, params.id)),
  ),
];
