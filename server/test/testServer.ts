import { defaultConfig } from '../src/config';
import { startServer } from '../src/server';
import { createTestDatabase } from './testDatabase';

/** The real server on a free port, with an empty database. */
export async function startTestServer(config = {}, extraRoutes = []) {
  const database = await createTestDatabase();
  const server = await startServer(
    {
      ...defaultConfig(),
      port: 0,
      logLevel: 'error',
      databaseUrl: database?.url,
      ...config,
    },
    extraRoutes,
  );
  return {
    ...server,
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}
