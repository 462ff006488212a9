import type { Feature } from '../../platform/feature';
import { asDownload } from '../../platform/http/download';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { commit } from '../auth';
import { readingAs } from '../notifications';
import { describeFeed, endFeed, listeners, replaceFeed, subscriberOf } from './secret';
import { migrations } from './tables';
import { writeFeed } from './writing';

export const calendarFeed: Feature = {
  migrations,
  listeners,
  routes: [
    route('GET /me/calendar-feed', async (scope) => ({ feed: await describeFeed(scope) })),

    // Not a write route, which would keep the secret for a repeated `Idempotency-Key`.
    route('POST /me/calendar-feed', (scope) => commit(scope, replaceFeed)),

    writeRoute('DELETE /me/calendar-feed', (work) => endFeed(work, work.actor.id)),

    publicRoute('GET /calendar.ics', async (scope, { query, reply }) => {
      const reader = readingAs(scope, await subscriberOf(scope, query.token));
      return asDownload(reply, 'calendar.ics', 'text/calendar', writeFeed(reader));
    }),
  ],
};
