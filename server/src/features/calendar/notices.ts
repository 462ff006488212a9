import { ALL_DAY_REMINDER_TIME } from '@groupware/core/calendar';
import { MINUTE } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { defineJob } from '../../platform/jobs/define';
import type { Acting, Work } from '../../platform/work';
import { notifyEach } from '../notifications';
import { getUsers } from '../people';
import { hasMoved, timesOf } from './span';
import { attendeesOf, participantsOf } from './tables';
import type { EventRow } from './tables';

interface News {
  kind: 'event_invited' | 'event_moved' | 'event_cancelled' | 'event_reminder';
  title: string;
}

/** Each person reads the start on their own clock. */
async function tell(work: Work, userIds: string[], event: EventRow, news: News) {
  const users = await getUsers(work, userIds);
  const bodyIn = (zone: string) =>
    [describeStart(event, zone), event.place].filter(Boolean).join(' · ');
  const zones = new Set(users.map(({ timeZone }) => timeZone));
  const bodies = new Map([...zones].map((zone) => [zone, bodyIn(zone)]));
  const link = news.kind === 'event_cancelled' ? '/calendar' : `/events/${event.id}`;
  await notifyEach(
    work,
    users.map(({ id, timeZone }) => ({
      ...news,
      userId: id,
      refId: event.id,
      body: bodies.get(timeZone),
      link,
    })),
  );
}

const describeStart = ({ allDay, startsAt }: EventRow, timeZone: string) =>
  new Date(startsAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    ...(allDay ? { timeZone: 'UTC' } : { timeStyle: 'short', timeZone }),
  });

/** `before` is absent for a new event, and `after` for a cancelled one. */
export async function tellAttendees(work: Acting<Work>, before?: EventRow, after?: EventRow) {
  const { name } = work.actor;
  const were = before ? attendeesOf(before) : [];
  const are = after ? attendeesOf(after) : [];
  if (before) {
    const dropped = were.filter((id) => !are.includes(id));
    const title = `${name} ${after ? 'took you off' : 'cancelled'} “${before.title}”`;
    await tell(work, dropped, before, { kind: 'event_cancelled', title });
  }
  if (!after) return;
  const added = are.filter((id) => !were.includes(id));
  const title = `${name} invited you to “${after.title}”`;
  await tell(work, added, after, { kind: 'event_invited', title });
  if (before && (hasMoved(before, after) || before.place !== after.place)) {
    const kept = are.filter((id) => were.includes(id));
    await tell(work, kept, after, { kind: 'event_moved', title: `${name} moved “${after.title}”` });
  }
}

export const reminder = defineJob<{ eventId: string }>(
  'calendar.reminder',
  async (work, { eventId }) => {
    const query = work.db.selectFrom('events').selectAll().where('id', '=', eventId);
    const event = await query.executeTakeFirst();
    // After a long outage, a reminder of something that is over would only confuse.
    if (!event || event.endsAt <= work.now) return;
    const title = `Reminder: ${event.title}`;
    await tell(work, participantsOf(event), event, { kind: 'event_reminder', title });
  },
);

/** Only a new start or lead time sets the reminder again, so other edits never repeat it. */
export async function placeReminder(work: Acting<Work>, event: EventRow, before?: EventRow) {
  const { id, allDay, startsAt, reminderMin } = event;
  const isSame =
    before?.startsAt === startsAt && before.allDay === allDay && before.reminderMin === reminderMin;
  if (isSame) return;
  const begins = allDay
    ? momentOf(timesOf(event).start, ALL_DAY_REMINDER_TIME, work.actor.timeZone)
    : startsAt;
  await (reminderMin === null || begins < work.now
    ? reminder.cancel(work, id)
    : reminder.schedule(work, {
        id,
        runAt: begins - reminderMin * MINUTE,
        payload: { eventId: id },
      }));
}
