import type { Day } from '../time';
import { isDay } from '../time';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** In the order of `weekdayOf`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;

const listOf = (item: string) => new RegExp(`^(${item})(,(${item}))*$`);
const WEEKDAY = WEEKDAY_CODES.join('|');

/** The parts of an iCalendar rule that choose days. The time of day is its record's own. */
const PART_PATTERNS = {
  FREQ: new RegExp(`^(${FREQUENCIES.join('|')})$`),
  INTERVAL: /^[1-9]\d{0,2}$/,
  BYDAY: listOf(`([+-]?[1-5])?(${WEEKDAY})`),
  BYMONTHDAY: listOf('[+-]?([1-9]|[12]\\d|3[01])'),
  BYMONTH: listOf('[1-9]|1[0-2]'),
  BYSETPOS: listOf('[+-]?[1-9]\\d?'),
  WKST: new RegExp(`^(${WEEKDAY})$`),
  COUNT: /^[1-9]\d{0,3}$/,
  UNTIL: /^\d{8}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/,
};
type PartName = keyof typeof PART_PATTERNS;

export type RuleParts = Partial<Record<PartName, string>> & { FREQ: Frequency };

const isPartName = (name: string): name is PartName => Object.keys(PART_PATTERNS).includes(name);

/** A rule's parts, or null if it is not one that can be followed. */
export function parseRule(rule: string): RuleParts | null {
  const parts: Partial<Record<PartName, string>> = {};
  const bare = rule.toUpperCase().replace(/^RRULE:|;$/g, '');
  for (const part of bare.split(';')) {
    const [, name = '', value = ''] = /^(\w+)=(.+)$/.exec(part) ?? [];
    if (!isPartName(name) || name in parts || !PART_PATTERNS[name].test(value)) return null;
    parts[name] = value;
  }
  const FREQ = FREQUENCIES.find((frequency) => frequency === parts.FREQ);
  if (!FREQ || (parts.UNTIL && !isDay(untilDay(parts.UNTIL)))) return null;
  return { ...parts, FREQ };
}

export const formatRule = ({ FREQ, ...others }: RuleParts) =>
  Object.entries({ FREQ, ...others })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');

export const untilDay = (until: string): Day => until.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3');

const MOST_DAYS = { DAILY: 1, WEEKLY: 7, MONTHLY: 31, YEARLY: 366 };

/** Whether a rule asks only for places that no turn has: the 9th day of a week. */
export const asksForNoDay = ({ FREQ, BYSETPOS }: RuleParts) =>
  BYSETPOS?.split(',').every((place) => Math.abs(Number(place)) > MOST_DAYS[FREQ]) ?? false;
