import type { Day } from '@groupware/core/time';
import { weekdayOf } from '@groupware/core/time';
import type { Holiday } from '@groupware/core/workdays';
import type { Workspace } from '@groupware/core/workspace';
import type { Scope } from '../../platform/work';
import { getWorkspace } from '../workspace';
import { publicHolidaysOf } from './publicHolidays';

export interface WorkingCalendar {
  isWorkingDay: (day: Day) => boolean;
  holidayOn: (day: Day) => Holiday | undefined;
}

/**
 * A workspace's days from `from` to `to`, both included: its country's public holidays under the
 * company's own changes. It only reads, so it works inside a transaction and outside one.
 */
export const workingCalendar = async (scope: Scope, workspaceId: string, from: Day, to: Day) =>
  calendarOf(scope, await getWorkspace(scope, workspaceId), from, to);

export async function calendarOf(
  scope: Scope,
  workspace: Workspace,
  from: Day,
  to: Day,
): Promise<WorkingCalendar> {
  const { id: workspaceId, country, workingDays } = workspace;
  const publicName = await publicHolidaysOf(workspace);
  const rows = await scope.db
    .selectFrom('holidays')
    .select(['date', 'name', 'country'])
    .where('workspaceId', '=', workspaceId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const changes = new Map(
    rows
      .filter((row) => row.country === null || row.country === country)
      .map((row) => [row.date, row]),
  );

  const holidayOn = (date: Day) => {
    const { name, ...origin } = changes.get(date) ?? { name: publicName(date), date, country };
    return name ? { id: date, name, ...origin } : undefined;
  };
  return {
    holidayOn,
    isWorkingDay: (day) => workingDays.includes(weekdayOf(day)) && !holidayOn(day),
  };
}
