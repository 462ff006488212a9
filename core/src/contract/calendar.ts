import type { Page } from '../api';
import { eventChangesSchema, eventQuerySchema, newEventSchema } from '../calendar';
import type { CalendarEvent } from '../calendar';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const calendarRoutes = {
  'GET /events': {
    summary: 'List the events that overlap some days',
    query: eventQuerySchema,
    reply: replyOf<Page<CalendarEvent>>(),
  },
  'POST /events': {
    summary: 'Add an event',
    body: newEventSchema,
    creates: true,
    reply: replyOf<CalendarEvent>(),
  },
  'GET /events/:id': { summary: 'One event', reply: replyOf<CalendarEvent>() },
  'PATCH /events/:id': {
    summary: 'Change or move my event',
    body: eventChangesSchema,
    reply: replyOf<CalendarEvent>(),
  },
  'DELETE /events/:id': { summary: 'Cancel my event', reply: replyOf<CalendarEvent>() },
} satisfies RouteSpecs;
