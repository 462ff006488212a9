import type { ClockIn, Correction, Proposal } from '@groupware/core/attendance';
import type { Month } from '@groupware/core/months';
import { MINUTE } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { AS_FILE, call } from './client';
import { pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

export const todayQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['attendance', 'today'],
  queryFn: () => call('GET /attendance/today'),
});

/** Midnight, and a shift that runs out, change today's answer without any write. */
export const watchedTodayQuery = { ...todayQuery, refetchInterval: MINUTE };

/** Mine, or with `userId` someone else's. */
export const attendanceMonthQuery = (month: Month, userId?: string) => ({
  ...pagedQuery(['attendance', 'month'], 'GET /attendance', { query: { month, userId } }),
  ...(!userId && SAVED_OFFLINE),
});

export const monthTotalQuery = (month: Month, userId?: string) =>
  queryOptions({
    queryKey: ['attendance', 'total', month, userId],
    queryFn: () => call('GET /attendance/total', { query: { month, userId } }),
  });

export const removedDaysQuery = (month: Month, userId?: string) =>
  queryOptions({
    queryKey: ['attendance', 'removed', month, userId],
    queryFn: async () =>
      (await call('GET /attendance/removed', { query: { month, userId } })).items,
  });

export const presentQuery = pagedQuery(['attendance', 'present'], 'GET /attendance/present');

export const forgottenShiftsQuery = pagedQuery(
  ['attendance', 'forgotten'],
  'GET /attendance/forgotten',
);

export const clockIn = (position: ClockIn, idempotencyKey: string) =>
  call('POST /attendance/clock-in', { body: position, idempotencyKey });

export const clockOut = (idempotencyKey: string) =>
  call('POST /attendance/clock-out', { idempotencyKey });

export const correctDay = (correction: Correction, idempotencyKey: string) =>
  call('POST /attendance/corrections', { body: correction, idempotencyKey });

export const deleteAttendance = (id: string) => call('DELETE /attendance/:id', { params: { id } });

export const proposeClockOut = (id: string, proposal: Proposal) =>
  call('POST /attendance/:id/proposal', { params: { id }, body: proposal });

export const acceptProposal = (id: string, proposal: Proposal, idempotencyKey: string) =>
  call('POST /attendance/:id/accept', { params: { id }, body: proposal, idempotencyKey });

export const exportAttendance = (month: Month) =>
  call('GET /attendance/export', { query: { month }, ...AS_FILE });
