import type { DayRange } from '@groupware/core/calendar';
import { eachDay } from '@groupware/core/time';
import { useQuery } from '@tanstack/react-query';
import { awayQuery } from '../../api/leave';
import { t } from '../../i18n';
import { formatNames, namesOf } from './leaveText';

/** For the calendar: one entry for each day on which anyone is off, however many they are. */
export function useAwayDays({ from, to }: DayRange) {
  const absences = useQuery(awayQuery({ start: from, end: to })).data ?? [];
  return eachDay(from, to).flatMap((day) => {
    const names = namesOf(absences.filter(({ start, end }) => start <= day && day <= end));
    if (names.length === 0) return [];
    return {
      id: `away ${day}`,
      title: formatNames(names),
      detail: t('leave.onLeave'),
      days: { from: day, to: day },
      startsAt: null,
      icon: 'sunny-outline',
      tone: 'warning',
      link: `/leave/away?day=${day}`,
    } as const;
  });
}
