import type { Month } from '@groupware/core/months';
import type {
  BaseChange,
  FlaggedPayslip,
  PayProfileChanges,
  PayrollSettings,
  Payslip,
  PayslipQuery,
} from '@groupware/core/payroll';
import { queryOptions } from '@tanstack/react-query';
import { AS_FILE, call } from './client';
import { failedWith } from './errors';
import { fetchAll, itemsOf, pagedQuery } from './paged';
import type { Paged } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

const MINE = ['payroll', 'mine'] as const;

/** Always fetched on opening: flags follow attendance and leave, which do not mark payroll stale. */
const ALWAYS_FETCHED = { staleTime: 0 };

/** The only pay that is kept on the device. */
export const myPayslipsQuery = (userId: string) => ({
  ...pagedQuery(MINE, 'GET /payslips', { query: { userId, state: 'published' } }),
  ...SAVED_OFFLINE,
});

export const payslipsQuery = (filter: PayslipQuery) =>
  pagedQuery(['payroll', 'list'], 'GET /payslips', { query: filter });

/** One's own starts from the list, so that it can be read offline. */
export const payslipQuery = (id: string) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['payroll', 'payslip', id],
    queryFn: () => call('GET /payslips/:id', { params: { id } }),
    initialData: () =>
      queryClient
        .getQueriesData<Paged<Payslip>>({ queryKey: MINE })
        .flatMap(([, list]) => itemsOf(list))
        .map((payslip): FlaggedPayslip => ({ ...payslip, flags: [] }))
        .find((payslip) => payslip.id === id),
  });

export const publishedPayslipQuery = (userId: string, month: Month) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['payroll', 'published', userId, month],
    queryFn: async () =>
      (await fetchAll('GET /payslips', { query: { userId, month, state: 'published' } }))[0] ??
      null,
  });

export const payrollRunQuery = (month: Month) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['payroll', 'run', month],
    queryFn: () => call('GET /payroll/runs/:month', { params: { month } }),
  });

/** Null for someone who has none yet. */
export const payProfileQuery = (userId: string) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['payroll', 'profile', userId],
    queryFn: () =>
      call('GET /pay-profiles/:userId', { params: { userId } }).catch((error: unknown) => {
        if (failedWith(error, 'no_pay_profile')) return null;
        throw error;
      }),
  });

export const payHistoryQuery = (userId: string) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['payroll', 'history', userId],
    queryFn: () => call('GET /pay-profiles/:userId/history', { params: { userId } }),
  });

export const payrollSettingsQuery = queryOptions({
  queryKey: ['payroll', 'settings'],
  queryFn: () => call('GET /payroll/settings'),
});

export const payrollStatusQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['payroll', 'status'],
  queryFn: () => call('GET /payroll/status'),
});

export const changePayProfile = (userId: string, changes: PayProfileChanges) =>
  call('PATCH /pay-profiles/:userId', { params: { userId }, body: changes });

export const runPayroll = (month: Month) => call('POST /payroll/runs', { body: { month } });

export const publishPayroll = (month: Month) =>
  call('POST /payroll/runs/:month/publish', { params: { month } });

export const changeBase = (id: string, change: BaseChange) =>
  call('PATCH /payslips/:id', { params: { id }, body: change });

export const discardDraft = (id: string) => call('DELETE /payslips/:id', { params: { id } });

export const reopenPayslip = (id: string) => call('POST /payslips/:id/reopen', { params: { id } });

export const restoreDraft = (month: Month, userId: string) =>
  call('POST /payroll/runs/:month/restore', { params: { month }, body: { userId } });

export const writeOff = (id: string) => call('POST /payslips/:id/write-off', { params: { id } });

export const changePayrollSettings = (settings: PayrollSettings) =>
  call('PATCH /payroll/settings', { body: settings });

export const exportPayroll = (month: Month) =>
  call('GET /payroll/runs/:month/export', { params: { month }, ...AS_FILE });

export const exportPayslip = (id: string) =>
  call('GET /payslips/:id/file', { params: { id }, ...AS_FILE });
