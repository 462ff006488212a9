import { LONGEST_SHIFT_MS } from '@groupware/core/attendance';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { noChangeTo } from '../../platform/database/updates';
import { notFound } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Scope, Work } from '../../platform/work';
import { overseersOf } from '../people';
import { workTimeChanged } from '../workdays';
import type { AttendanceRow } from './tables';

export const recordsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('attendanceRecords').selectAll().where('userId', '=', userId);

/** As a condition of a query. */
export const forgottenAt = (now: number) =>
  sql<SqlBool>`("clockOut" is null and (abandoned = 1 or "clockIn" < ${now - LONGEST_SHIFT_MS}))`;

export const isForgotten = ({ clockIn, clockOut, abandoned }: AttendanceRow, now: number) =>
  clockOut === null && (abandoned === 1 || clockIn < now - LONGEST_SHIFT_MS);

export const recordsForUpdate = ({ db }: Work, filter: Partial<AttendanceRow>) =>
  db
    .updateTable('attendanceRecords')
    .set(noChangeTo('abandoned'))
    .where((record) => record.and(filter))
    .returningAll();

export const recordForUpdate = (work: Work, filter: Partial<AttendanceRow>) =>
  recordsForUpdate(work, filter).executeTakeFirstOrThrow(() => notFound('attendance record'));

export const updateRecord = ({ db }: Work, id: string, changes: Partial<AttendanceRow>) =>
  db
    .updateTable('attendanceRecords')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const announceChange = async (work: Work, { userId }: AttendanceRow) =>
  markStale(work, await overseersOf(work, userId), 'attendance');

/** For a change that may move someone's pay. */
export async function announceHours(work: Work, row: AttendanceRow) {
  await work.emit(workTimeChanged, { workspaceId: row.workspaceId, from: row.date });
  await announceChange(work, row);
}
