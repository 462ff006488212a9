import { route, writeRoute } from '../../platform/http/route';
import { changeMany, moveOverdueToToday } from './editing/bulk';
import { listLabels } from './storage/labels';
import { presentTodo, presentTodos } from './views/presenting';
import { listTodos } from './views/reading';
import { upcomingReminders } from './timing/reminders';
import { sourceOf } from './editing/sources';
import { findTodo } from './storage/stored';
import { countDue, listWorkloads } from './views/summaries';
import { deleteTodo, emptyTrash, restoreTodo } from './editing/trash';
import { planWarnings, warningsFor } from './timing/warnings';
import { undo } from './editing/undo';
import { quickAdd } from './editing/quickAdd';
import { changeTodo, createTodo, createTodos } from './editing/writing';

const whole = async <Item>(items: Promise<Item[]>) => ({ items: await items, nextCursor: null });

export const routes = [
  route('GET /todos', (scope, { query }) => listTodos(scope, query)),

  route('GET /todos/counts', countDue),

  route('GET /todos/workloads', (scope, { query }) => listWorkloads(scope, query)),

  route('GET /todos/labels', (scope) => whole(listLabels(scope))),

  route('GET /todos/reminders', (scope) => whole(upcomingReminders(scope))),

  route('POST /todos/warnings', (scope, { body }) => whole(warningsFor(scope, body))),

  route('POST /todos/plan-warnings', (scope, { body }) => whole(planWarnings(scope, body.plans))),

  writeRoute('POST /todos', async (work, { body }) =>
    presentTodo(work, await createTodo(work, body)),
  ),

  writeRoute('POST /todos/batch', async (work, { body }) => ({
    items: await presentTodos(work, await createTodos(work, body.todos)),
  })),

  writeRoute('POST /todos/quick-add', async (work, { body }) =>
    presentTodo(work, await quickAdd(work, body)),
  ),

  writeRoute('POST /todos/bulk', (work, { body }) => changeMany(work, body)),

  writeRoute('POST /todos/undo', async (work, { body }) => ({
    items: await presentTodos(work, await undo(work, body.token)),
  })),

  writeRoute('POST /todos/move-overdue', moveOverdueToToday),

  writeRoute('DELETE /todos/trash', emptyTrash),

  route('GET /todos/:id', async (scope, { params }) =>
    presentTodo(scope, await findTodo(scope, params.id)),
  ),

  route('GET /todos/:id/source', async (scope, { params }) => ({
    source: await sourceOf(scope, params.id),
  })),

  writeRoute('PATCH /todos/:id', async (work, { params, body }) =>
    presentTodo(work, await changeTodo(work, params.id, body)),
  ),

  writeRoute('DELETE /todos/:id', async (work, { params }) =>
    presentTodo(work, await deleteTodo(work, params.id)),
  ),

  writeRoute('POST /todos/:id/restore', async (work, { params }) =>
    presentTodo(work, await restoreTodo(work, params.id)),
  ),
];
