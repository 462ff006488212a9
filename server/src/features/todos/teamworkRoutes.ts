import { route, writeRoute } from '../../platform/http/route';
import { presentTodo } from './views/presenting';
import { askForTime, decideRequest, handBack, withdrawRequest } from './teamwork/requests';
import { addStep, changeStep, removeStep } from './editing/steps';
import { addComment, addProgress, listHistory, removeComment } from './teamwork/timeline';

export const teamworkRoutes = [
  writeRoute('POST /todos/:id/steps', async (work, { params, body }) =>
    presentTodo(work, await addStep(work, params.id, body.title)),
  ),

  writeRoute('PATCH /todos/:id/steps/:stepId', async (work, { params, body }) =>
    presentTodo(work, await changeStep(work, params.id, params.stepId, body)),
  ),

  writeRoute('DELETE /todos/:id/steps/:stepId', async (work, { params }) =>
    presentTodo(work, await removeStep(work, params.id, params.stepId)),
  ),

  route('GET /todos/:id/history', (scope, { params, query }) =>
    listHistory(scope, params.id, query),
  ),

  writeRoute('POST /todos/:id/comments', (work, { params, body }) =>
    addComment(work, params.id, body),
  ),

  writeRoute('DELETE /todos/:id/comments/:commentId', (work, { params }) =>
    removeComment(work, params.id, params.commentId),
  ),

  writeRoute('POST /todos/:id/progress', (work, { params, body }) =>
    addProgress(work, params.id, body),
  ),

  writeRoute('POST /todos/:id/hand-back', async (work, { params, body }) =>
    presentTodo(work, await handBack(work, params.id, body.reason)),
  ),

  writeRoute('POST /todos/:id/extensions', (work, { params, body }) =>
    askForTime(work, params.id, body),
  ),

  writeRoute('POST /todos/:id/extensions/:extensionId/decision', (work, { params, body }) =>
    decideRequest(work, params.id, params.extensionId, body.decision),
  ),

  writeRoute('DELETE /todos/:id/extensions/:extensionId', (work, { params }) =>
    withdrawRequest(work, params.id, params.extensionId),
  ),
];
