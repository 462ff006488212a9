import type { AccountName } from '@groupware/core/auth';
import type { NewWorkspace } from '@groupware/core/onboarding';
import { ApiError } from '../../platform/errors';
import { claimKey, storeAnswer } from '../../platform/http/idempotency';
import type { Scope, Work } from '../../platform/work';
import { commit, hashNewPassword, openFoundersAccount } from '../auth';
import type { Visit } from '../auth';
import { createUser } from '../people';
import { createWorkspace, isSignupOpen, signupClosed } from '../workspace';
import { requireSetupCode } from './setupCode';

/** Tells a retry where to sign in. It gets no session, since a key is no proof of who is there. */
async function refuseRepeat(work: Work, key: string | undefined) {
  const account = key && ((await claimKey(work, key)) as AccountName | undefined);
  if (account)
    throw new ApiError(
      409,
      'account_exists',
      'This workspace has been created. Sign in to it.',
      account,
    );
}

/** Creates a workspace with its first admin, and signs that admin in. */
export async function signUp(scope: Visit<Scope>, details: NewWorkspace, idempotencyKey?: string) {
  const { companyName, name, email, timeZone = 'UTC', country = null, currency = null } = details;
  const key =
    idempotencyKey &&
    scope.platform.secrets.sign('signup', idempotencyKey, details.password.normalize('NFC'));
  if (!(await isSignupOpen(scope))) {
    await commit(scope, async (work) => {
      await refuseRepeat(work, key);
      throw signupClosed();
    });
  }
  await requireSetupCode(scope, details.setupCode);
  const passwordHash = await hashNewPassword(details.password, details);
  return commit(scope, async (work) => {
    await refuseRepeat(work, key);
    const workspace = await createWorkspace(work, {
      name: companyName,
      timeZone,
      country,
      currency,
    });
    const admin = await createUser(work, {
      workspaceId: workspace.id,
      name,
      email,
      role: 'admin',
      departmentId: null,
      timeZone,
    });
    if (key) await storeAnswer(work, key, { workspaceCode: workspace.code, email: admin.email });
    return openFoundersAccount(work, admin, passwordHash);
  });
}
