import { test as base } from 'vitest';

import { regulatorFixture } from './testRegulator';
import { startTestServer } from './testServer';
import { createTestStore } from './testStore';

/** One server for each file, and a fresh store for each test. */
export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  store: async ({ server }, use) => use(await createTestStore(server)),
  regulator: regulatorFixture,
});
