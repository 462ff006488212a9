import type { Month } from '@groupware/core/months';
import type {
  BaseChange,
  FlaggedPayslip,
  PayProfile,
  PayProfileChanges,
  PayrollRun,
  Payslip,
  PayslipQuery,
} from '@groupware/core/payroll';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { failedWith } from './errors';
import { fetchAll, itemsOf, NOT_KEPT, pagedQuery } from './paged';
import type { Paged } from './paged';
import { queryClient } from './queryClient';

const MINE = ['payroll', 'mine'];

/** Always fetched on opening: flags follow attendance and leave, which do not mark payroll stale. */
const LIVE_AND_NOT_KEPT = { ...NOT_KEPT, staleTime: 0 };

/** The only pay that is kept on the device. */
export const myPayslipsQuery = (userId: string) =>
  pagedQuery<Payslip>(MINE, '/payslips', { userId, state: 'published' });

export const payslipsQuery = (filter: PayslipQuery) => ({
  ...pagedQuery<Payslip>(['payroll', 'list'], '/payslips', filter),
  ...NOT_KEPT,
});

/** One's own starts from the list, so that it can be read offline. */
export const payslipQuery = (id: string) =>
  queryOptions({
    ...LIVE_AND_NOT_KEPT,
    queryKey: ['payroll', 'payslip', id],
    queryFn: () => http.get<FlaggedPayslip>(`/payslips/${id}`),
    initialData: () =>
      queryClient
        .getQueriesData<Paged<Payslip>>({ queryKey: MINE })
        .flatMap(([, list]) => itemsOf(list))
        .map((payslip): FlaggedPayslip => ({ ...payslip, flags: [] }))
        .find((payslip) => payslip.id === id),
  });

export const publishedPayslipQuery = (userId: string, month: Month) =>
  queryOptions({
    ...LIVE_AND_NOT_KEPT,
    queryKey: ['payroll', 'published', userId, month],
    queryFn: async () =>
      (await fetchAll<Payslip>('/payslips', { userId, month, state: 'published' }))[0] ?? null,
  });

export const payrollRunQuery = (month: Month) =>
  queryOptions({
    ...LIVE_AND_NOT_KEPT,
    queryKey: ['payroll', 'run', month],
    queryFn: () => http.get<PayrollRun>(`/payroll/runs/${month}`),
  });

/** Null for someone who has none yet. */
export const payProfileQuery = (userId: string) =>
  queryOptions({
    ...LIVE_AND_NOT_KEPT,
    queryKey: ['payroll', 'profile', userId],
    queryFn: () =>
      http.get<PayProfile>(`/pay-profiles/${userId}`).catch((error: unknown) => {
        if (failedWith(error, 'no_pay_profile')) return null;
        throw error;
      }),
  });

export const payrollStatusQuery = queryOptions({
  queryKey: ['payroll', 'status'],
  queryFn: () => http.get<{ hasHr: boolean }>('/payroll/status'),
});

export const changePayProfile = (userId: string, changes: PayProfileChanges) =>
  http.patch<PayProfile>(`/pay-profiles/${userId}`, changes);

export const runPayroll = (month: Month) => http.post<PayrollRun>('/payroll/runs', { month });

export const publishPayroll = (month: Month) =>
  http.post<PayrollRun>(`/payroll/runs/${month}/publish`);

export const changeBase = (id: string, change: BaseChange) =>
  http.patch<Payslip>(`/payslips/${id}`, change);

export const discardDraft = (id: string) => http.delete(`/payslips/${id}`);

export const reopenPayslip = (id: string) => http.post<Payslip>(`/payslips/${id}/reopen`);
