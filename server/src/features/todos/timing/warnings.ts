import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Absence, DayCheck, DayWarning } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import { approvedAbsences } from '../../leave';
import { requireColleagues } from '../../people';
import { workingCalendar } from '../../workdays';
import { todayOf } from './moments';

/** Each year's holidays take time to work out, and nobody's leave is booked this far ahead. */
const HORIZON_DAYS = 5 * 366;

/** Past days never warn, so this tells nobody when a colleague was away. */
export async function warningsFor(scope: Acting<Scope>, check: DayCheck): Promise<DayWarning[]> {
  const people = await requireColleagues(scope, check.assigneeIds, 'assigneeIds');
  const today = todayOf(scope);
  const horizon = addDays(today, HORIZON_DAYS);
  const days = [...new Set(check.days)].filter((day) => day >= today && day <= horizon).sort();
  const last = days.at(-1);
  if (!last) return [];

  const calendar = await workingCalendar(scope, scope.actor.workspaceId, today, last);
  const leave = await approvedAbsences(scope, check.assigneeIds, today, last);
  const absences = people.flatMap(({ id, name }): Absence[] =>
    leave
      .filter(({ userId }) => userId === id)
      .map(({ start, end }) => ({ person: { id, name }, start, end })),
  );
  const absencesOn = (day: Day) => absences.filter(({ start, end }) => start <= day && day <= end);

  function workingDayBefore(day: Day) {
    for (let earlier = addDays(day, -1); earlier >= today; earlier = addDays(earlier, -1)) {
      if (calendar.isWorkingDay(earlier) && absencesOn(earlier).length === 0) return earlier;
    }
    return null;
  }

  return days
    .map((day) => ({
      day,
      holiday: calendar.holidayOn(day)?.name ?? null,
      absences: absencesOn(day),
    }))
    .filter((warning) => warning.holiday !== null || warning.absences.length > 0)
    .map((warning) => ({ ...warning, dayBefore: workingDayBefore(warning.day) }));
}
