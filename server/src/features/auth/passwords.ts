import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalidField } from '../../platform/errors';
import { newToken } from '../../platform/ids';

/** Argon2id is the library's default algorithm. It runs on the thread pool. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const commonPasswords = new Set(dictionary['passwords-common']);

// Checked when there is no such account, so that the answer takes just as long.
const decoyHash = hash(newToken(), COST);

export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    throw invalidField('password', 'This password is too common. Try a few unrelated words.');
  }
  return hash(password.normalize('NFC'), COST);
}

export const passwordMatches = async (passwordHash: string | undefined, password: string) =>
  verify(passwordHash ?? (await decoyHash), password.normalize('NFC'));
