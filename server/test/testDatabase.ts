import { randomUUID } from 'node:crypto';

import pg from 'pg';

async function run(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * A database of its own on the PostgreSQL at TEST_DATABASE_URL; nothing when
 * that is unset. As on a managed service, its owner is no superuser.
 */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
) {
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create role ${name} login password '${name}'`);
  await run(serverUrl, `create database ${name} owner ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {
      pathname: name,
      username: name,
      password: name,
    }).href,
    async drop() {
      await run(serverUrl, `drop database ${name} with (force)`);
      await run(serverUrl, `drop role ${name}`);
    },
  };
}
