import { existsSync } from 'node:fs';

import { embeddedFolder } from '../db/connect';
import { DatabaseInUseError } from '../db/embedded';
import { openServices } from '../services';
import type { CliConfig } from './settings';
import { sendTask } from './taskPort';
import { performTask, type Task } from './tasks';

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
    const { services, close } = await openServices(config);
    return await performTask(services, task).finally(close);
  } catch (error) {
    if (error instanceof DatabaseInUseError)
      return sendTask(dataDir, task, error);
    throw error;
  }
}
