import type { Logger } from 'pino';

import type { Config } from './config';
import type { Database } from './db/connect';
import type { Live } from './sync/live';

/** What lives as long as the process. */
export interface Services {
  config: Config;
  database: Database;
  live: Live;
  log: Logger;
}
