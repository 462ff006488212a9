import type { TimeOfDay } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import { momentOf, wallClock } from '../../platform/clock';
import { describeDay } from '../../platform/dayWording';
import { invalidField } from '../../platform/errors';
import type { Scope } from '../../platform/work';
import { recordsOf } from './stored';
import type { AttendanceRow } from './tables';

export type Shift = Pick<AttendanceRow, 'userId' | 'date' | 'timeZone' | 'clockIn' | 'clockOut'>;

const IN_THE_FUTURE = 'This time has not come yet.';

/** A time before the clock-in's falls on the next day. */
export function endingAt({ date, timeZone, clockIn }: Omit<Shift, 'clockOut'>, time: TimeOfDay) {
  const isOvernight = time < wallClock(clockIn, timeZone).time;
  return momentOf(isOvernight ? addDays(date, 1) : date, time, timeZone);
}

/** For times that someone has typed. */
export async function checkShift(scope: Scope, shift: Shift) {
  const { userId, date, clockIn, clockOut } = shift;
  if (clockIn > scope.now) throw invalidField('inTime', IN_THE_FUTURE);
  if (clockOut !== null && clockOut <= clockIn) {
    throw invalidField('outTime', 'Clock-out must be after clock-in.');
  }
  if (clockOut !== null && clockOut > scope.now) throw invalidField('outTime', IN_THE_FUTURE);

  // The same minutes must not be paid on two days.
  const neighbours = await recordsOf(scope, userId)
    .where('date', 'in', [addDays(date, -1), addDays(date, 1)])
    .execute();
  const endOf = (each: Shift) => each.clockOut ?? each.clockIn;
  const clash = neighbours.find((other) => other.clockIn < endOf(shift) && clockIn < endOf(other));
  if (!clash) return;
  const field = clash.date < date ? 'inTime' : 'outTime';
  throw invalidField(field, `This overlaps the shift of ${describeDay(clash.date)}.`, 'overlap');
}
