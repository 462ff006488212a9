import type { DayRange } from '@groupware/core/leave';
import { monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import type { DayWarning } from '@groupware/core/todos';
import { t } from '../../../i18n';
import { dayFormat, formatDay } from '../../../i18n/format';

const spell = dayFormat({ day: 'numeric', month: 'long' });
const dayNumber = (day: Day) => String(Number(day.slice(8)));

/** "8–12 March" or "March 8–12". Hermes has no `formatRange`. */
function describeDays({ start, end }: DayRange) {
  if (start === end) return spell(start);
  if (monthOf(start) !== monthOf(end)) return `${spell(start)} – ${spell(end)}`;
  return spell(end).replace(dayNumber(end), `${dayNumber(start)}–${dayNumber(end)}`);
}

/** A line for each holiday and each absence, however many of the days it covers. */
export function describeWarnings(warnings: DayWarning[], viewerId: string) {
  const lines = warnings.flatMap(({ day, holiday, absences }) => [
    ...(holiday ? [t('todos.warnings.holiday', { day: formatDay(day), name: holiday })] : []),
    ...absences.map(({ person, ...range }) =>
      t(person.id === viewerId ? 'todos.warnings.meAway' : 'todos.warnings.away', {
        name: person.name,
        days: describeDays(range),
      }),
    ),
  ]);
  return [...new Set(lines)].join('\n');
}
