import { timingSafeEqual } from 'node:crypto';
import { newToken } from '../../../platform/ids';
import type { Scope } from '../../../platform/work';
import type { AccountRow } from '../tables';

// Tied to the password, so that whoever knew an earlier one keeps no allowance for guessing.
const signed = ({ platform }: Scope, passwordHash: string, nonce: string) =>
  `${nonce}.${platform.secrets.sign('device', passwordHash, nonce)}`;

/** Proof that a device has signed in to this account. It spares only waits and warnings. */
export const newDeviceToken = (scope: Scope, { passwordHash }: AccountRow) =>
  signed(scope, passwordHash, newToken());

export function isKnownDevice(scope: Scope, account: AccountRow | undefined, token: string) {
  const [nonce = ''] = token.split('.');
  const expected = Buffer.from(signed(scope, account?.passwordHash ?? '', nonce));
  const given = Buffer.from(token);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
