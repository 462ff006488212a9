import type { EventChanges, NewEvent } from '@groupware/core/calendar';
import { bit } from '../../platform/database';
import { noChangeTo, updateEach } from '../../platform/database/updates';
import { forbidden } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { requireColleagues, userExited } from '../people';
import { tellAttendees } from './notifications';
import { placeOnCalendars, refreshCalendars } from './placements';
import { findEvent } from './reading';
import { placeReminder, reminder } from './reminders';
import { spanOf, timesOf } from './span';
import { attendeesOf, participantsOf, searchTextOf } from './tables';
import type { EventRow } from './tables';

export async function createEvent(work: Acting<Work>, details: NewEvent) {
  const { actor } = work;
  const { allDay = false, start, end, reminderMin = null, workspaceWide = false } = details;
  return save(work, {
    id: newId(),
    workspaceId: actor.workspaceId,
    ownerId: actor.id,
    title: details.title,
    allDay: bit(allDay),
    ...spanOf({ allDay, start, end }, actor.timeZone),
    place: details.place ?? null,
    attendeeIds: await checkAttendees(work, details.attendeeIds ?? []),
    reminderMin,
    workspaceWide: bit(workspaceWide),
  });
}

export async function changeEvent(work: Acting<Work>, id: string, changes: EventChanges) {
  const before = await ownEventForUpdate(work, id);
  const { title, place, reminderMin, workspaceWide } = { ...before, ...changes };
  const after = { ...before, title, place, reminderMin, workspaceWide: bit(!!workspaceWide) };
  if (changes.attendeeIds) {
    after.attendeeIds = await checkAttendees(work, changes.attendeeIds, attendeesOf(before));
  }
  if ('start' in changes || 'end' in changes || 'allDay' in changes) {
    const times = { ...timesOf(before), ...changes };
    Object.assign(after, spanOf(times, work.actor.timeZone), { allDay: bit(times.allDay) });
  }
  return save(work, after, before);
}

export async function cancelEvent(work: Acting<Work>, id: string) {
  const event = await ownEventForUpdate(work, id);
  await work.db.deleteFrom('events').where('id', '=', id).execute();
  await reminder.cancel(work, id);
  await tellAttendees(work, event);
  refreshCalendars(work, [event]);
  return event;
}

/** What a leaver planned passes to its first attendee, so that someone can still move it. */
export const releaseLeaver = userExited.on(async (work, { user, successorId }) => {
  const upcoming = work.db
    .selectFrom('eventPlacements')
    .select('eventId')
    .where('calendarId', '=', user.id)
    .where('endsAt', '>', work.now);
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

  const keptIds = new Set(passed.map(({ id }) => id));
  await reminder.cancel(work, ...events.map(({ id }) => id).filter((id) => !keptIds.has(id)));
});

async function ownEventForUpdate(work: Acting<Work>, id: string) {
  const row = work.db.updateTable('events').where('id', '=', id);
  await row.set(noChangeTo('allDay')).execute();
  const event = await findEvent(work, id);
  if (event.ownerId !== work.actor.id) throw forbidden('Only its owner can change this event.');
  return event;
}

/** Those who are on it already may have left since; they stay on a past event. */
async function checkAttendees(work: Acting<Work>, ids: string[], present: string[] = []) {
  const others = [...new Set(ids)].filter((id) => id !== work.actor.id);
  const added = others.filter((id) => !present.includes(id));
  await requireColleagues(work, added, 'attendeeIds');
  return JSON.stringify(others);
}

async function save(work: Acting<Work>, draft: EventRow, before?: EventRow) {
  const event = { ...draft, title: draft.title.trim(), place: draft.place?.trim() || null };
  const { id, ...details } = { ...event, searchText: searchTextOf(event) };
  await (before
    ? work.db.updateTable('events').set(details).where('id', '=', id).execute()
    : work.db
        .insertInto('events')
        .values({ id, ...details })
        .execute());
  await placeOnCalendars(work, [event]);
  refreshCalendars(work, [event, before ?? event]);
  await placeReminder(work, event, before);
  await tellAttendees(work, before, event);
  return event;
}
