import { defineConfig } from 'vitest/config';

// These tests run the built command, kill processes and start PostgreSQL.
export default defineConfig({
  test: {
    include: ['server/test/*.slow.test.ts'],
    fileParallelism: false,
    expect: { poll: { timeout: 60_000 } },
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
