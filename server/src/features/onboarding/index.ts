import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';

export const onboarding: Feature = {
  migrations,
  routes,
  storedSecret: async (db) =>
    (await db.selectFrom('invites').select('sealedToken').limit(1).executeTakeFirst())?.sealedToken,
};
