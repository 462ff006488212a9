import type { AttendanceRecord, EarlierTimes, ShiftTimes } from '@groupware/core/attendance';
import type { Day } from '@groupware/core/time';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import type { Scope } from '../../platform/work';
import { loadNames } from '../people';
import { isForgotten } from './stored';
import type { AttendanceRow } from './tables';

const timeIn = (timeZone: string, moment: number | null) =>
  moment === null ? null : wallClock(moment, timeZone).time;

export const timesOf = ({ clockIn, clockOut, timeZone }: AttendanceRow): ShiftTimes => ({
  clockIn: toInstant(clockIn),
  clockOut: toInstantOrNull(clockOut),
  inTime: wallClock(clockIn, timeZone).time,
  outTime: timeIn(timeZone, clockOut),
});

export const proposedTimeOf = (row: AttendanceRow) => timeIn(row.timeZone, row.proposedOut);

/** Gives a look-up of what these days held before, oldest first. */
export async function loadEarlier(scope: Scope, days: { userId: string; date: Day }[]) {
  const versions =
    days.length === 0
      ? []
      : await scope.db
          .selectFrom('attendanceVersions')
          .selectAll()
          .where('userId', 'in', [...new Set(days.map(({ userId }) => userId))])
          .where('date', 'in', [...new Set(days.map(({ date }) => date))])
          .orderBy('id')
          .execute();
  const nameOf = await loadNames(
    scope,
    versions.map(({ byId }) => byId),
  );
  return (userId: string, date: Day) =>
    versions
      .filter((version) => version.userId === userId && version.date === date)
      .map(({ record, byId, note, at }): EarlierTimes => ({
        ...timesOf(JSON.parse(record) as AttendanceRow),
        by: nameOf(byId),
        note,
        at: toInstant(at),
      }));
}

export async function presenter(scope: Scope, rows: AttendanceRow[]) {
  const ids = rows.flatMap(({ userId, correctedById }) => [userId, correctedById ?? userId]);
  const nameOf = await loadNames(scope, ids);
  const earlierOf = await loadEarlier(scope, rows);
  return (row: AttendanceRow): AttendanceRecord => {
    const { id, userId, date, timeZone, minutes, lat, lng, accuracy, correctedById } = row;
    return {
      ...{ id, userId, date, timeZone, minutes, lat, lng, accuracy },
      ...timesOf(row),
      user: nameOf(userId),
      forgotten: isForgotten(row, scope.now),
      outsideSite: row.outsideSite === 1,
      correction: correctedById
        ? { by: nameOf(correctedById), note: row.correctionNote ?? '' }
        : null,
      earlier: earlierOf(userId, date),
      proposedOutTime: proposedTimeOf(row),
    };
  };
}

export const presentRecord = async (scope: Scope, row: AttendanceRow) =>
  (await presenter(scope, [row]))(row);
