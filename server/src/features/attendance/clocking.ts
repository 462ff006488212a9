import type { ClockIn } from '@groupware/core/attendance';
import { isOutsideSite, wholeMinutes } from '@groupware/core/attendance';
import { wallClock } from '../../platform/clock';
import { bit } from '../../platform/database';
import { refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { overseersOf } from '../people';
import { getWorkspace } from '../workspace';
import { findOpenShift, presentRecord } from './reading';

export const announceChange = async (work: Work, userId: string) =>
  markStale(work, await overseersOf(work, userId), 'attendance');

const alreadyIn = (message: string) => refused('already_clocked_in', message);
const notIn = () => refused('not_clocked_in', 'You are not clocked in.');

export async function clockIn(
  work: Acting<Work>,
  { lat = null, lng = null, accuracy = null }: ClockIn,
) {
  const { id: userId, workspaceId } = work.actor;
  const { timeZone, workSites } = await getWorkspace(work, workspaceId);
  const date = wallClock(work.now, timeZone).day;
  if (await findOpenShift(work, date)) throw alreadyIn('You are already clocked in.');

  const position = lat === null || lng === null ? null : { lat, lng, accuracy };
  const outsideSite = bit(isOutsideSite(position, workSites));
  const row = await work.db
    .insertInto('attendanceRecords')
    .values({ id: newId(), workspaceId, userId, date, clockIn: work.now, ...position, outsideSite })
    .onConflict((taken) => taken.columns(['userId', 'date']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => alreadyIn('You have already clocked in today.'));
  await announceChange(work, userId);
  return presentRecord(work, timeZone, row);
}

export async function clockOut(work: Acting<Work>) {
  const { timeZone } = await getWorkspace(work, work.actor.workspaceId);
  const shift = await findOpenShift(work, wallClock(work.now, timeZone).day);
  if (!shift) throw notIn();
  // Another process's clock may be slightly ahead of this one's.
  const moment = Math.max(work.now, shift.clockIn);
  const row = await work.db
    .updateTable('attendanceRecords')
    .set({ clockOut: moment, minutes: wholeMinutes(shift.clockIn, moment) })
    .where((record) => record.and({ id: shift.id, clockIn: shift.clockIn }))
    .where('clockOut', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(notIn);
  await announceChange(work, row.userId);
  return presentRecord(work, timeZone, row);
}
