import { eventChangesSchema, eventQuerySchema, newEventSchema } from '@groupware/core/calendar';
import { route, writeRoute } from '../../platform/http/route';
import { findEvent, listEvents, presentEvent } from './reading';
import { cancelEvent, changeEvent, createEvent } from './writing';

export const routes = [
  route(
    'GET /events',
    { summary: 'List the events that overlap some days', query: eventQuerySchema },
    (scope, { query }) => listEvents(scope, query),
  ),

  writeRoute(
    'POST /events',
    { summary: 'Add an event', body: newEventSchema, creates: true },
    async (work, { body }) => presentEvent(work, await createEvent(work, body)),
  ),

  route('GET /events/:id', { summary: 'One event' }, async (scope, { params }) =>
    presentEvent(scope, await findEvent(scope, params.id)),
  ),

  writeRoute(
    'PATCH /events/:id',
    { summary: 'Change or move my event', body: eventChangesSchema },
    async (work, { params, body }) => presentEvent(work, await changeEvent(work, params.id, body)),
  ),

  writeRoute('DELETE /events/:id', { summary: 'Cancel my event' }, async (work, { params }) =>
    presentEvent(work, await cancelEvent(work, params.id)),
  ),
];
