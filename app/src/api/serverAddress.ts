import type { ErrorBody } from '@groupware/core/api';
import type { ReplyOf } from '@groupware/core/contract';
import { SECOND } from '@groupware/core/time';
import { create, isAxiosError } from 'axios';
import { t } from '../i18n';
import { switchServer, useConnection } from './connection';
import { offlineError, RequestError } from './errors';

const client = create({ timeout: 8 * SECOND, validateStatus: null });

type Outcome = 'found' | 'other' | 'down' | 'untrusted' | 'silent';

/** Changes to the server at this address if it answers, and otherwise names the likely cause. */
export async function connectTo(serverUrl: string) {
  if (!useConnection.getState().online) throw offlineError();
  const outcome = await knock(serverUrl);
  if (outcome === 'found') return switchServer(serverUrl);

  const host = serverUrl.replace(/^https?:\/\//, '');
  const cause = outcome === 'silent' ? await whySilent(serverUrl, host) : outcome;
  const message = t(`signIn.serverTrouble.${cause}`, { host });
  throw new RequestError(0, { code: 'unreachable', message, fields: { address: message } });
}

async function knock(serverUrl: string): Promise<Outcome> {
  try {
    type Answer = Partial<ReplyOf<'GET /about'> & ErrorBody> | null;
    const { status, data } = await client.get<Answer>(`${serverUrl}/about`);
    // The first release lacks this route, and says so in its own form.
    if (data?.version || data?.code) return 'found';
    return status >= 500 ? 'down' : 'other';
  } catch (error) {
    return /certificate|CertPath|not verified/i.test(reasonOf(error)) ? 'untrusted' : 'silent';
  }
}

/** React Native leaves the system's own words for a failure where the body would be. */
const reasonOf = (error: unknown) =>
  (isAxiosError(error) && (error.request as XMLHttpRequest | undefined)?.responseText) || '';

async function whySilent(serverUrl: string, host: string) {
  // Only a development build may use http.
  if (serverUrl.startsWith('http:')) return __DEV__ ? 'silent' : 'httpRefused';
  // An address typed without its start is taken as https, and never quietly as http.
  if ((await knock(`http://${host}`)) === 'found') return 'httpOnly';
  return !__DEV__ && /^[\d.]+(:\d+)?$/.test(host) ? 'numeric' : 'silent';
}
