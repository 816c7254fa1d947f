import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    // Far from Berlin, so that nothing passes by leaning on the process's zone.
    env: { TZ: 'Pacific/Auckland' },
    // Each worker holds several connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Some tests start several processes, on two cores too.
    testTimeout: 90_000,
    hookTimeout: 60_000,
  },
});
