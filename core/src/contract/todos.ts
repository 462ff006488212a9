import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  bulkChangeSchema,
  dayCheckSchema,
  extensionDecisionSchema,
  handBackSchema,
  newExtensionSchema,
  newStepSchema,
  newTodoSchema,
  newTodosSchema,
  planCheckSchema,
  progressSchema,
  quickAddSchema,
  stepChangesSchema,
  todoChangesSchema,
  todoCommentSchema,
  todoQuerySchema,
  undoSchema,
} from '../todos';
import type {
  BulkResult,
  DayWarning,
  Extension,
  PlanWarning,
  SourceLink,
  Todo,
  TodoCounts,
  TodoEntry,
  UpcomingReminder,
  Workload,
} from '../todos';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const todoRoutes = {
  'GET /todos': {
    summary: 'List to-dos; by default my open ones',
    query: todoQuerySchema,
    reply: replyOf<Page<Todo>>(),
  },
  'GET /todos/counts': {
    summary: 'How many are due today, and overdue',
    reply: replyOf<TodoCounts>(),
  },
  'GET /todos/workloads': {
    summary: 'Counts of what I gave each person',
    query: pageQuerySchema,
    reply: replyOf<Page<Workload>>(),
  },
  'GET /todos/labels': { summary: 'The labels on my to-dos', reply: replyOf<Page<string>>() },
  'GET /todos/reminders': {
    summary: 'My next 50 reminders',
    reply: replyOf<Page<UpcomingReminder>>(),
  },
  'POST /todos/warnings': {
    summary: 'Which of these days are holidays, or in these people’s leave',
    body: dayCheckSchema,
    reply: replyOf<Page<DayWarning>>(),
  },
  'POST /todos': {
    summary: 'Add a to-do',
    body: newTodoSchema,
    creates: true,
    reply: replyOf<Todo>(),
  },
  'POST /todos/batch': {
    summary: 'Add many to-dos, all or none, with one notification for each person',
    body: newTodosSchema,
    creates: true,
    reply: replyOf<{ items: Todo[] }>(),
  },
  'POST /todos/quick-add': {
    summary: 'Add the to-do that a typed line describes; further lines are its notes',
    body: quickAddSchema,
    creates: true,
    reply: replyOf<Todo>(),
  },
  'POST /todos/plan-warnings': {
    summary: 'Which of these to-dos would fall on a holiday, in leave or in the past',
    body: planCheckSchema,
    reply: replyOf<Page<PlanWarning>>(),
  },
  'POST /todos/bulk': {
    summary: 'Finish, reopen, move, assign, delete or restore many',
    body: bulkChangeSchema,
    reply: replyOf<BulkResult>(),
  },
  'POST /todos/undo': {
    summary: 'Take back a move or an assignment, with all that it took',
    body: undoSchema,
    reply: replyOf<{ items: Todo[] }>(),
  },
  'POST /todos/move-overdue': {
    summary: 'Move my overdue to-dos to today',
    reply: replyOf<BulkResult>(),
  },
  'DELETE /todos/trash': { summary: 'Empty my trash', reply: DONE },
  'GET /todos/:id': { summary: 'One to-do', reply: replyOf<Todo>() },
  'GET /todos/:id/source': {
    summary: 'The message, mail or post that a to-do was made from',
    reply: replyOf<{ source: SourceLink | null }>(),
  },
  'PATCH /todos/:id': {
    summary: 'Change, finish or reopen a to-do',
    body: todoChangesSchema,
    reply: replyOf<Todo>(),
  },
  'DELETE /todos/:id': { summary: 'Move a to-do to the trash', reply: replyOf<Todo>() },
  'POST /todos/:id/restore': {
    summary: 'Bring a to-do back from the trash',
    reply: replyOf<Todo>(),
  },
  'POST /todos/:id/steps': {
    summary: 'Add a step',
    body: newStepSchema,
    creates: true,
    reply: replyOf<Todo>(),
  },
  'PATCH /todos/:id/steps/:stepId': {
    summary: 'Tick, rename or move a step',
    body: stepChangesSchema,
    reply: replyOf<Todo>(),
  },
  'DELETE /todos/:id/steps/:stepId': { summary: 'Remove a step', reply: replyOf<Todo>() },
  'GET /todos/:id/history': {
    summary: 'A to-do’s timeline, newest first',
    query: pageQuerySchema,
    reply: replyOf<Page<TodoEntry>>(),
  },
  'POST /todos/:id/comments': {
    summary: 'Comment on a to-do',
    body: todoCommentSchema,
    creates: true,
    reply: replyOf<TodoEntry>(),
  },
  'DELETE /todos/:id/comments/:commentId': {
    summary: 'Delete my comment',
    reply: replyOf<TodoEntry>(),
  },
  'POST /todos/:id/progress': {
    summary: 'Say what is done, next or in the way',
    body: progressSchema,
    creates: true,
    reply: replyOf<TodoEntry>(),
  },
  'POST /todos/:id/hand-back': {
    summary: 'Return a to-do to its creator',
    body: handBackSchema,
    reply: replyOf<Todo>(),
  },
  'POST /todos/:id/extensions': {
    summary: 'Ask for more time',
    body: newExtensionSchema,
    creates: true,
    reply: replyOf<Extension>(),
  },
  'POST /todos/:id/extensions/:extensionId/decision': {
    summary: 'Approve or decline more time',
    body: extensionDecisionSchema,
    reply: replyOf<Extension>(),
  },
  'DELETE /todos/:id/extensions/:extensionId': {
    summary: 'Withdraw my request for more time',
    reply: replyOf<Extension>(),
  },
} satisfies RouteSpecs;
