import { HOUR } from '@groupware/core/time';
import { sweepDue } from '../../platform/jobs/sweep';
import { SEND_WINDOW_MS } from './factors/sendLimits';
import { FORGET_AFTER_MS } from './passwords/throttle';
import { endSessions, isLive, liveAt } from './sessions/sessions';

export const deleteExpired = sweepDue.on(async (work) => {
  const { db, now } = work;
  await endSessions(work, 'expired', (session) => session.not(isLive(liveAt(now))));
  for (const table of [
    'socketTickets',
    'endedSessions',
    'accountLinks',
    'securityEvents',
  ] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // Later than its expiry, since a sent code or a lock can still need it.
  await db
    .deleteFrom('challenges')
    .where('expiresAt', '<=', now - HOUR)
    .execute();
  await db
    .deleteFrom('sentCodes')
    .where('sentAt', '<=', now - SEND_WINDOW_MS)
    .execute();
  await db
    .deleteFrom('wrongPasswords')
    .where('lastAt', '<=', now - FORGET_AFTER_MS)
    .execute();
});
