import type { Logger } from 'pino';

import type { Config } from './config';
import {
  type BeforeMigrating,
  type Database,
  openDatabase,
} from './db/connect';
import { createLog } from './log';
import { createPushWorker, type PushWorker } from './regulator/worker';
import { createLive, type Live } from './sync/live';
import { shareEvents } from './sync/shareEvents';

/** What lives as long as the process. */
export interface Services {
  config: Config;
  database: Database;
  live: Live;
  log: Logger;
  pushWorker: PushWorker;
}

export async function openServices(
  config: Config,
  beforeMigrating?: BeforeMigrating,
) {
  const log = createLog(config.logLevel);
  const database = await openDatabase(config, log, beforeMigrating);
  const live = createLive({ isShared: Boolean(config.databaseUrl) });
  const sharing = config.databaseUrl
    ? await shareEvents(live, config.databaseUrl, log)
    : undefined;
  const services: Services = {
    config,
    database,
    live,
    log,
    pushWorker: createPushWorker(),
  };

  return {
    services,
    async close() {
      await services.pushWorker.stop();
      // A command's socket.io was never attached to a server, and cannot be closed whole.
      await (live.io.engine ? live.io : live.io.of('/').adapter).close();
      await sharing?.close();
      await database.close();
    },
  };
}
