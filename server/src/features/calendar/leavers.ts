import { noChangeTo, updateEach } from '../../platform/database/updates';
import { userExited } from '../people';
import { aboutEvent } from './notifications';
import { placeOnCalendars, refreshCalendars } from './placements';
import { reminder } from './reminders';
import { participantsOf } from './tables';
import type { EventRow } from './tables';

/** What a leaver planned passes to its first attendee, so that someone can still move it. */
export const releaseLeaver = userExited.on(async (work, { user, successorId }) => {
  const upcoming = work.db
    .selectFrom('eventPlacements')
    .select('eventId')
    .where('calendarId', '=', user.id)
    .where((placed) => placed('endsAt', '>', work.now).or('seriesEndsAt', '>', work.now));
  const held = work.db
    .updateTable('events')
    .set(noChangeTo('allDay'))
    .where('id', 'in', upcoming)
    .returningAll();
  const events = await held.execute();
  const passed = events.flatMap((event): EventRow | [] => {
    const [heir, ...attendeeIds] = participantsOf(event).filter((id) => id !== user.id);
    const ownerId = heir ?? (event.workspaceWide ? successorId : undefined);
    return ownerId ? { ...event, ownerId, attendeeIds: JSON.stringify(attendeeIds) } : [];
  });
  await updateEach(
    work.db,
    'events',
    passed.map(({ id, ownerId, attendeeIds }) => ({ id, ownerId, attendeeIds })),
  );
  await placeOnCalendars(work, passed);
  refreshCalendars(work, passed);

  const ownedIds = new Set(events.filter(({ ownerId }) => ownerId === user.id).map(({ id }) => id));
  const news = { kind: 'event_passed', byId: user.id } as const;
  await aboutEvent.notifyEach(
    // Whoever entered the exit did not choose this, so they are told too.
    { ...work, actor: undefined },
    passed
      .filter(({ id }) => ownedIds.has(id))
      .map(({ id, ownerId }) => ({ ...news, refId: id, userId: ownerId })),
  );

  const keptIds = new Set(passed.map(({ id }) => id));
  await reminder.cancel(work, ...events.map(({ id }) => id).filter((id) => !keptIds.has(id)));
});
