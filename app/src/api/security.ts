import type {
  AccountsQuery,
  AccountState,
  IssuedLink,
  LogCategory,
  MfaMethod,
  SentMethod,
} from '@groupware/core/auth';
import { SECOND } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { pagedQuery } from './paged';

// Nothing here is saved on the device, and each screen asks afresh when it opens.
const ALWAYS_FETCHED = { staleTime: 0 };

export const ownFactorsQuery = queryOptions({
  ...ALWAYS_FETCHED,
  queryKey: ['account', 'factors'],
  queryFn: () => call('GET /auth/factors'),
});

export const devicesQuery = {
  ...pagedQuery(['account', 'devices'], 'GET /auth/devices'),
  ...ALWAYS_FETCHED,
};

export const activityQuery = {
  ...pagedQuery(['account', 'activity'], 'GET /auth/activity'),
  ...ALWAYS_FETCHED,
};

/** Asked again and again, since an admin can end a lock at any moment. */
export const lockQuery = (lockToken: string) =>
  queryOptions({
    queryKey: ['account', 'lock', lockToken],
    queryFn: () => call('POST /auth/lock/status', { body: { lockToken } }),
    refetchInterval: 4 * SECOND,
  });

/** By how much this device's clock and the server's differ at the least, in milliseconds. */
export const clockGapQuery = queryOptions({
  ...ALWAYS_FETCHED,
  queryKey: ['about', 'clock'],
  async queryFn() {
    const askedAt = Date.now();
    const serverTime = Date.parse((await call('GET /about')).time);
    return Math.max(0, askedAt - serverTime, serverTime - Date.now());
  },
});

export const noteCodesSaved = () => call('POST /auth/recovery-codes/saved');
export const preferFactor = (method: MfaMethod) =>
  call('POST /auth/factors/:method/prefer', { params: { method } });
export const removeFactor = (method: MfaMethod) =>
  call('DELETE /auth/factors/:method', { params: { method } });
export const renewRecoveryCodes = () => call('POST /auth/recovery-codes');
export const endDevice = (id: string) => call('DELETE /auth/devices/:id', { params: { id } });
export const endOtherDevices = () => call('DELETE /auth/devices');

export const securityQuery = queryOptions({
  ...ALWAYS_FETCHED,
  queryKey: ['security', 'summary'],
  queryFn: () => call('GET /security'),
});

export const accountsQuery = (query: AccountsQuery) => ({
  ...pagedQuery(['security', 'people'], 'GET /security/people', { query }),
  ...ALWAYS_FETCHED,
});

export const accountQuery = (id: string) =>
  queryOptions({
    ...ALWAYS_FETCHED,
    queryKey: ['security', 'person', id],
    queryFn: () => call('GET /security/people/:id', { params: { id } }),
  });

export const securityLogQuery = (category: LogCategory) => ({
  ...pagedQuery(['security', 'log'], 'GET /security/log', { query: { category } }),
  ...ALWAYS_FETCHED,
});

export type AccountAction = 'unlock' | 'sign-out' | 'reset' | 'password-link';

export const actOnAccount = (
  id: string,
  action: AccountAction,
): Promise<AccountState & Partial<IssuedLink>> =>
  call(`POST /security/people/:id/${action}`, { params: { id } });

export const switchSender = (method: SentMethod, allowed: boolean) =>
  call('PATCH /security/senders/:method', { params: { method }, body: { allowed } });

export const sendTest = (method: SentMethod, details: { mobile?: string } = {}) =>
  call('POST /security/senders/:method/test', { params: { method }, body: details });
