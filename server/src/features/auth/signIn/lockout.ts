import type { LockDetails } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { plural } from '@groupware/core/text';
import { MINUTE, SECOND, toInstant } from '@groupware/core/time';
import { ApiError } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';
import { changeAccount, findAccount } from '../accounts';
import { tellOwner, tellRoles } from '../messages/notifications';
import { logChange } from '../messages/securityLog';
import type { Holder } from '../passwords/proof';
import type { AccountRow } from '../tables';
import type { Visit } from '../visit';

export const MAX_WRONG_CODES = 5;
const LOCK_MS = 15 * MINUTE;
const LOCKS_BEFORE_ADMINS_HEAR = 3;
/** Five guesses a lock would otherwise find an authenticator's code within a year, 4 times in 10. */
export const MAX_WRONG_IN_A_ROW = 100;

export const isRecoveryOnly = ({ wrongInARow }: Pick<AccountRow, 'wrongInARow'>) =>
  wrongInARow >= MAX_WRONG_IN_A_ROW;

const isLocked = ({ lockedUntil }: AccountRow, now: number) => (lockedUntil ?? 0) > now;

export function refuseIfLocked(scope: Scope, account: AccountRow) {
  if (isLocked(account, scope.now)) throw locked(scope, account);
}

/** Whether the lock that a 423 named still stands. Any other token is told that it does not. */
export async function lockStands(scope: Scope, lockToken: string) {
  const account = await findAccount(scope, lockToken.split('.')[0] ?? '');
  return Boolean(account && isLocked(account, scope.now) && tokenOf(scope, account) === lockToken);
}

const tokenOf = ({ platform }: Scope, { userId, lockedUntil }: AccountRow) =>
  `${userId}.${platform.secrets.sign('lock', userId, String(lockedUntil))}`;

export const wrongCode = (attemptsLeft: number) =>
  new ApiError(401, 'wrong_code', 'That code is not right.', { attemptsLeft });

/** For an account that is not locked now: a lock that has ended leaves five fresh tries. */
export const attemptsLeft = ({ wrongCodes, lockedUntil }: AccountRow) =>
  MAX_WRONG_CODES - (lockedUntil === null ? wrongCodes : 0);

/** Counts toward the lock, and gives the refusal. */
export async function countWrongCode(
  work: Visit<Work>,
  { user, account }: Holder,
): Promise<ApiError> {
  const left = attemptsLeft(account) - 1;
  const lockedUntil = left > 0 ? null : work.now + LOCK_MS;
  const wrongInARow = account.wrongInARow + 1;
  const reachesLimit = wrongInARow === MAX_WRONG_IN_A_ROW;
  const counted = await changeAccount(work, account, {
    wrongCodes: MAX_WRONG_CODES - left,
    lockedUntil,
    wrongInARow,
    locksInARow: account.locksInARow + (lockedUntil === null ? 0 : 1),
    needsNewPassword: reachesLimit ? 1 : account.needsNewPassword,
  });
  if (lockedUntil !== null) await announceLock(work, user, counted.locksInARow);
  if (reachesLimit) await announceRecoveryOnly(work, user);
  return lockedUntil === null ? wrongCode(left) : locked(work, counted);
}

function locked(scope: Scope, account: AccountRow) {
  const until = account.lockedUntil ?? scope.now;
  // A request that waited for the account can be older than the lock that it then finds.
  const waitMs = Math.min(LOCK_MS, until - scope.now);
  const details: LockDetails = {
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
    lockedUntil: toInstant(until),
    lockToken: tokenOf(scope, account),
  };
  const wait = plural(Math.ceil(waitMs / MINUTE), 'minute');
  return new ApiError(423, 'locked', `Too many wrong codes. Try again in ${wait}.`, details);
}

const tellAdmins = (work: Work, user: User, kind: string, title: string) =>
  tellRoles(work, ['admin'], user, {
    kind,
    title,
    body: 'Someone who knows their password may be guessing codes.',
    link: `/security/people/${user.id}`,
  });

async function announceLock(work: Visit<Work>, user: User, locksInARow: number) {
  await logChange(work, user, 'locked');
  await tellOwner(work, user, {
    kind: 'sign_in_locked',
    title: `Your sign-in was locked for ${plural(LOCK_MS / MINUTE, 'minute')}`,
    body: 'Someone entered too many wrong codes. If it was not you, change your password now.',
  });
  if (locksInARow < LOCKS_BEFORE_ADMINS_HEAR) return;
  const title = `${user.name} has been locked out ${locksInARow} times in a row`;
  await tellAdmins(work, user, 'colleague_locked', title);
}

async function announceRecoveryOnly(work: Visit<Work>, user: User) {
  await logChange(work, user, 'recovery_only');
  await tellOwner(work, user, {
    kind: 'recovery_only',
    title: 'Your sign-in now needs a recovery code',
    body: 'Someone kept guessing codes. Choose a new password and use a recovery code, or ask an administrator for a reset.',
  });
  const title = `${user.name} now needs a recovery code or a reset`;
  await tellAdmins(work, user, 'colleague_recovery_only', title);
}
