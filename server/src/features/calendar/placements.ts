import { inBatches } from '../../platform/database';
import { markStale, markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { participantsOf } from './tables';
import type { EventRow } from './tables';
import { endOfSeries } from './turns';

/** Puts events on the calendars that show them now, and takes them off the rest. */
export async function placeOnCalendars({ db }: Work, events: EventRow[]) {
  for (const ids of inBatches(events.map(({ id }) => id))) {
    await db.deleteFrom('eventPlacements').where('eventId', 'in', ids).execute();
  }
  const placements = events.flatMap((event) => {
    const { id: eventId, startsAt, endsAt } = event;
    const seriesEndsAt = endOfSeries(event);
    return participantsOf(event)
      .concat(event.workspaceWide ? [event.workspaceId] : [])
      .map((calendarId) => ({ eventId, calendarId, startsAt, endsAt, seriesEndsAt }));
  });
  for (const batch of inBatches(placements)) {
    await db.insertInto('eventPlacements').values(batch).execute();
  }
}

export function refreshCalendars(work: Work, events: EventRow[]) {
  const seenByAll = events.find(({ workspaceWide }) => workspaceWide);
  if (seenByAll) markStaleForWorkspace(work, seenByAll.workspaceId, 'events');
  else markStale(work, events.flatMap(participantsOf), 'events');
}
