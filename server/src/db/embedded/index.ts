import { resolve } from 'node:path';

import pg from 'pg';

import { surviveErrors } from '../postgres';
import { lockDirectory } from './lock';
import { EngineSocket } from './socket';
import { engineThread } from './thread';
import { maintain } from './upkeep';

export { DatabaseInUseError } from './lock';

const UPKEEP_INTERVAL_MS = 20_000;

/**
 * PostgreSQL inside this process, behind an ordinary pool of one connection.
 * Without a directory it lives in memory.
 */
export async function openEmbeddedDatabase(
  directory: string | undefined,
  onBackgroundError: (error: Error) => void = () => {},
) {
  const unlock = directory ? lockDirectory(directory) : undefined;
  const engine = engineThread(directory && resolve(directory, 'cluster'));
  try {
    await engine.start();
  } catch (error) {
    unlock?.();
    throw error;
  }

  const pool = new pg.Pool({
    stream: () => new EngineSocket(engine),
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    max: 1,
    pipeline: true,
    idleTimeoutMillis: 0,
    // Asking the pool from inside a transaction fails instead of hanging.
    connectionTimeoutMillis: 30_000,
  });
  surviveErrors(pool, onBackgroundError);

  const upkeep = setInterval(
    () => maintain(pool).catch(onBackgroundError),
    UPKEEP_INTERVAL_MS,
  ).unref();

  return {
    pool,
    async close() {
      clearInterval(upkeep);
      await pool.end();
      await engine.stop();
      unlock?.();
    },
  };
}
