import { yearOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { eachDay } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import { invalidField } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { workspaceChanged } from '../workspace';
import { calendarOf } from './calendar';
import { regionsOf } from './publicHolidays';

export interface HolidayMoves {
  workspaceId: string;
  /** Days that have become holidays. */
  added: Day[];
  /** Days that were holidays, and are now worked. */
  removed: Day[];
}

export const holidaysChanged = defineEvent<HolidayMoves>('holidays.changed');

/** What someone worked, or was employed for, has changed on this day or a later one. */
export const workTimeChanged = defineEvent<{ workspaceId: string; from: Day }>('workTime.changed');

export async function announceMoves(work: Work, moves: HolidayMoves) {
  markStaleForWorkspace(work, moves.workspaceId, 'holidays');
  await work.emit(holidaysChanged, moves);
}

/** Years that are over stay as they were counted. */
export const followPlace = workspaceChanged.on(async (work, { before, after }) => {
  const { id: workspaceId, country, region } = after;
  if (before.country === country && before.region === region) return;
  if (region !== null && !(await regionsOf(country)).some(({ code }) => code === region)) {
    throw invalidField('region', 'This is not a region of the workspace’s country.');
  }
  const year = yearOf(wallClock(work.now, after.timeZone).day);
  const [first, last] = [`${year}-01-01`, `${year + 2}-12-31`];
  const was = await calendarOf(work, before, first, last);
  const is = await calendarOf(work, after, first, last);
  const days = eachDay(first, last);
  await announceMoves(work, {
    workspaceId,
    added: days.filter((day) => is.holidayOn(day) && !was.holidayOn(day)),
    removed: days.filter((day) => was.holidayOn(day) && is.isWorkingDay(day)),
  });
});
