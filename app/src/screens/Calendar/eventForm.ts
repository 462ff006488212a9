import type { CalendarEvent, EventChanges, NewEvent } from '@groupware/core/calendar';
import { EVENT_STEP_MIN, eventFields, MAX_EVENT_DAYS, OFF_STEP } from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import {
  addDays,
  DAY,
  daysBetween,
  eachDay,
  HOUR,
  isDay,
  localDate,
  localDay,
  localTime,
  utcDate,
  utcDay,
  utcTime,
} from '@groupware/core/time';
import { day, shape, timeOfDay } from '@groupware/core/validation';
import { dequal } from 'dequal';
import type { InferType } from 'yup';

const USUAL_START = '09:00';

const minuteInStep = (time: TimeOfDay) => Number(time.slice(3)) % EVENT_STEP_MIN;

/** A time that was set in another zone, such as 03:15 for 09:00 in Kathmandu, may keep its minute. */
const clockTime = (was: TimeOfDay) =>
  timeOfDay()
    .required()
    .test({
      message: OFF_STEP,
      skipAbsent: true,
      test: (time) => [0, minuteInStep(was)].includes(minuteInStep(time)),
    })
    .when('allDay', { is: true, then: () => timeOfDay().nullable() });

/** An event as it is typed: days and times apart. The server's errors land on `start` and `end`. */
export const eventFormSchema = (was: Record<'startTime' | 'endTime', TimeOfDay>) =>
  shape({
    ...eventFields,
    title: eventFields.title.required(),
    start: day().required(),
    startTime: clockTime(was.startTime),
    end: day().required(),
    endTime: clockTime(was.endTime),
  });
export type EventForm = InferType<ReturnType<typeof eventFormSchema>>;

type Start = Pick<EventForm, 'start' | 'startTime'>;

const startAt = (date: Date) => ({ start: localDay(date), startTime: localTime(date) });
const endAt = (date: Date) => ({ end: localDay(date), endTime: localTime(date) });

/** An hour from `time`; by default from 09:00, or from the next full hour if the day is today. */
export function blankForm(start: Day, time?: TimeOfDay): EventForm {
  const inAnHour = new Date(Date.now() + HOUR);
  const nextHour = `${localTime(inAnHour).slice(0, 2)}:00`;
  const startTime = time ?? (localDay(inAnHour) === start ? nextHour : USUAL_START);
  return {
    title: '',
    allDay: false,
    start,
    startTime,
    ...endAt(new Date(localDate(start, startTime).getTime() + HOUR)),
    place: null,
    notes: null,
    repeat: null,
    attendeeIds: [],
    reminderMin: null,
    workspaceWide: false,
  };
}

/** A series is edited as a whole, by the times of its first turn. */
export function formOf(event: CalendarEvent): EventForm {
  const { title, allDay, place, notes, repeat, attendeeIds, reminderMin, workspaceWide } = event;
  const { start, end } = event.series ?? event;
  const times = allDay
    ? { ...blankForm(start, USUAL_START), end }
    : { ...startAt(new Date(start)), ...endAt(new Date(end)) };
  return { ...times, title, allDay, place, notes, repeat, attendeeIds, reminderMin, workspaceWide };
}

/** Only what was edited: a time that the clocks show twice would not survive the round trip. */
export function changesOf(form: EventForm, was: EventForm): EventChanges {
  const before: EventChanges = eventOf(was);
  const edited = Object.entries(eventOf(form)).filter(
    ([field, value]) => !dequal(value, before[field as keyof EventChanges]),
  );
  return Object.fromEntries(edited);
}

export function eventOf({ startTime, endTime, ...event }: EventForm): NewEvent {
  if (event.allDay) return event;
  return {
    ...event,
    start: localDate(event.start, startTime).toISOString(),
    end: localDate(event.end, endTime).toISOString(),
  };
}

/** A field may be empty, or its year half typed. */
export const isWholeStart = ({ start, startTime }: Start) => isDay(start) && Boolean(startTime);

/** Where the end goes when the start has moved from `was`, so that the length stays. */
export function followingEnd(form: EventForm, was: Start) {
  if (!isWholeStart(was) || !isDay(form.end) || !form.endTime) return undefined;
  const moved = +utcDate(form.start, form.startTime) - +utcDate(was.start, was.startTime);
  const end = new Date(+utcDate(form.end, form.endTime) + moved);
  return { end: utcDay(end), endTime: utcTime(end) };
}

/** The end day once All day has been switched. One night is one day, and midnight begins none. */
export function endAfterSwitch({ allDay, start, startTime, end, endTime }: EventForm) {
  if (!isDay(end) || !endTime) return end;
  const length = +utcDate(end, endTime) - +utcDate(start, startTime);
  if (!allDay) return length > 0 ? end : addDays(start, 1);
  return length < DAY ? start : addDays(end, endTime === '00:00' ? -1 : 0);
}

/** The days that the form's event would touch; none while they are half typed. */
export function daysOf({
  allDay,
  start,
  end,
  endTime,
}: Pick<EventForm, 'allDay' | 'start' | 'end' | 'endTime'>) {
  if (!isDay(start) || !isDay(end) || daysBetween(start, end) > MAX_EVENT_DAYS) return [];
  return eachDay(start, addDays(end, !allDay && endTime === '00:00' ? -1 : 0));
}
