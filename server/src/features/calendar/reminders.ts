import { ALL_DAY_REMINDER_TIME } from '@groupware/core/calendar';
import { MINUTE } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { defineJob } from '../../platform/jobs/define';
import type { Acting, Work } from '../../platform/work';
import { aboutEvent } from './notifications';
import { timesOf } from './span';
import { participantsOf } from './tables';
import type { EventRow } from './tables';

export const reminder = defineJob<{ eventId: string }>(
  'calendar.reminder',
  async (work, { eventId }) => {
    const query = work.db.selectFrom('events').selectAll().where('id', '=', eventId);
    const event = await query.executeTakeFirst();
    // After a long outage, a reminder of something that is over would only confuse.
    if (!event || event.endsAt <= work.now) return;
    await aboutEvent.notify(work, participantsOf(event), {
      kind: 'event_reminder',
      refId: eventId,
    });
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
