import { ALL_DAY_REMINDER_TIME } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { DAY, MINUTE } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { defineJob } from '../../platform/jobs/define';
import type { Job } from '../../platform/jobs/define';
import type { Acting, Work } from '../../platform/work';
import { aboutEvent } from './notifications';
import { timesOf } from './span';
import { participantsOf } from './tables';
import type { EventRow } from './tables';
import { firstTurn, turnOn, turnsFrom } from './turns';

interface Due {
  eventId: string;
  occurrence?: Day | null;
}

/** A series has one reminder at a time, and each sets the next. */
export const reminder: Job<Due> = defineJob<Due>('calendar.reminder', async (work, due) => {
  const { eventId, occurrence } = due;
  const query = work.db.selectFrom('events').selectAll().where('id', '=', eventId);
  const event = await query.executeTakeFirst();
  if (!event || event.reminderMin === null) return;
  const turn = occurrence ? turnOn(event, occurrence) : firstTurn(event);
  // After a long outage, a reminder of something that is over would only confuse.
  const isMissed = turn !== undefined && turn.endsAt <= work.now;
  if (turn && !isMissed) {
    const news = { kind: 'event_reminder', refId: eventId, occurrence } as const;
    await aboutEvent.notify(work, participantsOf(event), news);
  }
  if (event.timeZone) await remindNext(work, event, event.timeZone, { mayBeLate: isMissed });
});

/** Only a new start or lead time may ring for a turn again, so other edits never repeat one. */
export async function placeReminder(work: Acting<Work>, event: EventRow, before?: EventRow) {
  const { allDay, startsAt, reminderMin } = event;
  const isSame =
    before?.startsAt === startsAt && before.allDay === allDay && before.reminderMin === reminderMin;
  if (isSame && before.rule === event.rule) return;
  await remindNext(work, event, event.timeZone ?? work.actor.timeZone, { mayBeLate: !isSame });
}

/** With `mayBeLate`, a turn that has not begun rings at once if its reminder's time has passed. */
async function remindNext(work: Work, event: EventRow, timeZone: string, { mayBeLate = false }) {
  const { id, allDay, reminderMin } = event;
  if (reminderMin === null) return reminder.cancel(work, id);
  const lead = reminderMin * MINUTE;
  const earliest = mayBeLate ? work.now : work.now + lead + 1;
  for (const turn of turnsFrom(event, earliest - (allDay ? DAY : 0))) {
    const begins = allDay
      ? momentOf(timesOf(turn).start, ALL_DAY_REMINDER_TIME, timeZone)
      : turn.startsAt;
    if (begins < earliest) continue;
    const payload = { eventId: id, occurrence: turn.occurrence };
    return reminder.schedule(work, { id, runAt: begins - lead, payload });
  }
  return reminder.cancel(work, id);
}
