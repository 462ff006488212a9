import type {
  AccountsQuery,
  AccountState,
  Device,
  IssuedLink,
  LogCategory,
  MfaMethod,
  OwnFactors,
  SecurityEvent,
  SecuritySummary,
  SentMethod,
} from '@groupware/core/auth';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { NOT_KEPT, pagedQuery } from './paged';

// Nothing here is saved on the device, and each screen asks afresh when it opens.
const PRIVATE = { ...NOT_KEPT, staleTime: 0 };

const privateQuery = <Answer>(queryKey: string[], url: string) =>
  queryOptions({ queryKey, queryFn: () => http.get<Answer>(url), ...PRIVATE });

const privateList = <Item>(key: string[], url: string, params?: Record<string, unknown>) => ({
  ...pagedQuery<Item>(key, url, params),
  ...PRIVATE,
});

export const ownFactorsQuery = privateQuery<OwnFactors>(['account', 'factors'], '/auth/factors');
export const devicesQuery = privateList<Device>(['account', 'devices'], '/auth/devices');
export const activityQuery = privateList<SecurityEvent>(['account', 'activity'], '/auth/activity');

export const preferFactor = (method: MfaMethod) => http.post(`/auth/factors/${method}/prefer`);
export const removeFactor = (method: MfaMethod) => http.delete(`/auth/factors/${method}`);
export const renewRecoveryCodes = () =>
  http.post<{ recoveryCodes: string[] }>('/auth/recovery-codes');
export const endDevice = (id: string) => http.delete(`/auth/devices/${id}`);
export const endOtherDevices = () => http.delete('/auth/devices');

export const securityQuery = privateQuery<SecuritySummary>(['security', 'summary'], '/security');

export const accountsQuery = (filter: AccountsQuery) =>
  privateList<AccountState>(['security', 'people'], '/security/people', filter);

export const accountQuery = (id: string) =>
  privateQuery<AccountState>(['security', 'person', id], `/security/people/${id}`);

export const securityLogQuery = (category: LogCategory) =>
  privateList<SecurityEvent>(['security', 'log'], '/security/log', { category });

export type AccountAction = 'unlock' | 'sign-out' | 'reset' | 'password-link';

export const actOnAccount = (id: string, action: AccountAction) =>
  http.post<AccountState & Partial<IssuedLink>>(`/security/people/${id}/${action}`);

export const switchSender = (method: SentMethod, allowed: boolean) =>
  http.patch(`/security/senders/${method}`, { allowed });

export const sendTest = (method: SentMethod, details: { mobile?: string } = {}) =>
  http.post<{ destination: string }>(`/security/senders/${method}/test`, details);
