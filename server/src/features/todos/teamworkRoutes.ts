import { pageQuerySchema } from '@groupware/core/api';
import {
  extensionDecisionSchema,
  handBackSchema,
  newExtensionSchema,
  newStepSchema,
  progressSchema,
  stepChangesSchema,
  todoCommentSchema,
} from '@groupware/core/todos';
import { route, writeRoute } from '../../platform/http/route';
import { presentTodo } from './views/presenting';
import { askForTime, decideRequest, handBack, withdrawRequest } from './teamwork/requests';
import { addStep, changeStep, removeStep } from './editing/steps';
import { addComment, addProgress, listHistory, removeComment } from './teamwork/timeline';

export const teamworkRoutes = [
  writeRoute(
    'POST /todos/:id/steps',
    { summary: 'Add a step', body: newStepSchema, creates: true },
    async (work, { params, body }) => presentTodo(work, await addStep(work, params.id, body.title)),
  ),

  writeRoute(
    'PATCH /todos/:id/steps/:stepId',
    { summary: 'Tick, rename or move a step', body: stepChangesSchema },
    async (work, { params, body }) =>
      presentTodo(work, await changeStep(work, params.id, params.stepId, body)),
  ),

  writeRoute(
    'DELETE /todos/:id/steps/:stepId',
    { summary: 'Remove a step' },
    async (work, { params }) => presentTodo(work, await removeStep(work, params.id, params.stepId)),
  ),

  route(
    'GET /todos/:id/history',
    { summary: 'A to-do’s timeline, newest first', query: pageQuerySchema },
    (scope, { params, query }) => listHistory(scope, params.id, query),
  ),

  writeRoute(
    'POST /todos/:id/comments',
    { summary: 'Comment on a to-do', body: todoCommentSchema, creates: true },
    (work, { params, body }) => addComment(work, params.id, body),
  ),

  writeRoute(
    'DELETE /todos/:id/comments/:commentId',
    { summary: 'Delete my comment' },
    (work, { params }) => removeComment(work, params.id, params.commentId),
  ),

  writeRoute(
    'POST /todos/:id/progress',
    { summary: 'Say what is done, next or in the way', body: progressSchema, creates: true },
    (work, { params, body }) => addProgress(work, params.id, body),
  ),

  writeRoute(
    'POST /todos/:id/hand-back',
    { summary: 'Return a to-do to its creator', body: handBackSchema },
    async (work, { params, body }) =>
      presentTodo(work, await handBack(work, params.id, body.reason)),
  ),

  writeRoute(
    'POST /todos/:id/extensions',
    { summary: 'Ask for more time', body: newExtensionSchema, creates: true },
    (work, { params, body }) => askForTime(work, params.id, body),
  ),

  writeRoute(
    'POST /todos/:id/extensions/:extensionId/decision',
    { summary: 'Approve or decline more time', body: extensionDecisionSchema },
    (work, { params, body }) => decideRequest(work, params.id, params.extensionId, body.decision),
  ),

  writeRoute(
    'DELETE /todos/:id/extensions/:extensionId',
    { summary: 'Withdraw my request for more time' },
    (work, { params }) => withdrawRequest(work, params.id, params.extensionId),
  ),
];
