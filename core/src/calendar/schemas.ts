import type { InferType } from 'yup';
import { pageFields } from '../api';
import { repeatSchema } from '../repeats';
import { isDay } from '../time';
import {
  day,
  filledText,
  flag,
  id,
  listOf,
  shape,
  text,
  textThat,
  wholeNumber,
} from '../validation';

export const EVENT_STEP_MIN = 10;
export const MAX_EVENT_DAYS = 366;
export const OFF_STEP = `Choose a time in ${EVENT_STEP_MIN}-minute steps.`;

const MAX_NOTES_LENGTH = 5000;
const FOUR_WEEKS_MIN = 4 * 7 * 24 * 60;
const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

const dayOrInstant = () =>
  textThat(
    (value) =>
      isDay(value.slice(0, 10)) && (isDay(value) || TIME_WITH_OFFSET.test(value.slice(10))),
    'Enter an instant, such as 2027-03-10T09:30:00Z, or a day for an all-day event.',
  );

export const eventFields = {
  title: filledText(200),
  start: dayOrInstant(),
  end: dayOrInstant(),
  allDay: flag(),
  place: text(200).nullable(),
  notes: text(MAX_NOTES_LENGTH).nullable(),
  repeat: repeatSchema.pick(['rule']).optional().nullable().default(undefined),
  attendeeIds: listOf(id().required(), 200),
  reminderMin: wholeNumber(0, FOUR_WEEKS_MIN).nullable(),
  workspaceWide: flag(),
};

export const newEventSchema = shape({
  ...eventFields,
  title: eventFields.title.required(),
  start: eventFields.start.required(),
  end: eventFields.end.required(),
});
export type NewEvent = InferType<typeof newEventSchema>;

export const eventChangesSchema = shape(eventFields);
export type EventChanges = InferType<typeof eventChangesSchema>;

/** Names one turn of a series. */
export const turnQuerySchema = shape({ occurrence: day() });

export const eventQuerySchema = shape({
  ...pageFields,
  from: day().required(),
  to: day().required(),
});
export type EventQuery = InferType<typeof eventQuerySchema>;
