import type { BodyOf } from '@groupware/core/contract';
import { SECOND } from '@groupware/core/time';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { create } from 'axios';
import { stored, storedKeys } from '../helpers/storage';
import { useConnection } from './connection';

// A sign-out wipes the token at once. Its hash, which can only end the session, waits here with
// its server's address until that server has heard of it.

const PREFIX = 'signOut/';
const RETRY_MS = 15 * SECOND;
const PATH = '/auth/sign-out-by-hash';

let retry: ReturnType<typeof setTimeout> | undefined;

/** Call it just before the token is dropped. */
export async function endOwnSession() {
  const { serverUrl, token } = useConnection.getState();
  if (!token) return;
  // In JavaScript, since a browser has its own hash only over HTTPS.
  await stored<string>(PREFIX + bytesToHex(sha256(token))).write(serverUrl);
  void reportSignOuts();
}

/** Not through `call`, which would send a later session's token to what may be another server. */
async function report(key: string) {
  const entry = stored<string>(key);
  const baseURL = await entry.read();
  const body: BodyOf<`POST ${typeof PATH}`> = { tokenHash: key.slice(PREFIX.length) };
  if (baseURL) await create({ baseURL, timeout: RETRY_MS }).post(PATH, body);
  await entry.remove();
}

async function reportSignOuts() {
  if (!useConnection.getState().online) return;
  const outcomes = await Promise.allSettled((await storedKeys(PREFIX)).map(report));
  if (outcomes.every(({ status }) => status === 'fulfilled')) return;
  clearTimeout(retry);
  retry = setTimeout(() => void reportSignOuts(), RETRY_MS);
}

/** Reports waiting sign-outs now, and whenever the network returns. Gives the function that stops. */
export function keepReportingSignOuts() {
  void reportSignOuts();
  const unsubscribe = useConnection.subscribe(({ online }, previous) => {
    if (online && !previous.online) void reportSignOuts();
  });
  return () => {
    unsubscribe();
    clearTimeout(retry);
  };
}
