import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { tools } from './scripts/tools';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test spends much of its time waiting, so two pay even on two cores.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: tools.Chromium,
      args: [
        '--disable-quic',
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
