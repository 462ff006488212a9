import type { Absence, DayRange, Half } from '@groupware/core/leave';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';

export function formatRange({ start, end, half }: DayRange & { half?: Half | null }) {
  if (start !== end) return t('leave.range', { from: formatDay(start), to: formatDay(end) });
  return half ? `${formatDay(start)} · ${t(`leave.halves.${half}`)}` : formatDay(start);
}

/** Each person once. */
export const namesOf = (absences: Absence[]) => [
  ...new Map(absences.map(({ user }) => [user.id, user.name])).values(),
];

const MOST_NAMED = 3;

export function formatNames(names: string[]) {
  const named = names.slice(0, MOST_NAMED).join(', ');
  const count = names.length - MOST_NAMED;
  return count > 0 ? t('leave.andMore', { names: named, count }) : named;
}
