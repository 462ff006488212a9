import type { Feature } from '../../platform/feature';
import { inviteMail } from './inviteMail';
import { listeners } from './listeners';
import { routes } from './routes';
import { migrations } from './tables';

export const onboarding: Feature = {
  migrations,
  routes,
  listeners,
  jobs: [inviteMail.job],
  storedSecret: async (db) =>
    (await db.selectFrom('invites').select('sealedToken').limit(1).executeTakeFirst())?.sealedToken,
};

export { pendingSetupCode } from './setupCode';
export { describeInvitees, inviteRevoked, issueInvites, lockAsAdmin } from './invites';
export { openInvites } from './listing';
