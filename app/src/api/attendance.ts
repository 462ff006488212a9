import type {
  AttendanceRecord,
  AttendanceToday,
  ClockIn,
  Correction,
} from '@groupware/core/attendance';
import type { Month } from '@groupware/core/months';
import { MINUTE } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { NOT_KEPT, pagedQuery } from './paged';

export const todayQuery = queryOptions({
  queryKey: ['attendance', 'today'],
  queryFn: () => http.get<AttendanceToday>('/attendance/today'),
});

/** Midnight, and a shift that runs out, change today's answer without any write. */
export const watchedTodayQuery = { ...todayQuery, refetchInterval: MINUTE };

/** Mine, or with `userId` someone else's. */
export const attendanceMonthQuery = (month: Month, userId?: string) => ({
  ...pagedQuery<AttendanceRecord>(['attendance', 'month'], '/attendance', { month, userId }),
  ...(userId ? NOT_KEPT : undefined),
});

export const forgottenShiftsQuery = {
  ...pagedQuery<AttendanceRecord>(['attendance', 'forgotten'], '/attendance/forgotten'),
  ...NOT_KEPT,
};

export const clockIn = (position: ClockIn) =>
  http.post<AttendanceRecord>('/attendance/clock-in', position);

export const clockOut = () => http.post<AttendanceRecord>('/attendance/clock-out');

export const correctDay = (correction: Correction, key: string) =>
  http.post<AttendanceRecord>('/attendance/corrections', correction, key);

export const deleteAttendance = (id: string) => http.delete(`/attendance/${id}`);
