import { LONGEST_SHIFT_MS } from '@groupware/core/attendance';
import { defineJob } from '../../platform/jobs/define';
import type { Work } from '../../platform/work';
import { aboutRecord } from './notifications';
import { announceChange, recordsForUpdate, updateRecord } from './stored';
import type { AttendanceRow } from './tables';

/** Gives up an open shift and tells its owner, once. */
export async function forgetShift({ actor: _, ...work }: Work & { actor?: unknown }, id: string) {
  const row = await recordsForUpdate(work, { id, abandoned: 0 }).executeTakeFirst();
  if (row?.clockOut !== null) return;
  await updateRecord(work, id, { abandoned: 1 });
  // Told without an actor, since nobody hears of what their own clock-in did.
  await aboutRecord.notify(work, [row.userId], { kind: 'attendance_forgotten', refId: id });
  await announceChange(work, row);
}

export const forgetJob = defineJob('attendance.forget', forgetShift);

/** Keeps a timer running for as long as a shift is open. */
export const watchShift = (work: Work, { id, clockIn, clockOut }: AttendanceRow) =>
  clockOut === null
    ? forgetJob.schedule(work, { id, runAt: clockIn + LONGEST_SHIFT_MS + 1, payload: id })
    : forgetJob.cancel(work, id);
