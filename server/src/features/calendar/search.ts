import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { calendarsOf, visibleEvents } from './reading';
import { timesOf } from './span';
import { detailsOf } from './tables';

const LONGEST_TEXT = 10_000;

export const searchableEvents: Searchable = {
  ranges({ db, actor }, search) {
    const placed = db
      .selectFrom('eventPlacements as placed')
      .innerJoin('events', 'events.id', 'placed.eventId')
      .select('events.id');
    return calendarsOf(actor).map((calendarId) =>
      rangeOf(placed.where('calendarId', '=', calendarId), {
        by: ['placed.endsAt', 'placed.startsAt', 'placed.eventId'],
        matches: containsWords('searchText', search),
        longestText: LONGEST_TEXT,
      }),
    );
  },

  async describe(scope, ids) {
    return (await visibleEvents(scope, ids).execute()).map((event) => ({
      id: event.id,
      title: event.title,
      text: detailsOf(event),
      link: `/events/${event.id}`,
      when: timesOf(event).start,
    }));
  },
};
