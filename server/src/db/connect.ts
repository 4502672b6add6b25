import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Config } from '../config';
import { openEmbeddedDatabase } from './embedded';

export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  /** Sees every organization. Never use it inside a transaction: the embedded pool has one connection. */
  db: Db;
  /** The role that requests take, where the connection's own would pass row-level security. */
  requestRole: string | undefined;
  close(): Promise<void>;
}

export const drizzleOn = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' });

const REQUEST_ROLE = 'dispensary_request';

async function prepareRequestRole(pool: pg.Pool) {
  const { rowCount } = await pool.query(
    'select from pg_roles where rolname = current_user and rolsuper',
  );
  if (!rowCount) return undefined;
  await pool.query(`do $$ begin
    create role ${REQUEST_ROLE} nologin in role pg_read_all_data, pg_write_all_data;
    exception when duplicate_object or unique_violation then null;
  end $$`);
  return REQUEST_ROLE;
}

function openPool({ databaseUrl, dataDir }: Config) {
  if (!databaseUrl)
    return openEmbeddedDatabase(dataDir && join(dataDir, 'database'));
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 30_000,
  });
  return { pool, close: () => pool.end() };
}

export async function openDatabase(config: Config): Promise<Database> {
  const { pool, close } = await openPool(config);
  const db = drizzleOn(pool);
  await migrate(db, { migrationsFolder: config.migrationsDir });
  return { pool, db, close, requestRole: await prepareRequestRole(pool) };
}
