import type { CalendarEvent, NewEvent } from '@groupware/core/calendar';
import { EVENT_STEP_MIN, eventFields, OFF_STEP } from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import {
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
import type { InferType } from 'yup';

const clockTime = () =>
  timeOfDay()
    .required()
    .test({
      message: OFF_STEP,
      skipAbsent: true,
      test: (time) => Number(time.slice(3)) % EVENT_STEP_MIN === 0,
    })
    .when('allDay', { is: true, then: () => timeOfDay().nullable() });

/** An event as it is typed: days and times apart. The server's errors land on `start` and `end`. */
export const eventFormSchema = shape({
  ...eventFields,
  title: eventFields.title.required(),
  start: day().required(),
  startTime: clockTime(),
  end: day().required(),
  endTime: clockTime(),
});
export type EventForm = InferType<typeof eventFormSchema>;

type Start = Pick<EventForm, 'start' | 'startTime'>;

const startAt = (date: Date) => ({ start: localDay(date), startTime: localTime(date) });
const endAt = (date: Date) => ({ end: localDay(date), endTime: localTime(date) });

/** An hour from `time`; by default from 09:00, or from the next full hour if the day is today. */
export function blankForm(start: Day, time?: TimeOfDay): EventForm {
  const inAnHour = new Date(Date.now() + HOUR);
  const nextHour = `${localTime(inAnHour).slice(0, 2)}:00`;
  const startTime = time ?? (localDay(inAnHour) === start ? nextHour : '09:00');
  return {
    title: '',
    allDay: false,
    start,
    startTime,
    ...endAt(new Date(localDate(start, startTime).getTime() + HOUR)),
    place: null,
    attendeeIds: [],
    reminderMin: null,
    workspaceWide: false,
  };
}

export function formOf(event: CalendarEvent): EventForm {
  const { title, allDay, start, end, place, attendeeIds, reminderMin, workspaceWide } = event;
  const times = allDay
    ? { ...blankForm(start), end }
    : { ...startAt(new Date(start)), ...endAt(new Date(end)) };
  return { ...times, title, allDay, place, attendeeIds, reminderMin, workspaceWide };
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
