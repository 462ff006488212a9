import type { ErrorBody } from '@groupware/core/api';
import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { t } from '../i18n';
import { useConnection } from './connection';
import { failedWith, offlineError, RequestError } from './errors';

const client = create({ timeout: 20_000 });

/** Calls under way that may replace the token. */
let tokenChange: Promise<unknown> = Promise.resolve();

/** Runs a call that ends this session and starts its successor, without signing out in between. */
export function replacingToken<Result>(call: Promise<Result>): Promise<Result> {
  tokenChange = Promise.allSettled([tokenChange, call]);
  return call;
}

let reauthenticate: (() => Promise<boolean>) | undefined;
let reauthentication: Promise<boolean> | undefined;

/** Sets how the user is asked to sign in again; `ask` resolves to whether they did. */
export function reauthenticateWith(ask: () => Promise<boolean>) {
  reauthenticate = ask;
  return () => void (reauthenticate = undefined);
}

/**
 * Every call to the server. It fails with a `RequestError`, at once if the device is offline. A
 * call that needs a fresher sign-in asks for one and carries on.
 */
export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  try {
    return await requestOnce<Answer>(config);
  } catch (error) {
    if (!failedWith(error, 'reauthenticate')) throw error;
    // Calls that are refused together share one sheet.
    reauthentication ??= reauthenticate?.().finally(() => (reauthentication = undefined));
    if (!(await reauthentication)) throw error;
    return requestOnce<Answer>(config);
  }
}

async function requestOnce<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { serverUrl, token, online } = useConnection.getState();
  if (!online) throw offlineError();
  try {
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const { data } = await client.request<Answer>({ baseURL: serverUrl, ...config, headers });
    useConnection.setState({ reachable: true });
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = toRequestError(cause);
    useConnection.setState({ reachable: error.status !== 0 });
    if (failedWith(error, 'session_invalid')) void dropToken(token);
    throw error;
  }
}

async function dropToken(refused: string | null) {
  await tokenChange;
  if (useConnection.getState().token === refused) useConnection.setState({ token: null });
}

function toRequestError(cause: unknown): RequestError {
  const response = isAxiosError<Partial<ErrorBody> | null>(cause) ? cause.response : undefined;
  const { code, message } = response?.data ?? {};
  if (response && code && message)
    return new RequestError(response.status, { ...response.data, code, message });
  // A proxy answers 502 to 504 for a server that it cannot reach.
  if (!response || response.status >= 502) return offlineError();
  return new RequestError(response.status, { code: 'unexpected', message: t('common.unexpected') });
}

export const http = {
  get: <Answer>(url: string, params?: object) => request<Answer>({ url, params }),
  /** With the same `idempotencyKey`, a repeat gives the first answer and creates nothing. */
  post: <Answer>(url: string, data: object = {}, idempotencyKey?: string) =>
    request<Answer>({ method: 'POST', url, data, headers: { 'Idempotency-Key': idempotencyKey } }),
  patch: <Answer>(url: string, data: object) => request<Answer>({ method: 'PATCH', url, data }),
  put: <Answer>(url: string, data: object) => request<Answer>({ method: 'PUT', url, data }),
  delete: <Answer>(url: string) => request<Answer>({ method: 'DELETE', url }),
};
