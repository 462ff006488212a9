import type { PersonRef } from '../people';
import type { Day, Instant, TimeOfDay } from '../time';

export interface AttendanceRecord {
  id: string;
  userId: string;
  user: PersonRef;
  /** The day of the clock-in, in the workspace's time zone. */
  date: Day;
  clockIn: Instant;
  clockOut: Instant | null;
  /** `clockIn` and `clockOut` as the workspace's clocks showed them. */
  inTime: TimeOfDay;
  outTime: TimeOfDay | null;
  /** Whole minutes worked; null until clock-out. */
  minutes: number | null;
  /** It stayed open too long to be closed by a clock-out. */
  forgotten: boolean;
  lat: number | null;
  lng: number | null;
  /** How many metres the device said that its position may be off by. */
  accuracy: number | null;
  outsideSite: boolean;
  correction: { by: PersonRef; note: string } | null;
}

export interface AttendanceToday {
  date: Day;
  /** Today's record, or yesterday's while that shift is still open. */
  record: AttendanceRecord | null;
}
