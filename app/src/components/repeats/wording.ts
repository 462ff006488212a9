import { twoDigits } from '@groupware/core/time';
import type { Repeat, RuleParts } from '@groupware/core/repeats';
import { parseRule, untilDay, WEEKDAY_CODES } from '@groupware/core/repeats';
import { t } from '../../i18n';
import { dayFormat, formatDay, formatWeekday } from '../../i18n/format';

/** An event's repeat is its rule alone. A to-do's may also count from its end, or avoid days off. */
export type RepeatKind = 'todo' | 'event';

const monthName = dayFormat({ month: 'long' });

export const weekdayName = (code: string) =>
  formatWeekday(WEEKDAY_CODES.findIndex((known) => known === code));

/** Repeats that people know by a name of their own. */
export const WORKING_DAY_REPEATS = {
  workingDay: { rule: 'FREQ=DAILY', from: 'due', nonWorkingDay: 'skip' },
  firstWorkingDay: { rule: 'FREQ=MONTHLY;BYMONTHDAY=1', from: 'due', nonWorkingDay: 'after' },
  lastWorkingDay: { rule: 'FREQ=MONTHLY;BYMONTHDAY=-1', from: 'due', nonWorkingDay: 'before' },
} satisfies Record<string, Repeat>;

/** "Every 2 weeks on Mon, Thu, until 30 Jun". */
export function describeRepeat(
  repeat: Partial<Repeat> & Pick<Repeat, 'rule'>,
  kind: RepeatKind = 'todo',
): string {
  const { rule, from = 'due', nonWorkingDay = 'keep' } = repeat;
  const name = (['workingDay', 'firstWorkingDay', 'lastWorkingDay'] as const).find((key) => {
    const known = WORKING_DAY_REPEATS[key];
    return known.rule === rule && known.from === from && known.nonWorkingDay === nonWorkingDay;
  });
  if (name) return t(`repeats.${name}`);
  const parts = parseRule(rule);
  if (!parts) return rule;

  // Counted from the day done, only the interval counts.
  const days = from === 'due' && describeDays(parts);
  const months = parts.BYMONTH?.split(',').map((month) =>
    monthName(`2023-${twoDigits(Number(month))}-01`),
  );
  const rhythm = [
    t(`repeats.every.${parts.FREQ}`, { count: Number(parts.INTERVAL ?? 1) }),
    days && t('repeats.on', { days }),
    months && t('repeats.in', { months: months.join(', ') }),
    from === 'done' && t('repeats.afterDone'),
  ];
  // A to-do's count goes down as it is done; an event's covers the whole series.
  const countWord = kind === 'todo' ? 'repeats.left' : 'repeats.times';
  const clauses = [
    rhythm.filter(Boolean).join(' '),
    nonWorkingDay !== 'keep' && t(`repeats.shifts.${nonWorkingDay}`),
    parts.UNTIL && t('repeats.until', { day: formatDay(untilDay(parts.UNTIL)) }),
    parts.COUNT && t(countWord, { count: Number(parts.COUNT) }),
  ];
  return clauses.filter(Boolean).join(', ');
}

function describeDays({ BYDAY, BYMONTHDAY, BYSETPOS }: RuleParts) {
  const weekdays = (BYDAY?.split(',') ?? []).map((day) =>
    placed(day.slice(0, -2), weekdayName(day.slice(-2))),
  );
  const monthDays = (BYMONTHDAY?.split(',') ?? []).map(Number).map(describeMonthDay);
  const days = [...weekdays, ...monthDays];
  return BYSETPOS && days.length > 0 ? placed(BYSETPOS, days.join('/')) : days.join(', ');
}

const ENDINGS = ['th', 'st', 'nd', 'rd'] as const;

function describeMonthDay(day: number) {
  if (day === -1) return t('repeats.lastDay');
  if (day < 0) return t('repeats.fromEnd', { day: -day });
  const ending = day > 10 && day < 20 ? 'th' : (ENDINGS[day % 10] ?? 'th');
  return t(`repeats.monthDay.${ending}`, { day });
}

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

function placed(position: string, day: string) {
  if (!position) return day;
  const place = position === '-1' ? 'last' : PLACES[Number(position) - 1];
  return t('repeats.nth', {
    day,
    place: place ? t(`repeats.places.${place}`) : position,
  });
}
