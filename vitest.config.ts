import { defineConfig } from 'vitest/config';
import { tools } from './scripts/tools.ts';

const api = { include: ['server/test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

const postgres = {
  ...api,
  name: 'postgres',
  globalSetup: 'server/test/support/postgresCluster.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { ...api, name: 'sqlite' } },
      ...(tools.PostgreSQL ? [{ test: postgres }] : []),
    ],
  },
});
