import type { Feature } from '../../platform/feature';
import { sweepDue } from '../../platform/jobs/sweep';
import { enforcePolicy } from './policy';
import { routes } from './routes';
import { endSessions, IDLE_MS, LIFETIME_MS } from './sessions';
import { migrations } from './tables';

const deleteExpired = sweepDue.on(async (work) => {
  await endSessions(work, (session) =>
    session('lastSeenAt', '<=', work.now - IDLE_MS).or('createdAt', '<=', work.now - LIFETIME_MS),
  );
  for (const table of ['challenges', 'socketTickets'] as const) {
    await work.db.deleteFrom(table).where('expiresAt', '<=', work.now).execute();
  }
});

export const auth: Feature = {
  migrations,
  routes,
  listeners: [enforcePolicy, deleteExpired],
  storedSecret: async (db) =>
    (await db.selectFrom('factors').select('secret').limit(1).executeTakeFirst())?.secret,
};

export { hashNewPassword } from './passwords';
export { authenticator } from './sessions';
export { openAccount } from './signIn';
