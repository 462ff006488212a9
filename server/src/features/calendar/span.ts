import type { CalendarEvent } from '@groupware/core/calendar';
import { EVENT_STEP_MIN, MAX_EVENT_DAYS, OFF_STEP } from '@groupware/core/calendar';
import { DAY, isDay, MINUTE, toInstant } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import { invalidField } from '../../platform/errors';
import type { EventRow, Span } from './tables';

type Times = Pick<CalendarEvent, 'allDay' | 'start' | 'end'>;

const dayAt = (epochMs: number) => toInstant(epochMs).slice(0, 10);

export const timesOf = ({ allDay, startsAt, endsAt }: EventRow): Times =>
  allDay
    ? { allDay: true, start: dayAt(startsAt), end: dayAt(endsAt - DAY) }
    : { allDay: false, start: toInstant(startsAt), end: toInstant(endsAt) };

/** Checks the times that someone in `timeZone` gave an event. One may keep the minute that it had `before`. */
export function spanOf(times: Times, timeZone: string, before?: Span): Span {
  const read = (field: 'start' | 'end') => {
    if (isDay(times[field]) !== times.allDay) {
      const message = times.allDay
        ? 'An all-day event takes days, as YYYY-MM-DD.'
        : 'Give a time too, or make it an all-day event.';
      throw invalidField(field, message);
    }
    const moment = Date.parse(times[field]);
    const isInStep = before && (moment - before[`${field}sAt`]) % (EVENT_STEP_MIN * MINUTE) === 0;
    if (!isInStep && !isOnStep(moment, timeZone)) throw invalidField(field, OFF_STEP);
    return moment;
  };
  const startsAt = read('start');
  const endsAt = read('end') + (times.allDay ? DAY : 0);
  if (endsAt <= startsAt) throw invalidField('end', 'The end must come after the start.');
  if (endsAt - startsAt > MAX_EVENT_DAYS * DAY) {
    throw invalidField('end', `An event can last at most ${MAX_EVENT_DAYS} days.`);
  }
  return { startsAt, endsAt };
}

/** In UTC or on the owner's clock: 09:00 in Kathmandu is 03:15 in UTC. */
const isOnStep = (moment: number, timeZone: string) =>
  moment % MINUTE === 0 &&
  ['UTC', timeZone].some(
    (zone) => Number(wallClock(moment, zone).time.slice(3)) % EVENT_STEP_MIN === 0,
  );
