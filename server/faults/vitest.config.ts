import { defineConfig } from 'vitest/config';

// These need the built server. `npm test` runs the crash tests; the others take many minutes.
export default defineConfig({
  test: {
    include: ['server/faults/*.test.ts'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
