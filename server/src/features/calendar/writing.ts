import type { EventChanges, NewEvent } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { bit } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { forbidden } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { requireColleagues, trimmedOrNull } from '../people';
import { tellAttendees, tellOfCancelledTurn } from './notifications';
import { placeOnCalendars, refreshCalendars } from './placements';
import { findEvent, requireTurn } from './reading';
import { placeReminder, reminder } from './reminders';
import { spanOf, timesOf } from './span';
import { attendeesOf, cancelledDaysOf, searchTextOf } from './tables';
import type { EventRow } from './tables';
import { turnsFrom, withCheckedRule } from './turns';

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
    notes: details.notes ?? null,
    rule: details.repeat?.rule ?? null,
    timeZone: actor.timeZone,
    lastDay: null,
    cancelledDays: '[]',
    attendeeIds: await checkAttendees(work, details.attendeeIds ?? []),
    reminderMin,
    workspaceWide: bit(workspaceWide),
  });
}

export async function changeEvent(work: Acting<Work>, id: string, changes: EventChanges) {
  const before = await ownEventForUpdate(work, id);
  const { title, place, notes, reminderMin, workspaceWide } = { ...before, ...changes };
  const after = {
    ...before,
    title,
    place,
    notes,
    reminderMin,
    workspaceWide: bit(!!workspaceWide),
  };
  if (changes.repeat !== undefined) {
    after.rule = changes.repeat?.rule ?? null;
    after.timeZone ??= work.actor.timeZone;
  }
  if (changes.attendeeIds) {
    after.attendeeIds = await checkAttendees(work, changes.attendeeIds, attendeesOf(before));
  }
  if ('start' in changes || 'end' in changes || 'allDay' in changes) {
    const times = { ...timesOf(before), ...changes };
    Object.assign(after, spanOf(times, work.actor.timeZone, before), { allDay: bit(times.allDay) });
  }
  return save(work, after, before);
}

/** With `occurrence`, that turn alone. A series goes with the last turn that it has. */
export async function cancelEvent(work: Acting<Work>, id: string, occurrence?: Day) {
  const event = await ownEventForUpdate(work, id);
  const turn = requireTurn(event, occurrence);
  const cancelledDays = JSON.stringify([...cancelledDaysOf(event), turn.occurrence]);
  if (occurrence && !turnsFrom({ ...event, cancelledDays }, event.startsAt).next().done) {
    await work.db.updateTable('events').set({ cancelledDays }).where('id', '=', id).execute();
    await tellOfCancelledTurn(work, turn);
  } else {
    await work.db.deleteFrom('events').where('id', '=', id).execute();
    await reminder.cancel(work, id);
    await tellAttendees(work, event);
  }
  refreshCalendars(work, [event]);
  return turn;
}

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
  const event = withCheckedRule({
    ...draft,
    title: draft.title.trim(),
    place: trimmedOrNull(draft.place),
    notes: trimmedOrNull(draft.notes),
  });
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
