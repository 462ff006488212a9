import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { Day } from '../time';
import { isDay } from '../time';
import { day, filledText, shape, textThat } from '../validation';

export interface Holiday {
  /** A day has at most one holiday, so this is its date. */
  id: string;
  date: Day;
  name: string;
  /** The country whose public holiday it is; null for the company's own. */
  country: string | null;
}

/** A part of a country that has public holidays of its own. */
export interface Region {
  code: string;
  name: string;
}

export const holidayChangesSchema = shape({ date: day(), name: filledText(100) });
export type HolidayChanges = InferType<typeof holidayChangesSchema>;

export const newHolidaySchema = shape({ date: day().required(), name: filledText(100).required() });
export type NewHoliday = InferType<typeof newHolidaySchema>;

export const holidayQuerySchema = shape({
  ...pageFields,
  year: textThat((year) => isDay(`${year}-01-01`), 'Enter a year, such as 2027.'),
});
