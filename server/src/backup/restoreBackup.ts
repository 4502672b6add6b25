import pg from 'pg';

import { migrate } from '../db/migrate';
import { inTransaction } from '../db/postgres';
import { tableNames } from './format';
import { readBatches, readHeader } from './readBackup';

/**
 * Rows come in no useful order, and triggers guard changes, not copies. Putting
 * a foreign key back checks every row. None of this needs a superuser.
 */
async function withoutGuards(client: pg.PoolClient, load: () => Promise<void>) {
  const { rows: guards } = await client.query<{
    lift: string;
    replace: string;
  }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as replace
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %I disable trigger user', tablename),
      format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = 'public'`);
  for (const { lift } of guards) await client.query(lift);
  await load();
  for (const { replace } of guards) await client.query(replace);
}

async function advanceSequences(client: pg.PoolClient) {
  const { rows } = await client.query<{ statement: string }>(`
    select format('select setval(pg_get_serial_sequence(%L, %L), max(%2$I)) from %1$I', table_name, column_name) as statement
    from information_schema.columns
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval(%')`);
  for (const { statement } of rows) await client.query(statement);
}

/** Versions have risen since the backup by an unknown amount, but never as fast as this clock. */
const outdateDeviceCopies = (client: pg.PoolClient) =>
  client.query('update locations set version = $1, restored_at_version = $1', [
    Date.now() * 10,
  ]);

/** Fills an empty database, all or nothing, and resolves to the backup's time. */
export async function restoreBackup(
  pool: pg.Pool,
  file: string,
  migrationsDir: string,
) {
  const { schemaVersion, createdAt } = await readHeader(file);
  await inTransaction(pool, async client => {
    if ((await tableNames(client)).length > 0) {
      throw new Error(
        'This database is not empty. Restore into a new DATA_DIR or a new PostgreSQL database.',
      );
    }
    // An older backup is loaded into the schema of its day, then migrated.
    await migrate(client, migrationsDir, schemaVersion);
    await withoutGuards(client, async () => {
      for await (const { table, rows } of readBatches(file)) {
        const name = `public.${pg.escapeIdentifier(table)}`;
        await client.query(
          `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, $1)`,
          [`[${rows.join()}]`],
        );
      }
    });
    await advanceSequences(client);
    await migrate(client, migrationsDir);
    await outdateDeviceCopies(client);
    await client.query('analyze');
  });
  return createdAt;
}
