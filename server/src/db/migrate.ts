import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

/** How many migrations the database has had. */
export async function schemaVersion(client: pg.PoolClient) {
  const { rows } = await client.query(
    'select from drizzle.__drizzle_migrations',
  );
  return rows.length;
}

/**
 * Brings the schema up to `version`, by default the latest. Unlike Drizzle's
 * own migrator it runs in the caller's transaction, and under a lock, so that
 * processes which start together take turns.
 */
export async function migrate(
  client: pg.PoolClient,
  migrationsFolder: string,
  version?: number,
) {
  const migrations = readMigrationFiles({ migrationsFolder });
  await client.query(`
    select pg_advisory_xact_lock(hashtext('dispensary-inventory migrations'));
    create schema if not exists drizzle;
    create table if not exists drizzle.__drizzle_migrations
      (id serial primary key, hash text not null, created_at bigint)`);

  const applied = await schemaVersion(client);
  if (Math.max(applied, version ?? 0) > migrations.length) {
    throw new Error(
      'A newer release wrote this data. Upgrade Dispensary Inventory to open it.',
    );
  }
  for (const { sql, hash, folderMillis } of migrations.slice(
    applied,
    version,
  )) {
    for (const statement of sql) await client.query(statement);
    await client.query(
      'insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)',
      [hash, folderMillis],
    );
  }
}
