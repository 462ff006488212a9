import { route, writeRoute } from '../../platform/http/route';
import { listEvents } from './listing';
import { findEvent, presentEvent, presentTurn, requireTurn } from './reading';
import { cancelEvent, changeEvent, createEvent } from './writing';

export const routes = [
  route('GET /events', (scope, { query }) => listEvents(scope, query)),

  writeRoute('POST /events', async (work, { body }) =>
    presentEvent(work, await createEvent(work, body)),
  ),

  route('GET /events/:id', async (scope, { params, query }) =>
    presentTurn(scope, requireTurn(await findEvent(scope, params.id), query.occurrence)),
  ),

  writeRoute('PATCH /events/:id', async (work, { params, body }) =>
    presentEvent(work, await changeEvent(work, params.id, body)),
  ),

  writeRoute('DELETE /events/:id', async (work, { params, query }) =>
    presentTurn(work, await cancelEvent(work, params.id, query.occurrence)),
  ),
];
