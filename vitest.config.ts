import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: [
      '{domain,server}/src/**/*.test.ts',
      'src/{lib,store,theme}/**/*.test.ts',
      'test/{api,faults}/*.test.ts',
    ],
    // Differs from UTC and from the test sites, so that no result depends on the machine's zone.
    env: { TZ: 'America/New_York' },
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 20 } },
  },
});
