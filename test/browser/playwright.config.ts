import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from '../support/chromium';

// The server runs in this process. Neither it nor the browser is on Saarland's clock.
process.env.TZ = 'Asia/Tokyo';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 15_000,
    // It would fetch the whole app in every browser. Its own journeys allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
  },
});
