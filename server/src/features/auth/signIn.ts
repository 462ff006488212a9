import type { Credentials, SignInAnswer } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { ApiError } from '../../platform/errors';
import { transact } from '../../platform/work';
import type { Scope, Work } from '../../platform/work';
import { findUserByEmail } from '../people';
import { findWorkspaceByCode, getWorkspace } from '../workspace';
import { openChallenge } from './challenges';
import { factorsOf } from './factors';
import { attemptsLeft, holdUnlockedAccount } from './lockout';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';

export async function signIn(scope: Scope, { workspaceCode, email, password }: Credentials) {
  const workspace = await findWorkspaceByCode(scope, workspaceCode);
  const user = await findUserByEmail(scope, workspace?.id ?? '', email);
  const account = await scope.db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('userId', '=', user?.id ?? '')
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)) || !user) {
    throw new ApiError(
      401,
      'wrong_credentials',
      'The workspace code, e-mail or password is wrong.',
    );
  }
  return transact(scope.platform, (work) => admit(work, user));
}

/** Gives a new user their password, and signs them in as that password would. */
export async function openAccount(work: Work, user: User, passwordHash: string) {
  await work.db
    .insertInto('accounts')
    .values({ userId: user.id, passwordHash, wrongCodes: 0 })
    .execute();
  return admit(work, user);
}

/** What a right password earns: a session, or a challenge where a second factor is due. */
async function admit(work: Work, user: User): Promise<SignInAnswer> {
  const account = await holdUnlockedAccount(work, user.id);
  const methods = (await factorsOf(work, user.id)).map(({ method }) => method);
  const enrollmentRequired = methods.length === 0;
  if (enrollmentRequired && !(await getWorkspace(work, user.workspaceId)).mfaRequired) {
    return startSession(work, user, { passedSecondFactor: false });
  }
  const purpose = enrollmentRequired ? 'enroll' : 'sign_in';
  return {
    mfaRequired: true,
    challengeId: await openChallenge(work, { userId: user.id, purpose, sessionId: null }),
    methods,
    preferred: methods.find((method) => method === user.mfaMethod) ?? methods[0] ?? null,
    attemptsLeft: attemptsLeft(account.wrongCodes),
    enrollmentRequired,
  };
}
