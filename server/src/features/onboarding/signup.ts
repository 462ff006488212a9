import type { NewWorkspace } from '@groupware/core/onboarding';
import type { Scope } from '../../platform/work';
import { commit, hashNewPassword, openFoundersAccount } from '../auth';
import type { Visit } from '../auth';
import { createUser } from '../people';
import { createWorkspace, isSignupOpen, signupClosed } from '../workspace';
import { requireSetupCode } from './setupCode';

/** Creates a workspace with its first admin, and signs that admin in. */
export async function signUp(scope: Visit<Scope>, details: NewWorkspace) {
  const { companyName, name, email, timeZone = 'UTC', country = null, currency = null } = details;
  if (!(await isSignupOpen(scope))) throw signupClosed();
  await requireSetupCode(scope, details.setupCode);
  const passwordHash = await hashNewPassword(details.password, details);
  return commit(scope, async (work) => {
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
    return openFoundersAccount(work, admin, passwordHash);
  });
}
