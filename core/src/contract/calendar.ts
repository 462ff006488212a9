import type { Page } from '../api';
import { eventChangesSchema, eventQuerySchema, newEventSchema, turnQuerySchema } from '../calendar';
import type { CalendarEvent } from '../calendar';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const calendarRoutes = {
  'GET /events': {
    summary: 'List the events, and turns of series, that overlap some days',
    query: eventQuerySchema,
    reply: replyOf<Page<CalendarEvent>>(),
  },
  'POST /events': {
    summary: 'Add an event',
    body: newEventSchema,
    creates: true,
    reply: replyOf<CalendarEvent>(),
  },
  'GET /events/:id': {
    summary: 'One event, or one turn of it',
    query: turnQuerySchema,
    reply: replyOf<CalendarEvent>(),
  },
  'PATCH /events/:id': {
    summary: 'Change or move my event, with all its turns',
    body: eventChangesSchema,
    reply: replyOf<CalendarEvent>(),
  },
  'DELETE /events/:id': {
    summary: 'Cancel my event, or one turn of it',
    query: turnQuerySchema,
    reply: replyOf<CalendarEvent>(),
  },
} satisfies RouteSpecs;
