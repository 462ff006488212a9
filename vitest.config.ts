import { defineConfig } from 'vitest/config';
import { tools } from './scripts/tools.ts';

const api = { include: ['server/test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

const postgres = {
  ...api,
  name: 'postgres',
  globalSetup: 'server/test/support/postgresCluster.ts',
};

/** Dates must not depend on the zone that the server's process runs in. */
const inZone = (TZ) => ({
  test: { ...api, name: TZ, env: { TZ }, include: ['server/test/todos/time/*.test.ts'] },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { ...api, name: 'sqlite' } },
      inZone('Asia/Seoul'),
      inZone('America/Los_Angeles'),
      ...(tools.PostgreSQL ? [{ test: postgres }] : []),
    ],
  },
});
