import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import {
  defaultRegulatorConfig,
  type RegulatorConfig,
} from './regulator/config';

export interface Config {
  host: string;
  port: number;
  /** Without one, the embedded database lives in memory. */
  dataDir?: string;
  databaseUrl?: string;
  webDir: string;
  migrationsDir: string;
  /** 32 bytes that encrypt regulator keys at rest. */
  secretKey: Buffer;
  regulator: RegulatorConfig;
  demo: boolean;
  logLevel: string;
  sessionHours: number;
  requestsPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed, as Express spells them. */
  trustProxy: string;
  tls?: { cert: Buffer; key: Buffer };
}

// The built server, in dist/server, is as deep as this file.
const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const defaultConfig = (): Config => ({
  host: '127.0.0.1',
  port: 3000,
  webDir: fromRoot('dist/web'),
  migrationsDir: fromRoot('server/migrations'),
  secretKey: randomBytes(32),
  regulator: defaultRegulatorConfig(),
  demo: false,
  logLevel: 'info',
  sessionHours: 24 * 7,
  requestsPerMinute: 12_000,
  trustProxy: 'loopback',
});
