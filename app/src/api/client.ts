import type { ErrorBody } from '@groupware/core/api';
import type { SignOutReason } from '@groupware/core/auth';
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from '@groupware/core/contract';
import { MINUTE } from '@groupware/core/time';
import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { t } from '../i18n';
import { useConnection } from './connection';
import { failedWith, offlineError, RequestError } from './errors';
import { FIRST_RELEASE, noteServerVersion } from './serverVersion';
import { tokenChangesOver } from './tokenChange';

const client = create({ timeout: 20_000 });

/** For a call that carries ten megabytes on a slow network. */
export const FILE_TIMEOUT = 5 * MINUTE;

/** For a call whose answer is a file to save. */
export const AS_FILE = { responseType: 'arraybuffer', timeout: FILE_TIMEOUT } as const;

let reauthenticate: (() => Promise<boolean>) | undefined;
let reauthentication: Promise<boolean> | undefined;

/** Sets how the user is asked to sign in again; `ask` resolves to whether they did. */
export function reauthenticateWith(ask: () => Promise<boolean>) {
  reauthenticate = ask;
  return () => void (reauthenticate = undefined);
}

/** A part that is left out where the route has none, or needs none of its fields. */
type Part<Name extends string, Value> = [keyof Value] extends [never]
  ? { [_ in Name]?: undefined }
  : object extends Value
    ? { [_ in Name]?: Value }
    : { [_ in Name]: Value };

export type CallInput<Name extends Endpoint> = Part<'params', ParamsOf<Name>> &
  Part<'query', QueryOf<Name>> &
  Part<'body', BodyOf<Name>> & {
    /** With the same key, a repeat gives the first answer and creates nothing. */
    idempotencyKey?: string;
    /** The body of a route that takes a file. */
    bytes?: ArrayBuffer;
    timeout?: number;
    /** For a route that answers with a file. */
    responseType?: 'arraybuffer';
  };

export type CallArguments<Name extends Endpoint> =
  object extends CallInput<Name> ? [input?: CallInput<Name>] : [input: CallInput<Name>];

function pathOf(endpoint: Endpoint, params: Record<string, string> = {}) {
  const path = endpoint.slice(endpoint.indexOf('/'));
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** The address of a route on this device's server, for what fetches by itself. */
export const addressOf = <Name extends Endpoint>(endpoint: Name, params: ParamsOf<Name>) =>
  useConnection.getState().serverUrl + pathOf(endpoint, params);

/**
 * Every call to the server. It fails with a `RequestError`, at once if the device is offline. A
 * call that needs a fresher sign-in asks for one and carries on.
 */
export function call<Name extends Endpoint>(endpoint: Name, ...[input]: CallArguments<Name>) {
  const { params, query, body, bytes, idempotencyKey, ...options } = input ?? {};
  return request<ReplyOf<Name>>({
    ...options,
    method: endpoint.slice(0, endpoint.indexOf(' ')),
    url: pathOf(endpoint, params),
    params: query,
    data: bytes ?? body,
    headers: {
      'Idempotency-Key': idempotencyKey,
      'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
    },
  });
}

async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  try {
    return await requestOnce<Answer>(config);
  } catch (error) {
    if (isUnknownToServer(error) && config.url !== '/about') throw await blameVersion(error);
    if (!failedWith(error, 'reauthenticate')) throw error;
    // Calls that are refused together share one sheet.
    reauthentication ??= reauthenticate?.().finally(() => (reauthentication = undefined));
    if (!(await reauthentication)) throw error;
    return requestOnce<Answer>(config);
  }
}

/** Learns the server's version, and gives what to tell the admin if it is too old for this app. */
export async function checkServerVersion() {
  const { version } = await call('GET /about').catch((error: unknown) => {
    if (failedWith(error, 'not_found')) return { version: FIRST_RELEASE };
    throw error;
  });
  return noteServerVersion(version);
}

/** How every release refuses a route or a field that it does not have. */
const isUnknownToServer = (error: unknown): error is RequestError =>
  failedWith(error, 'invalid', 'not_found') &&
  /Unknown field: |^This address does not exist/.test(error.message);

async function blameVersion(error: RequestError) {
  const message = await checkServerVersion().catch(() => null);
  return message ? new RequestError(error.status, { code: 'server_too_old', message }) : error;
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
    if (failedWith(error, 'session_invalid')) void dropToken(token, error);
    throw error;
  }
}

async function dropToken(refused: string | null, { body }: RequestError) {
  await tokenChangesOver();
  if (refused === null || useConnection.getState().token !== refused) return;
  const endedBecause = (body.reason as SignOutReason | null) ?? 'unknown';
  useConnection.setState({ token: null, endedBecause });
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
