import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs up to three servers; more workers would exceed PostgreSQL's default max_connections.
    maxWorkers: 2,
    // Files share no state but modules, and importing the server again would cost each file two seconds.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'shared', include: ['shared/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['{server,dev}/test/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'browser', include: ['test/**/*.test.ts'], testTimeout: 180_000 },
      },
    ],
  },
});
