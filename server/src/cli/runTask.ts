import { existsSync } from 'node:fs';

import type pg from 'pg';

import { tableNames } from '../backup/format';
import { embeddedFolder } from '../db/connect';
import { DatabaseInUseError } from '../db/embedded';
import { openServices } from '../services';
import type { CliConfig } from './settings';
import { sendTask } from './taskPort';
import { performTask, type Task } from './tasks';

/** Migrating an empty database would make it look sound, and stand in the way of a restore. */
async function refuseEmpty(client: pg.PoolClient) {
  if ((await tableNames(client)).length === 0)
    throw new Error(
      'This database is empty. Restore a backup into it, or start the server to begin afresh.',
    );
}

/** Works on the database directly, or through the server that holds it. */
export async function runTask(config: CliConfig, task: Task) {
  const { databaseUrl, dataDir } = config;
  // A mistyped folder must not pass for a sound, empty database.
  if (!databaseUrl && !existsSync(embeddedFolder(dataDir))) {
    throw new Error(
      `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server, or add --demo.`,
    );
  }
  try {
    const { services, close } = await openServices(config, refuseEmpty);
    return await performTask(services, task).finally(close);
  } catch (error) {
    if (error instanceof DatabaseInUseError)
      return sendTask(dataDir, task, error);
    throw error;
  }
}
