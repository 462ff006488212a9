import { toInstant } from '@groupware/core/time';
import manifest from '../../../../package.json' with { type: 'json' };
import { isDiskFull } from '../disk';
import { diskFull } from '../errors';
import { openApiDocument } from './openApi';
import { publicRoute } from './route';
import type { Route } from './route';

/** Adds the routes in which the server speaks of itself. */
export function withServerRoutes(featureRoutes: Route[], replySchemasFile?: string) {
  const routes: Route[] = [
    ...featureRoutes,
    publicRoute('GET /health', async ({ db, platform }) => {
      await db.selectFrom('jobs').select('key').limit(1).execute();
      if (await isDiskFull(platform.settings.dataDir)) throw diskFull();
      return { status: 'ok' } as const;
    }),
    publicRoute('GET /about', ({ now }) => ({ version: manifest.version, time: toInstant(now) })),
    publicRoute('GET /openapi.json', () =>
      openApiDocument(routes, manifest.version, replySchemasFile),
    ),
  ];
  return routes;
}
