import type {
  BalanceChanges,
  LeaveBalance,
  LeaveDecision,
  LeaveQuery,
  LeaveRequest,
  LeaveSettings,
  NewLeaveRequest,
} from '@groupware/core/leave';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { itemsOf, NOT_KEPT, pagedQuery } from './paged';
import type { Paged } from './paged';
import { queryClient } from './queryClient';

const LISTS = ['leave', 'list'];

export const myLeaveQuery = pagedQuery<LeaveRequest>(LISTS, '/leave/requests');

/** Other people's reasons stay off the device. */
export const othersLeaveQuery = (filter: LeaveQuery) => ({
  ...pagedQuery<LeaveRequest>(LISTS, '/leave/requests', filter),
  ...NOT_KEPT,
});

/** Starts from whichever list has shown it, so that one's own can be read offline. */
export const leaveRequestQuery = (id: string) =>
  queryOptions({
    ...NOT_KEPT,
    queryKey: ['leave', 'one', id],
    queryFn: () => http.get<LeaveRequest>(`/leave/requests/${id}`),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<Paged<LeaveRequest>>({ queryKey: LISTS })
        .flatMap(([, list]) => itemsOf(list))
        .find((request) => request.id === id),
  });

export const waitingLeaveCountQuery = queryOptions({
  queryKey: ['leave', 'waiting'],
  queryFn: () => http.get<{ count: number }>('/leave/waiting'),
});

export const leaveBalanceQuery = (userId: string, year: number) =>
  queryOptions({
    queryKey: ['leave', 'balance', userId, year],
    queryFn: () => http.get<LeaveBalance>(`/leave/balances/${userId}/${year}`),
  });

export const leaveSettingsQuery = queryOptions({
  queryKey: ['leave', 'settings'],
  queryFn: () => http.get<LeaveSettings>('/leave/settings'),
});

export const requestLeave = (request: NewLeaveRequest, key: string) =>
  http.post<LeaveRequest>('/leave/requests', request, key);

export const decideLeave = (id: string, decision: LeaveDecision) =>
  http.post<LeaveRequest>(`/leave/requests/${id}/decision`, decision);

export const cancelLeave = (id: string) => http.post<LeaveRequest>(`/leave/requests/${id}/cancel`);

export const changeBalance = ({ userId, year }: LeaveBalance, changes: BalanceChanges) =>
  http.patch<LeaveBalance>(`/leave/balances/${userId}/${year}`, changes);

export const changeLeaveSettings = (settings: LeaveSettings) =>
  http.patch<LeaveSettings>('/leave/settings', settings);
