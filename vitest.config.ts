import { defineConfig } from 'vitest/config';
import { tools } from './scripts/tools.ts';

const shared = {
  // Loading the server takes longer than most files' tests, so a worker's files share its modules.
  isolate: false,
  restoreMocks: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

const api = { ...shared, include: ['server/test/**/*.test.ts'] };

const postgres = {
  ...api,
  name: 'postgres',
  globalSetup: 'server/test/support/postgresCluster.ts',
};

/** Dates must not depend on the zone that the server's process runs in. */
const inZone = (TZ) => ({
  test: {
    ...api,
    isolate: true,
    name: TZ,
    env: { TZ },
    include: ['server/test/todos/time/*.test.ts'],
  },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    globalSetup: 'scripts/replySchemas.ts',
    projects: [
      { test: { ...shared, name: 'core', include: ['core/test/**/*.test.ts'] } },
      { test: { ...shared, name: 'native', include: ['app/plugins/test/*.test.ts'] } },
      { test: { ...api, name: 'sqlite' } },
      inZone('Asia/Seoul'),
      inZone('America/Los_Angeles'),
      ...(tools.PostgreSQL ? [{ test: postgres }] : []),
    ],
  },
});
