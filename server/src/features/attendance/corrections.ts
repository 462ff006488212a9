import type { Correction } from '@groupware/core/attendance';
import { wholeMinutes } from '@groupware/core/attendance';
import type { Day } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { conflict } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { findProfile } from '../people';
import { lockWorkspace } from '../workspace';
import { watchShift } from './forgetting';
import { aboutRecord } from './notifications';
import { presentRecord } from './presenting';
import { checkShift, endingAt } from './shifts';
import type { Shift } from './shifts';
import { announceHours, recordForUpdate, recordsForUpdate, updateRecord } from './stored';
import type { AttendanceRow } from './tables';

async function keepVersion({ db, actor, now }: Acting<Work>, row: AttendanceRow, note: string) {
  const { userId, date } = row;
  const record = JSON.stringify(row);
  await db
    .insertInto('attendanceVersions')
    .values({ id: newId(), userId, date, record, byId: actor.id, note, at: now })
    .execute();
}

async function report(work: Acting<Work>, row: AttendanceRow, removed?: Day) {
  const kind = 'attendance_corrected';
  await aboutRecord.notify(work, [row.userId], { kind, refId: row.id, removed });
  await logRecordChange(work, row.userId, removed ? 'attendance_removed' : kind, row.date);
  await announceHours(work, row);
}

/** Needs the workspace's lock, and `before` held if the day has a record. */
export async function saveShift(
  work: Acting<Work>,
  before: AttendanceRow | undefined,
  shift: Shift,
  note: string,
) {
  await checkShift(work, shift);
  const { userId, date, timeZone, clockIn, clockOut } = shift;
  const changes = {
    clockIn,
    clockOut,
    minutes: clockOut === null ? null : wholeMinutes(clockIn, clockOut),
    correctedById: work.actor.id,
    correctionNote: note,
    abandoned: 0,
    proposedOut: null,
  } as const;
  if (before) await keepVersion(work, before, note);
  const day = { id: newId(), workspaceId: work.actor.workspaceId, userId, date, timeZone };
  const row = before
    ? await updateRecord(work, before.id, changes)
    : await work.db
        .insertInto('attendanceRecords')
        .values({ ...day, ...changes, outsideSite: 0 })
        .onConflict((taken) => taken.columns(['userId', 'date']).doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => conflict('They have just clocked in on this day.'));
  await watchShift(work, row);
  await report(work, row);
  return row;
}

/** Sets the times of someone's day, whether or not they clocked in on it. */
export async function correctDay(work: Acting<Work>, correction: Correction) {
  const { date, inTime, outTime, note } = correction;
  const workspace = await lockWorkspace(work, work.actor.workspaceId);
  const { id: userId } = await findProfile(work, correction.userId);
  const before = await recordsForUpdate(work, { userId, date }).executeTakeFirst();
  if (before && correction.onlyIfNew) {
    const current = await presentRecord(work, before);
    throw conflict('This day already has a record.', { current });
  }
  const { timeZone } = before ?? workspace;
  const begun = { userId, date, timeZone, clockIn: momentOf(date, inTime, timeZone) };
  const clockOut = outTime ? endingAt(begun, outTime) : null;
  return saveShift(work, before, { ...begun, clockOut }, note.trim());
}

export async function deleteRecord(work: Acting<Work>, id: string) {
  const row = await recordForUpdate(work, { id, workspaceId: work.actor.workspaceId });
  await keepVersion(work, row, '');
  await work.db.deleteFrom('attendanceRecords').where('id', '=', id).execute();
  await report(work, row, row.date);
}
