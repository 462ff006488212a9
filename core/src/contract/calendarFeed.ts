import { tokenSchema } from '../auth';
import type { CalendarFeed } from '../calendar';
import { DONE, FILE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const calendarFeedRoutes = {
  'GET /me/calendar-feed': {
    summary: 'My calendar subscription, without its address',
    reply: replyOf<{ feed: CalendarFeed | null }>(),
  },
  'POST /me/calendar-feed': {
    summary: 'Make a secret address for a calendar app, and end the one before',
    fresh: true,
    creates: true,
    reply: replyOf<{ url: string }>(),
  },
  'DELETE /me/calendar-feed': { summary: 'End my calendar subscription', reply: DONE },
  'GET /calendar.ics': {
    summary: 'The events and due to-dos of whoever made this address',
    public: true,
    query: tokenSchema,
    reply: FILE,
  },
} satisfies RouteSpecs;
