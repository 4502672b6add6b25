import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { openEmbeddedDatabase } from './embedded';
import { migrate } from './migrate';
import { inTransaction, postgresPool } from './postgres';

export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export interface Database {
  pool: pg.Pool;
  /** Sees every organization. Never use it inside a transaction: the embedded pool has one connection. */
  db: Db;
  /** The role that requests take, where the connection's own would pass row-level security. */
  requestRole: string | undefined;
  close(): Promise<void>;
}

export const CASING = 'snake_case';

export const drizzleOn = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: CASING });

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

export const embeddedFolder = (dataDir: string) => join(dataDir, 'database');

/** The database as it is, without migrating it. */
export async function openPool({ databaseUrl, dataDir }: Config, log: Logger) {
  const onError = (err: Error) =>
    log.warn({ err }, 'The database failed between requests');
  if (!databaseUrl)
    return openEmbeddedDatabase(dataDir && embeddedFolder(dataDir), onError);
  const pool = postgresPool(databaseUrl, onError);
  return { pool, close: () => pool.end() };
}

export type BeforeMigrating = (client: pg.PoolClient) => Promise<void>;

export async function openDatabase(
  config: Config,
  log: Logger,
  beforeMigrating?: BeforeMigrating,
): Promise<Database> {
  const { pool, close } = await openPool(config, log);
  try {
    await inTransaction(pool, async client => {
      await beforeMigrating?.(client);
      await migrate(client, config.migrationsDir);
    });
    return {
      pool,
      db: drizzleOn(pool),
      close,
      requestRole: await prepareRequestRole(pool),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
