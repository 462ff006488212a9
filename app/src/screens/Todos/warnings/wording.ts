import type { DayRange } from '@groupware/core/leave';
import { monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import type { PlanWarning } from '@groupware/core/todos';
import { t } from '../../../i18n';
import { dayFormat, formatDay } from '../../../i18n/format';

const spell = dayFormat({ day: 'numeric', month: 'long' });
const dayNumber = (day: Day) => String(Number(day.slice(8)));

/** "8–12 March" or "March 8–12". Hermes has no `formatRange`. */
export function describeDays({ start, end }: DayRange) {
  if (start === end) return spell(start);
  if (monthOf(start) !== monthOf(end)) return `${spell(start)} – ${spell(end)}`;
  return spell(end).replace(dayNumber(end), `${dayNumber(start)}–${dayNumber(end)}`);
}

/** As many as leave room for the line above an open keyboard. */
const MAX_LINES = 3;

/** A line for each holiday and each absence, however many of the days it covers. */
export function describeWarnings(warnings: PlanWarning[], viewerId: string) {
  const lines = warnings.flatMap(({ day, holiday, absences, past }) => [
    ...(past ? [t(`todos.warnings.past.${past}`)] : []),
    ...(holiday ? [t('todos.warnings.holiday', { day: formatDay(day), name: holiday })] : []),
    ...absences.map(({ person, ...range }) =>
      t(person.id === viewerId ? 'todos.warnings.meAway' : 'todos.warnings.away', {
        name: person.name,
        days: describeDays(range),
      }),
    ),
  ]);
  const distinct = [...new Set(lines)];
  const count = distinct.length - MAX_LINES;
  const more = count > 0 ? [t('todos.warnings.more', { count })] : [];
  return [...distinct.slice(0, MAX_LINES), ...more].join('\n');
}

/** A warning in one word. */
export const markOf = ({ holiday, past }: PlanWarning) =>
  t(`todos.warnings.marks.${holiday ? 'holiday' : (past ?? 'away')}`);
