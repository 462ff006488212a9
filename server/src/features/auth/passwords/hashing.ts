import { MIN_PASSWORD_LENGTH } from '@groupware/core/auth';
import { fold } from '@groupware/core/text';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { invalidField } from '../../../platform/errors';
import { newToken } from '../../../platform/ids';

/** Argon2id is the library's default algorithm. It runs on the thread pool. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Node's pool has four threads. A burst of sign-ins leaves one of them for work on files. */
const inTurn = pLimit(3);

const commonPasswords = new Set(
  dictionary['passwords-common'].filter(({ length }) => length >= MIN_PASSWORD_LENGTH),
);

// Checked when there is no such account, so that the answer takes just as long.
const decoyHash = hash(newToken(), COST);

/** What anyone can find out about a password's owner. */
export interface PasswordOwner {
  name: string;
  email: string;
  companyName: string;
}

export async function hashNewPassword(password: string, owner: PasswordOwner): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    throw invalidField('password', 'This password is too common. Try a few unrelated words.');
  }
  if (spellsOnlyNames(password, owner)) {
    throw invalidField('password', 'Use more than your name, address or company.');
  }
  return inTurn(() => hash(password.normalize('NFC'), COST));
}

const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? [];

/** True for the likes of `HarbourWorks2027!`: known names, with only digits and signs besides. */
function spellsOnlyNames(password: string, { name, email, companyName }: PasswordOwner) {
  const names = wordsOf(`groupware ${name} ${email} ${companyName}`)
    .filter(({ length }) => length > 2)
    .sort((a, b) => b.length - a.length);
  const letters = wordsOf(password).join('');
  return letters !== '' && letters.replace(new RegExp(names.join('|'), 'g'), '') === '';
}

export const passwordMatches = async (passwordHash: string | undefined, password: string) =>
  inTurn(verify, passwordHash ?? (await decoyHash), password.normalize('NFC'));
