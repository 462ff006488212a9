import type { PersonRef } from '../people';
import type { Day, Instant, TimeOfDay } from '../time';

export interface ShiftTimes {
  clockIn: Instant;
  clockOut: Instant | null;
  /** `clockIn` and `clockOut` as the workspace's clocks showed them at the time. */
  inTime: TimeOfDay;
  outTime: TimeOfDay | null;
}

/** Times that a day had, with who replaced or removed them, why and when. */
export interface EarlierTimes extends ShiftTimes {
  by: PersonRef;
  note: string;
  at: Instant;
}

export interface AttendanceRecord extends ShiftTimes {
  id: string;
  userId: string;
  user: PersonRef;
  /** The day of the clock-in, in `timeZone`. */
  date: Day;
  /** The workspace's, when the record was made. */
  timeZone: string;
  /** Whole minutes worked; null until clock-out. */
  minutes: number | null;
  /** It was left open, and a clock-out no longer closes it. */
  forgotten: boolean;
  lat: number | null;
  lng: number | null;
  /** How many metres the device said that its position may be off by. */
  accuracy: number | null;
  outsideSite: boolean;
  correction: { by: PersonRef; note: string } | null;
  /** Oldest first. */
  earlier: EarlierTimes[];
  /** The clock-out that its owner says they forgot, until HR answers. */
  proposedOutTime: TimeOfDay | null;
}

/** A day whose record was removed. */
export interface RemovedDay {
  date: Day;
  earlier: EarlierTimes[];
}

export interface AttendanceToday {
  date: Day;
  /** Today's record, or yesterday's while that shift is still open. */
  record: AttendanceRecord | null;
  /** With yesterday's shift still open, a clock-in leaves that one forgotten. */
  mayClockIn: boolean;
}

/** A month's hours as payroll counts them. */
export interface MonthTotal {
  days: number;
  /** Less the unpaid break. */
  workedMinutes: number;
  overtimeMinutes: number;
  unpaidBreakMin: number;
}
