import type { CalendarEvent, EventQuery } from '@groupware/core/calendar';
import { MAX_EVENT_DAYS } from '@groupware/core/calendar';
import { addDays, DAY } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { mapPage, paginate } from '../../platform/database/paging';
import { invalidField, notFound } from '../../platform/errors';
import type { Acting, Actor, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { timesOf } from './span';
import { attendeesOf, participantsOf } from './tables';
import type { EventRow } from './tables';

export const calendarsOf = (actor: Actor) => [actor.id, actor.workspaceId];

const onMyCalendars = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('eventPlacements').select('eventId').where('calendarId', 'in', calendarsOf(actor));

export const visibleEvents = (scope: Acting<Scope>, ids: string[]) =>
  scope.db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', onMyCalendars(scope).where('eventId', 'in', ids));

export const findEvent = (scope: Acting<Scope>, id: string) =>
  visibleEvents(scope, [id]).executeTakeFirstOrThrow(() => notFound('event'));

/** Every event that overlaps these days, as they fall in the caller's time zone. */
export async function listEvents(scope: Acting<Scope>, query: EventQuery) {
  if (query.to < query.from) throw invalidField('to', 'This cannot be before the first day.');
  const daysIn = (timeZone: string) => ({
    opens: momentOf(query.from, '00:00', timeZone),
    closes: momentOf(addDays(query.to, 1), '00:00', timeZone),
  });
  const windows = [
    { allDay: 0, ...daysIn(scope.actor.timeZone) },
    { allDay: 1, ...daysIn('UTC') },
  ] as const;
  // A day of slack covers every zone, and the limit on an event's length ends the index scan.
  const { opens, closes } = windows[1];
  const nearby = onMyCalendars(scope)
    .where('endsAt', '>', opens - DAY)
    .where('endsAt', '<', closes + (MAX_EVENT_DAYS + 1) * DAY)
    .where('startsAt', '<', closes + DAY);
  const events = scope.db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', nearby)
    .where((event) =>
      event.or(
        windows.map((window) =>
          event('allDay', '=', window.allDay)
            .and('endsAt', '>', window.opens)
            .and('startsAt', '<', window.closes),
        ),
      ),
    );
  const page = await paginate(scope, events, { by: ['startsAt', 'id'] }, query);
  return mapPage(page, await presenter(scope, page.items));
}

export const presentEvent = async (scope: Scope, row: EventRow) =>
  (await presenter(scope, [row]))(row);

async function presenter(scope: Scope, rows: EventRow[]) {
  const nameOf = await loadNames(scope, rows.flatMap(participantsOf));
  return (row: EventRow): CalendarEvent => {
    const { id, ownerId, title, place, reminderMin } = row;
    const attendeeIds = attendeesOf(row);
    return {
      id,
      ownerId,
      owner: nameOf(ownerId),
      title,
      ...timesOf(row),
      place,
      attendeeIds,
      attendees: attendeeIds.map(nameOf),
      reminderMin,
      workspaceWide: row.workspaceWide === 1,
    };
  };
}
