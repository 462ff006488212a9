import type { Correction } from '@groupware/core/attendance';
import { wholeMinutes } from '@groupware/core/attendance';
import { addDays } from '@groupware/core/time';
import type { Day } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { describeDay } from '../../platform/dayWording';
import { invalidField, notFound } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { findProfile } from '../people';
import { lockWorkspace } from '../workspace';
import { announceChange } from './clocking';
import { aboutRecord } from './notifications';
import { presentRecord, recordsOf } from './reading';
import type { AttendanceRow } from './tables';

type Shift = Pick<AttendanceRow, 'clockIn' | 'clockOut'>;

const IN_THE_FUTURE = 'This time has not come yet.';

function shiftOf({ date, inTime, outTime }: Correction, timeZone: string, now: number): Shift {
  const clockIn = momentOf(date, inTime, timeZone);
  if (clockIn > now) throw invalidField('inTime', IN_THE_FUTURE);
  if (!outTime) return { clockIn, clockOut: null };
  const clockOut = momentOf(outTime < inTime ? addDays(date, 1) : date, outTime, timeZone);
  if (clockOut <= clockIn) throw invalidField('outTime', 'Clock-out must be after clock-in.');
  if (clockOut > now) throw invalidField('outTime', IN_THE_FUTURE);
  return { clockIn, clockOut };
}

/** The same minutes must not be paid on two days. */
async function refuseOverlap(work: Work, { userId, date }: Correction, shift: Shift) {
  const neighbours = await recordsOf(work, userId)
    .where('date', 'in', [addDays(date, -1), addDays(date, 1)])
    .execute();
  const endOf = ({ clockIn, clockOut }: Shift) => clockOut ?? clockIn;
  const clash = neighbours.find(
    (other) => other.clockIn < endOf(shift) && shift.clockIn < endOf(other),
  );
  if (!clash) return;
  const field = clash.date < date ? 'inTime' : 'outTime';
  throw invalidField(field, `This overlaps the shift of ${describeDay(clash.date)}.`, 'overlap');
}

async function tellOwner(work: Acting<Work>, row: AttendanceRow, removed?: Day) {
  const news = { kind: 'attendance_corrected', refId: row.id, removed } as const;
  await aboutRecord.notify(work, [row.userId], news);
  await announceChange(work, row.userId);
}

/** Sets the times of someone's day, whether or not they clocked in on it. */
export async function correctDay(work: Acting<Work>, correction: Correction) {
  const { id: workspaceId, timeZone } = await lockWorkspace(work, work.actor.workspaceId);
  const { id: userId } = await findProfile(work, correction.userId);
  const shift = shiftOf(correction, timeZone, work.now);
  await refuseOverlap(work, correction, shift);

  const { date } = correction;
  const changes = {
    ...shift,
    minutes: shift.clockOut === null ? null : wholeMinutes(shift.clockIn, shift.clockOut),
    correctedById: work.actor.id,
    correctionNote: correction.note.trim(),
  };
  const row = await work.db
    .insertInto('attendanceRecords')
    .values({ ...changes, id: newId(), workspaceId, userId, date, outsideSite: 0 })
    .onConflict((existing) => existing.columns(['userId', 'date']).doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOwner(work, row);
  return presentRecord(work, timeZone, row);
}

export async function deleteRecord(work: Acting<Work>, id: string) {
  const row = await work.db
    .deleteFrom('attendanceRecords')
    .where((record) => record.and({ id, workspaceId: work.actor.workspaceId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('attendance record'));
  await tellOwner(work, row, row.date);
}
