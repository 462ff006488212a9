import { addMonths, daysOfMonth, monthOf, yearOf } from '../../months';
import type { Day } from '../../time';
import { addDays, isDay, twoDigits, weekdayOf } from '../../time';
import { WEEKDAY_CODES } from '../repeatRule';
import type { Parts, Phrase, QuickAddContext } from './types';
import {
  COUNT,
  countOf,
  is,
  MONTH,
  monthNumber,
  ORDINAL,
  WEEKDAY,
  weekdayCode,
  whole,
} from './vocabulary';

/** Leap days can be eight years apart. */
const YEARS_AHEAD = 8;

const dayPhrase = (
  source: string,
  dayOf: (parts: Parts, today: Day) => Day | undefined,
  doubt?: Phrase['doubt'],
): Phrase => ({
  kind: 'due',
  pattern: whole(`(?<cue>(?:due (?:on |by )?|on |by |starting (?:on )?))?(?:${source})`),
  doubt,
  read(parts, { today }) {
    const due = dayOf(parts, today);
    return due && isDay(due) ? { due } : undefined;
  },
});

const dayFrom = (year: number | string, month: number, date: number): Day =>
  `${year}-${twoDigits(month)}-${twoDigits(date)}`;

/** With no year, the next time that it comes round. */
function namedDay({ year, month, date }: Parts, today: Day) {
  const inYear = (each: number | string) => dayFrom(each, monthNumber(month), Number(date));
  if (year) return inYear(year);
  const thisYear = yearOf(today);
  const candidates = Array.from({ length: YEARS_AHEAD + 1 }, (_, step) => inYear(thisYear + step));
  return candidates.find((day) => day >= today && isDay(day));
}

/** "Next week" starts on a Monday, as people say it at work. */
const nextMonday = (today: Day) => addDays(today, 7 - ((weekdayOf(today) + 6) % 7));

const weekdayFrom = (start: Day, word: string | undefined) =>
  addDays(
    start,
    (WEEKDAY_CODES.findIndex((code) => code === weekdayCode(word)) - weekdayOf(start) + 7) % 7,
  );

/** A date that the month lacks becomes its last day. */
function monthsLater(today: Day, count: number, date = Number(today.slice(8))): Day {
  const { first, last } = daysOfMonth(addMonths(monthOf(today), count));
  const day = addDays(first, date - 1);
  return day < last ? day : last;
}

function daysAhead({ count, unit }: Parts, today: Day) {
  if (is(unit, 'day', 'week')) return addDays(today, countOf(count) * (is(unit, 'week') ? 7 : 1));
  return monthsLater(today, countOf(count) * (is(unit, 'year') ? 12 : 1));
}

const DATE = `(?<date>\\d\\d?)${ORDINAL}?`;
const YEAR = '(?:,? (?<year>20\\d\\d))?';
const ITS_WEEKDAY = `(?:${WEEKDAY},? )?`;
const monthIsAlsoAWord: Phrase['doubt'] = ({ month, cue, year }) =>
  is(month, 'may', 'march', 'mar', 'jan') && !cue && !year ? 'last' : undefined;

export const DAY_PHRASES: Phrase[] = [
  dayPhrase('today|tonight', (_, today) => today),
  dayPhrase('tomorrow|tmrw?', (_, today) => addDays(today, 1)),
  dayPhrase('(?:the )?day after tomorrow', (_, today) => addDays(today, 2)),
  dayPhrase(
    `(?:(?<which>this|next) )?(?<weekday>${WEEKDAY})`,
    ({ which, weekday }, today) =>
      weekdayFrom(is(which, 'next') ? nextMonday(today) : today, weekday),
    ({ which, weekday }) => {
      if (!is(weekday, 'sun', 'mon', 'wed', 'sat')) return undefined;
      return which ? 'last' : 'cued';
    },
  ),
  dayPhrase(`(?<weekday>${WEEKDAY}) next week`, ({ weekday }, today) =>
    weekdayFrom(nextMonday(today), weekday),
  ),
  dayPhrase('next week', (_, today) => nextMonday(today)),
  dayPhrase('next month', (_, today) => monthsLater(today, 1, 1)),
  dayPhrase(
    '(?:the )?end of (?:the )?month',
    (_, today) => monthsLater(today, 0, 31),
    () => 'last',
  ),
  dayPhrase(`in (?<count>${COUNT}) (?<unit>day|week|month|year)s?`, daysAhead),
  dayPhrase(
    `${ITS_WEEKDAY}(?:the )?${DATE} (?:of )?(?<month>${MONTH})${YEAR}`,
    namedDay,
    monthIsAlsoAWord,
  ),
  dayPhrase(`${ITS_WEEKDAY}(?<month>${MONTH}) ${DATE}${YEAR}`, namedDay, monthIsAlsoAWord),
  dayPhrase('(?<day>\\d{4}-\\d\\d-\\d\\d)', ({ day }) => day),
];

/** The day that some words name, if that is all they do. */
export function readDay(words: string, context: QuickAddContext): Day | undefined {
  for (const { pattern, read } of DAY_PHRASES) {
    const match = pattern.exec(words);
    if (match) return read(match.groups ?? {}, context)?.due;
  }
  return undefined;
}
