import type { DateOrder } from '@groupware/core/imports';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { addDays, isDay, isTimeOfDay, localDate, twoDigits } from '@groupware/core/time';
import { de, en, es, fr, nl, pt, ru } from 'chrono-node';
import { saysNothing } from './cells';

export type DateCell =
  | { kind: 'none' | 'words' | 'impossible' }
  | { kind: 'moment'; at: number }
  /** `at` is set for midnight with an offset, which may be a moment too. */
  | { kind: 'day'; day: Day; time?: TimeOfDay; at?: number; yearIsGuessed?: boolean };

const LONGEST_DATE = 80;
/** Outlook's way to say that there is no date. */
const NO_DATE_YEAR = 4501;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WEEKDAY = '(?:\\p{L}+\\.?,? )?';
const TIME = '(?:(?:T|,? (?:at )?)(?<time>.+))?';
const YEAR_FIRST = new RegExp(
  `^${WEEKDAY}(?<year>\\d{4})(?:[-/.年년] ?(?<month>\\d\\d?)[-/.月월] ?(?<date>\\d\\d?)[.日일]?|(?<packed>\\d{4}))${TIME}$`,
  'u',
);
const YEAR_LAST = new RegExp(
  `^${WEEKDAY}(?<first>\\d\\d?)(?<mark>[-/.]) ?(?<second>\\d\\d?)\\k<mark> ?(?<year>\\d{4}|\\d\\d)\\.?${TIME}$`,
  'u',
);

const tidy = (cell: string) =>
  cell.slice(0, LONGEST_DATE).normalize('NFKC').replace(/\s+/g, ' ').trim();

/** The parts of a date such as 03/04/2027, whose order is open. */
export const yearLastParts = (cell: string) => YEAR_LAST.exec(tidy(cell))?.groups;

export function readTime(cell: string): TimeOfDay | undefined {
  const text = tidy(cell);
  if (/^0[.,]\d{3,}$/.test(text)) return timeOfFraction(Number(text.replace(',', '.')));
  const match = /^(\d\d?)(?:[:.h](\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|uhr)?$/i.exec(
    text,
  );
  const [, hour, minute, half] = match ?? [];
  if (!minute && !half) return undefined;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const time = `${twoDigits(hours)}:${minute ?? '00'}`;
  return isTimeOfDay(time) ? time : undefined;
}

function timeOfFraction(fractionOfDay: number): TimeOfDay {
  const minutes = Math.min(Math.round(fractionOfDay * 24 * 60), 24 * 60 - 1);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function readDate(
  cell: string,
  { today, dateOrder }: { today: Day; dateOrder?: DateOrder },
): DateCell {
  const text = tidy(cell);
  if (saysNothing(text)) return { kind: 'none' };

  const yearFirst = YEAR_FIRST.exec(text)?.groups;
  if (yearFirst) {
    const { year, packed, month = packed?.slice(0, 2), date = packed?.slice(2), time } = yearFirst;
    return fromNumbers(Number(year), Number(month), Number(date), time);
  }
  const yearLast = yearLastParts(text);
  if (yearLast) {
    const { first, second, year = '', time } = yearLast;
    const [month, date] = dateOrder === 'mdy' ? [first, second] : [second, first];
    return fromNumbers(fullYear(year), Number(month), Number(date), time);
  }
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const serial = Number(text.replace(',', '.'));
    return dayAt(addDays(SPREADSHEET_DAY_ZERO, Math.floor(serial)), timeOfFraction(serial % 1));
  }
  return fromWords(text, today);
}

/** Two digits mean a year from 1960 to 2059. */
const fullYear = (year: string) => Number(year.padStart(4, Number(year) < 60 ? '20' : '19'));

/** Midnight is how programs write a day that has no time. */
const dayAt = (day: Day, time?: TimeOfDay): DateCell => ({
  kind: 'day',
  day,
  time: time === '00:00' ? undefined : time,
});

function fromNumbers(year: number, month: number, date: number, clock = '00:00'): DateCell {
  if (year === NO_DATE_YEAR) return { kind: 'none' };
  const day = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  if (!isDay(day)) return { kind: 'impossible' };
  const [, wall = clock, offset] = /^(.+?) ?(Z|UTC|[+-]\d\d:?\d\d)$/.exec(clock) ?? [];
  const time = readTime(wall);
  if (!time) return { kind: 'words' };
  if (!offset) return dayAt(day, time);
  const at = Date.parse(`${day}T${time}${offset.replace('UTC', 'Z')}`);
  if (Number.isNaN(at)) return { kind: 'words' };
  return time === '00:00' ? { kind: 'day', day, at } : { kind: 'moment', at };
}

const LANGUAGES = [en, de, fr, es, pt, nl, ru];

/** A date with its month's name. With no year, it is the one nearest to today. */
function fromWords(cell: string, today: Day): DateCell {
  const text = cell.replace(/^(\d\d?)[-/](\p{L}+)[-/](\d+)/u, (_, date, month, year: string) =>
    [date, month, fullYear(year)].join(' '),
  );
  // Numbers such as 03/04 are left alone, since the library would guess at their order.
  if (!/\d/.test(text) || /\d[-/]\d/.test(text)) return { kind: 'words' };
  for (const language of LANGUAGES) {
    const [found] = language.strict.parse(text, localDate(today));
    if (found?.text !== text || found.end || !found.start.isCertain('month')) continue;
    const { start } = found;
    const part = (name: 'year' | 'month' | 'day' | 'hour' | 'minute') =>
      twoDigits(start.get(name) ?? 0);
    const day = `${part('year')}-${part('month')}-${part('day')}`;
    if (!start.isCertain('day') || start.isCertain('timezoneOffset') || !isDay(day)) continue;
    const time = start.isCertain('hour') ? `${part('hour')}:${part('minute')}` : undefined;
    return { kind: 'day', day, time, yearIsGuessed: !start.isCertain('year') };
  }
  return { kind: 'words' };
}
