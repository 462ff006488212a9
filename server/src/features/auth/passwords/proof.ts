import type { User } from '@groupware/core/people';
import { ApiError } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { findAccount, accountForUpdate } from '../accounts';
import { logAttempt } from '../messages/securityLog';
import type { AccountRow } from '../tables';
import { commit } from '../visit';
import type { Visit } from '../visit';
import { passwordMatches } from './hashing';
import { allowanceOf, countRightPassword, countWrongPassword, requireAllowance } from './throttle';

interface Claim {
  /** Both are absent when there is no such account, which takes the same work to refuse. */
  user: User | undefined;
  account: AccountRow | undefined;
  password: string;
  allowance: string;
  refusal: () => ApiError;
}

export interface Holder {
  user: User;
  account: AccountRow;
  /** Signing in from a device that has not done so with this password before. */
  onNewDevice?: boolean;
}

/**
 * The one check of a password. It hashes outside any transaction, and gives the function that
 * settles a right one inside a transaction and holds the account.
 */
export async function provePassword(scope: Visit<Scope>, claim: Claim) {
  const { user, account, password, allowance, refusal } = claim;
  await requireAllowance(scope, allowance);
  if (!(await passwordMatches(account?.passwordHash, password)) || !user) {
    await commit(scope, async (work) => {
      await countWrongPassword(work, allowance);
      if (user) await logAttempt(work, user, 'wrong_password');
    });
    throw refusal();
  }
  return async (work: Work): Promise<Holder> => {
    const held = await accountForUpdate(work, user.id);
    await countRightPassword(work, allowance);
    // It may have been reset while it was being hashed.
    if (held.passwordHash !== account?.passwordHash) throw refusal();
    return { user, account: held };
  };
}

/** For a form that asks for the password alone, of a user whom a session or a link has named. */
export async function provePasswordOf(
  scope: Visit<Scope>,
  user: User,
  { field, password, holder }: { field: string; password: string; holder: string },
) {
  const message = 'That password is not right.';
  return provePassword(scope, {
    user,
    account: await findAccount(scope, user.id),
    password,
    allowance: allowanceOf(scope, holder),
    refusal: () =>
      new ApiError(401, 'wrong_credentials', message, { fields: { [field]: message } }),
  });
}

export function proveOwnPassword(scope: Visit<Acting<Scope>>, field: string, password: string) {
  const { sessionId, authenticatedAt: _, ...user } = scope.actor;
  return provePasswordOf(scope, user, { field, password, holder: sessionId });
}
