import type { AttendanceToday } from '@groupware/core/attendance';
import { yearOf } from '@groupware/core/months';
import { addDays, weekdayOf } from '@groupware/core/time';
import type { Day } from '@groupware/core/time';
import type { Holiday } from '@groupware/core/workdays';
import type { Account } from '../accounts';
import type { Staff } from './staff';

/** What each service's samples are made from. */
export type Office = Staff & Awaited<ReturnType<typeof readCalendar>>;

/** Samples are dated from the server's today, and keep clear of weekends and holidays. */
export async function readCalendar(member: Account) {
  const { date: today } = await member.get<AttendanceToday>('/attendance/today');
  const holidays = await Promise.all(
    [-1, 0, 1].map((step) => member.list<Holiday>(`/holidays?year=${yearOf(today) + step}`)),
  );
  const isWorked = (day: Day) =>
    member.workspace.workingDays.includes(weekdayOf(day)) &&
    !holidays.flat().some(({ date }) => date === day);

  /** The day that lies `count` working days after `from`, or before it if negative. */
  function workday(count: number, from = today): Day {
    if (count === 0) return from;
    const step = Math.sign(count);
    const next = addDays(from, step);
    return workday(isWorked(next) ? count - step : count, next);
  }
  return { today, workday };
}

export const idsOf = (...records: { id: string }[]) => records.map(({ id }) => id);
