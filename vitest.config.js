import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,dev/server,test}/**/*.test.ts'],
    // Differs from the test companies' time zone, so that code which uses the process's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
