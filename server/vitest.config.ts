import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens up to about 15 of PostgreSQL's 100 default connections.
    maxWorkers: 2,
    isolate: false,
    expect: { poll: { timeout: 20_000, interval: 10 } },
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['tests/**/*.test.ts'], exclude: ['tests/interop/**'] },
      },
      { extends: true, test: { name: 'interop', include: ['tests/interop/**/*.test.ts'] } },
    ],
    setupFiles: ['tests/support/setup.ts'],
  },
});
