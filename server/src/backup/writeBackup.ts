import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { getTableName } from 'drizzle-orm';
import pg from 'pg';

import { schemaVersion } from '../db/migrate';
import { inTransaction } from '../db/postgres';
import { sessions, socketIoAttachments } from '../db/schema';
import { syncPath } from '../disk';
import { FORMAT, tableNames } from './format';

// A restore must not bring back a token that has since been revoked.
const LEFT_OUT: string[] = [
  getTableName(sessions),
  getTableName(socketIoAttachments),
];

async function* backupLines(client: pg.PoolClient) {
  await client.query(
    'set transaction isolation level repeatable read read only',
  );
  const header = {
    format: FORMAT,
    schemaVersion: await schemaVersion(client),
    createdAt: new Date(),
  };
  yield `${JSON.stringify(header)}\n`;

  let total = 0;
  for (const table of await tableNames(client)) {
    if (LEFT_OUT.includes(table)) continue;
    yield `${JSON.stringify(table)}\n`;
    // A raw line break in JSON is only ever white space.
    await client.query(`declare backup no scroll cursor for
      select replace(row_to_json(t.*)::text, E'\\n', ' ') as line from ${pg.escapeIdentifier(table)} t`);
    for (;;) {
      const { rows } = await client.query<{ line: string }>(
        'fetch 1000 from backup',
      );
      if (rows.length === 0) break;
      total += rows.length;
      yield Buffer.concat(rows.map(row => Buffer.from(`${row.line}\n`)));
    }
    await client.query('close backup');
  }
  yield `${total}\n`;
}

/** Copies one snapshot. The file appears only once it is whole and on disk. */
export async function writeBackup(pool: pg.Pool, file: string) {
  if (existsSync(file))
    throw new Error(`${file} already exists. Choose another name.`);
  const draft = `${file}.partial`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await inTransaction(pool, client =>
      pipeline(
        backupLines(client),
        createGzip({ level: 1, chunkSize: 1 << 20 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      ),
    );
    await rename(draft, file);
    syncPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}
