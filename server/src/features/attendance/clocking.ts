import type { ClockIn } from '@groupware/core/attendance';
import { isOutsideSite, wholeMinutes } from '@groupware/core/attendance';
import { wallClock } from '../../platform/clock';
import { bit } from '../../platform/database';
import { describeDay } from '../../platform/dayWording';
import { refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { getWorkspace, workspaceToday } from '../workspace';
import { forgetShift, watchShift } from './forgetting';
import { standingOn } from './reading';
import { announceChange, announceHours } from './stored';

const alreadyIn = (message: string) => refused('already_clocked_in', message);
const notIn = (message = 'You are not clocked in.') => refused('not_clocked_in', message);

export async function clockIn(
  work: Acting<Work>,
  { lat = null, lng = null, accuracy = null }: ClockIn,
) {
  const { id: userId, workspaceId } = work.actor;
  const { timeZone, workSites } = await getWorkspace(work, workspaceId);
  const date = wallClock(work.now, timeZone).day;
  const { open, mayClockIn } = await standingOn(work, date);
  if (open && !mayClockIn) throw alreadyIn('You are already clocked in.');
  if (open) await forgetShift(work, open.id);

  const position = lat === null || lng === null ? null : { lat, lng, accuracy };
  const outsideSite = bit(isOutsideSite(position, workSites));
  const day = { id: newId(), workspaceId, userId, date, timeZone };
  const row = await work.db
    .insertInto('attendanceRecords')
    .values({ ...day, clockIn: work.now, ...position, outsideSite, abandoned: 0 })
    .onConflict((taken) => taken.columns(['userId', 'date']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => alreadyIn('You have already clocked in today.'));
  await watchShift(work, row);
  await announceChange(work, row);
  return row;
}

export async function clockOut(work: Acting<Work>) {
  const { open, latest } = await standingOn(work, await workspaceToday(work));
  if (!open && latest?.clockOut === null) {
    const day = describeDay(latest.date);
    throw notIn(`Your shift of ${day} was left open. Propose the time at which you left.`);
  }
  if (!open) throw notIn();
  // Another process's clock may be slightly ahead of this one's.
  const moment = Math.max(work.now, open.clockIn);
  const row = await work.db
    .updateTable('attendanceRecords')
    .set({ clockOut: moment, minutes: wholeMinutes(open.clockIn, moment) })
    .where((record) => record.and({ id: open.id, clockIn: open.clockIn, abandoned: 0 }))
    .where('clockOut', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => notIn());
  await watchShift(work, row);
  await announceHours(work, row);
  return row;
}
