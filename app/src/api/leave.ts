import type {
  BalanceChanges,
  DayRange,
  LeaveBalance,
  LeaveDecision,
  LeaveQuery,
  LeaveRequest,
  LeaveSettingsChanges,
  NewLeaveRequest,
} from '@groupware/core/leave';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll, itemsOf, pagedQuery } from './paged';
import type { Paged } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

const LISTS = ['leave', 'list'] as const;

export const myLeaveQuery = { ...pagedQuery(LISTS, 'GET /leave/requests'), ...SAVED_OFFLINE };

/** Other people's reasons stay off the device. */
export const othersLeaveQuery = (filter: LeaveQuery) =>
  pagedQuery(LISTS, 'GET /leave/requests', { query: filter });

/** Starts from whichever list has shown it, so that one's own can be read offline. */
export const leaveRequestQuery = (id: string) =>
  queryOptions({
    queryKey: ['leave', 'one', id],
    queryFn: () => call('GET /leave/requests/:id', { params: { id } }),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<Paged<LeaveRequest>>({ queryKey: LISTS })
        .flatMap(([, list]) => itemsOf(list))
        .find((request) => request.id === id),
  });

export const waitingLeaveCountQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['leave', 'waiting'],
  queryFn: () => call('GET /leave/waiting'),
});

export const awayQuery = ({ start, end }: DayRange) =>
  queryOptions({
    queryKey: ['leave', 'away', start, end],
    queryFn: () => fetchAll('GET /leave/away', { query: { from: start, to: end } }),
  });

export const leaveBalanceQuery = (userId: string, year: number) =>
  queryOptions({
    queryKey: ['leave', 'balance', userId, year],
    queryFn: () =>
      call('GET /leave/balances/:userId/:year', { params: { userId, year: String(year) } }),
  });

export const leaveSettingsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['leave', 'settings'],
  queryFn: () => call('GET /leave/settings'),
});

export const requestLeave = (request: NewLeaveRequest, idempotencyKey: string) =>
  call('POST /leave/requests', { body: request, idempotencyKey });

export const decideLeave = (id: string, decision: LeaveDecision, idempotencyKey: string) =>
  call('POST /leave/requests/:id/decision', { params: { id }, body: decision, idempotencyKey });

export const cancelLeave = (id: string, idempotencyKey: string) =>
  call('POST /leave/requests/:id/cancel', { params: { id }, idempotencyKey });

export const changeBalance = ({ userId, year }: LeaveBalance, changes: BalanceChanges) =>
  call('PATCH /leave/balances/:userId/:year', {
    params: { userId, year: String(year) },
    body: changes,
  });

export const changeLeaveSettings = (settings: LeaveSettingsChanges) =>
  call('PATCH /leave/settings', { body: settings });
