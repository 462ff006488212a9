import { inGroupsOfFour } from '@groupware/core/auth';
import { Secret } from 'otpauth';
import { bit } from '../../../platform/database';
import { hashToken } from '../../../platform/ids';
import { markStale } from '../../../platform/sockets/signals';
import type { Scope, Work } from '../../../platform/work';
import type { Verdict } from './factors';

const CODE_COUNT = 10;
/** 120 bits, which is 24 base32 characters. */
const CODE_BYTES = 15;

export async function replaceRecoveryCodes(work: Work, userId: string): Promise<string[]> {
  const { db } = work;
  const codes = Array.from({ length: CODE_COUNT }, () => new Secret({ size: CODE_BYTES }).base32);
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ userId, codeHash: hashToken(code), used: 0 })))
    .execute();
  await noteCodesSaved(work, userId, false);
  return codes.map((code) => inGroupsOfFour(code, '-'));
}

export async function noteCodesSaved(work: Work, userId: string, saved: boolean) {
  await work.db
    .updateTable('accounts')
    .set({ recoveryCodesSaved: bit(saved) })
    .where('userId', '=', userId)
    .execute();
  markStale(work, [userId], 'account');
}

export async function spendRecoveryCode(
  { db }: Work,
  userId: string,
  code: string,
): Promise<Verdict> {
  const key = { userId, codeHash: hashToken(code) };
  const stored = await db
    .selectFrom('recoveryCodes')
    .select('used')
    .where((row) => row.and(key))
    .executeTakeFirst();
  if (!stored) return 'wrong';
  if (stored.used) return 'used';
  await db
    .updateTable('recoveryCodes')
    .set({ used: 1 })
    .where((row) => row.and(key))
    .execute();
  return 'right';
}

export async function recoveryCodesLeft({ db }: Scope, userId: string) {
  const unused = db.selectFrom('recoveryCodes').where((row) => row.and({ userId, used: 0 }));
  return (await unused.select('used').execute()).length;
}
