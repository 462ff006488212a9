import { isDay, twoDigits } from '../../time';
import { WEEKDAY_CODES } from '../repeatRule';
import { readDay } from './days';
import type { Parts, Phrase, QuickAddFields } from './types';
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

interface Series extends Omit<NonNullable<QuickAddFields['repeat']>, 'rule'> {
  frequency: string;
  /** The rule's BY… parts. */
  on?: string;
}

const frequencyOf = (unit = '') => (is(unit, 'day') ? 'DAILY' : `${unit.toUpperCase()}LY`);

const repeatPhrase = (
  source: string,
  seriesOf: (parts: Parts) => Series | undefined,
  doubt?: Phrase['doubt'],
): Phrase => ({
  kind: 'repeat',
  pattern: whole(`(?:${source})(?: (?:until|ending) (?<until>.+))?`),
  doubt,
  read(parts, context) {
    const series = seriesOf(parts);
    const until = parts.until && readDay(parts.until, context);
    if (!series || (parts.until && !until)) return undefined;
    const { frequency, on, ...options } = series;
    const interval = countOf(parts.count);
    const rule = [
      `FREQ=${frequency}`,
      interval > 1 && `INTERVAL=${interval}`,
      on,
      until && `UNTIL=${until.replaceAll('-', '')}`,
    ];
    return { repeat: { rule: rule.filter(Boolean).join(';'), ...options } };
  },
});

const EVERY = `every (?:(?<count>other|${COUNT}) )?`;
const UNIT = '(?<unit>day|week|month|year)s?';
const WORKING_DAY = '(?:work(?:ing)? ?|business )day';
const OF_THE_MONTH = '(?: of (?:the |each |every )?month)?';
const MONTHLY_ON = `(?:every |${EVERY}months? on the |monthly on the )`;
const DATE = '(?<date>[1-9]|[12]\\d|3[01])';
const WEEKDAYS = `(?<weekdays>${WEEKDAY}(?:(?:, ?|,? and | & |/| )${WEEKDAY})*)`;
const PLACES = ['first', 'second', 'third', 'fourth'];

const monthly = (on: string): Series => ({ frequency: 'MONTHLY', on });

function onWeekdays({ weekdays = '' }: Parts): Series {
  const named = weekdays.match(new RegExp(WEEKDAY, 'gi'))?.map((word) => weekdayCode(word));
  const codes = WEEKDAY_CODES.filter((code) => named?.includes(code));
  return { frequency: 'WEEKLY', on: `BYDAY=${codes.join(',')}` };
}

function onNthWeekday({ place = '', weekday }: Parts): Series {
  const position = parseInt(place, 10) || PLACES.indexOf(place.toLowerCase()) + 1 || -1;
  return monthly(`BYDAY=${position}${weekdayCode(weekday)}`);
}

function yearlyOn({ month, date }: Parts): Series | undefined {
  const [monthOfYear, dayOfMonth] = [monthNumber(month), Number(date)];
  if (!isDay(`2000-${twoDigits(monthOfYear)}-${twoDigits(dayOfMonth)}`)) return undefined;
  return { frequency: 'YEARLY', on: `BYMONTH=${monthOfYear};BYMONTHDAY=${dayOfMonth}` };
}

const afterDone = ({ unit }: Parts): Series => ({ frequency: frequencyOf(unit), from: 'done' });

export const REPEAT_PHRASES: Phrase[] = [
  repeatPhrase(`${EVERY}${UNIT}`, ({ unit }) => ({ frequency: frequencyOf(unit) })),
  repeatPhrase(
    '(?<adverb>daily|weekly|monthly|yearly)',
    ({ adverb = '' }) => ({ frequency: adverb.toUpperCase() }),
    () => 'last',
  ),
  repeatPhrase('every quarter', () => monthly('INTERVAL=3')),
  repeatPhrase(`(?:every )?(?:(?<count>${COUNT}) )?${UNIT} after (?:done|completion)`, afterDone),
  // Todoist's way to say the same.
  repeatPhrase(`every! (?:(?<count>${COUNT}) )?${UNIT}`, afterDone),
  repeatPhrase('every weekday', () => ({ frequency: 'WEEKLY', on: 'BYDAY=MO,TU,WE,TH,FR' })),
  repeatPhrase(`every ${WORKING_DAY}`, () => ({ frequency: 'DAILY', nonWorkingDay: 'skip' })),
  repeatPhrase(`every (?:(?<count>other) )?${WEEKDAYS}`, onWeekdays),
  repeatPhrase(`(?:${EVERY}weeks?|weekly) on ${WEEKDAYS}`, onWeekdays),
  repeatPhrase(
    `${MONTHLY_ON}${DATE}${ORDINAL}${OF_THE_MONTH}`,
    ({ date }) => monthly(`BYMONTHDAY=${date}`),
    // "Check every 3rd invoice".
    () => 'last',
  ),
  repeatPhrase(`${MONTHLY_ON}last day${OF_THE_MONTH}`, () => monthly('BYMONTHDAY=-1')),
  repeatPhrase(`${MONTHLY_ON}last ${WORKING_DAY}${OF_THE_MONTH}`, () => ({
    ...monthly('BYMONTHDAY=-1'),
    nonWorkingDay: 'before',
  })),
  repeatPhrase(`${MONTHLY_ON}(?:first|1st) ${WORKING_DAY}${OF_THE_MONTH}`, () => ({
    ...monthly('BYMONTHDAY=1'),
    nonWorkingDay: 'after',
  })),
  repeatPhrase(
    `${MONTHLY_ON}(?<place>${PLACES.join('|')}|last|[1-4]${ORDINAL}) (?<weekday>${WEEKDAY})${OF_THE_MONTH}`,
    onNthWeekday,
  ),
  repeatPhrase(`every (?:year on )?${DATE}${ORDINAL}? (?<month>${MONTH})`, yearlyOn),
  repeatPhrase(`every (?:year on )?(?<month>${MONTH}) ${DATE}${ORDINAL}?`, yearlyOn),
];
