import { route, writeRoute } from '../../platform/http/route';
import { findEvent, listEvents, presentEvent } from './reading';
import { cancelEvent, changeEvent, createEvent } from './writing';

export const routes = [
  route('GET /events', (scope, { query }) => listEvents(scope, query)),

  writeRoute('POST /events', async (work, { body }) =>
    presentEvent(work, await createEvent(work, body)),
  ),

  route('GET /events/:id', async (scope, { params }) =>
    presentEvent(scope, await findEvent(scope, params.id)),
  ),

  writeRoute('PATCH /events/:id', async (work, { params, body }) =>
    presentEvent(work, await changeEvent(work, params.id, body)),
  ),

  writeRoute('DELETE /events/:id', async (work, { params }) =>
    presentEvent(work, await cancelEvent(work, params.id)),
  ),
];
