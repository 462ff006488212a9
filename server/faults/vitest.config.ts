import { defineConfig } from 'vitest/config';

// Slow, and they need the built server, so they run apart from `npm test`.
export default defineConfig({
  test: {
    include: ['server/faults/*.test.ts'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
