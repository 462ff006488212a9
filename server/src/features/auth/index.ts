import type { Db } from '../../platform/database';
import type { Feature } from '../../platform/feature';
import { enforcePolicy, policyStart } from './admin/policy';
import { adminRoutes } from './admin/routes';
import { staffListeners } from './admin/staffChanges';
import { factorRoutes } from './factors/routes';
import { linkMail } from './links/linkMail';
import { linkRoutes } from './links/routes';
import { warningMail } from './messages/notifications';
import { migrations } from './migrations';
import { passwordRoutes } from './passwords/routes';
import { sessionRoutes } from './sessions/routes';
import { signInRoutes } from './signIn/routes';
import { deleteExpired } from './sweep';

async function storedSecret(db: Db) {
  const pending = db
    .selectFrom('challenges')
    .select('pendingSecret as secret')
    .where('pendingSecret', 'is not', null)
    .$narrowType<{ secret: string }>();
  const secrets = db.selectFrom('factors').select('secret').unionAll(pending);
  return (await secrets.limit(1).executeTakeFirst())?.secret;
}

export const auth: Feature = {
  migrations,
  routes: [
    ...signInRoutes,
    ...factorRoutes,
    ...passwordRoutes,
    ...linkRoutes,
    ...sessionRoutes,
    ...adminRoutes,
  ],
  listeners: [enforcePolicy, ...staffListeners, deleteExpired],
  jobs: [policyStart, warningMail.job, linkMail.job],
  storedSecret,
};

export { ownAccountForUpdate } from './accounts';
export { factorRequired } from './admin/policy';
export { recoverAdmin } from './admin/resets';
export { adminRemoved } from './admin/staffChanges';
export { addressClaimed } from './links/emailChange';
export { hasSender } from './messages/delivery';
export { defineMailQueue } from './messages/mailQueue';
export { tellRoles } from './messages/notifications';
export { logChanges, logRecordChange } from './messages/securityLog';
export { hashNewPassword } from './passwords/hashing';
export { signedOutEverywhere } from './revocation';
export { authenticator } from './sessions/authenticator';
export { openAccount, openFoundersAccount } from './signIn/admission';
export { commit, visit } from './visit';
export type { Visit } from './visit';
export { toE164 } from './factors/destinations';
