import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import {
  describeIssue,
  normalizeAddress,
  withoutBlanks,
} from '@dispensary/domain';

import { type Config, defaultConfig } from '../config';
import { defaultRegulatorConfig } from '../regulator/config';
import { SECRET_KEY_PATTERN, storedSecretKey } from './secretKey';

const defaults = defaultConfig();

function wholeNumber(min: number, max: number) {
  const problem = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(problem)
    .int(problem)
    .min(min, problem)
    .max(max, problem);
}

const settingsSchema = z.object({
  HOST: z.string().default(defaults.host).describe('address to listen on'),
  PORT: wholeNumber(0, 65_535)
    .default(defaults.port)
    .describe('port to listen on'),
  DATA_DIR: z
    .string()
    .default('data')
    .describe('folder for the database, key and backups'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
    .optional()
    .describe('PostgreSQL to use in place of the embedded database'),
  SECRET_KEY: z
    .string()
    .regex(SECRET_KEY_PATTERN, 'must be 64 hexadecimal digits')
    .optional()
    .describe('encrypts regulator keys (default: DATA_DIR/secret.key)'),
  TLS_CERT: z
    .string()
    .optional()
    .describe('PEM certificate file, to serve HTTPS'),
  TLS_KEY: z.string().optional().describe('PEM file with its private key'),
  TRUST_PROXY: z
    .string()
    .default(defaults.trustProxy)
    .describe('addresses of your proxies'),
  REQUESTS_PER_MINUTE: wholeNumber(100, 100_000_000)
    .default(defaults.requestsPerMinute)
    .describe('limit for each device'),
  METRC_ADDRESSES: z
    .string()
    .optional()
    .describe('regulator addresses to allow besides Metrc’s own'),
  METRC_SETTLE_SECONDS: wholeNumber(1, 86_400)
    .optional()
    .describe('wait for a push whose answer was lost (default: 300)'),
  METRC_TIMEOUT_SECONDS: wholeNumber(1, 600)
    .optional()
    .describe('limit for one call to the regulator (default: 30)'),
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'must be info, warn, error or silent',
    )
    .optional()
    .describe('info, warn, error or silent'),
});

export const settingsHelp = Object.entries(settingsSchema.shape)
  .map(([name, schema]) => {
    const fallback = schema.parse(undefined);
    return `  ${name.padEnd(23)}${schema.description}${fallback ? ` (default: ${fallback})` : ''}`;
  })
  .join('\n');

function readTls(cert: string | undefined, key: string | undefined) {
  if (cert && key) return { cert: readFileSync(cert), key: readFileSync(key) };
  if (cert || key)
    throw new Error('Set both TLS_CERT and TLS_KEY, or neither.');
  return undefined;
}

const toMs = (seconds?: number) => seconds && seconds * 1000;

export function readConfig({ demo = false, logLevel = 'warn' } = {}) {
  const { data: settings, error } = settingsSchema.safeParse(
    withoutBlanks(process.env),
  );
  if (error) throw new Error(error.issues.map(describeIssue).join('\n'));

  const regulator = defaultRegulatorConfig(demo);
  const dataDir = resolve(settings.DATA_DIR, demo ? 'demo' : '');
  return {
    ...defaults,
    demo,
    dataDir,
    host: settings.HOST,
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    tls: readTls(settings.TLS_CERT, settings.TLS_KEY),
    secretKey: Buffer.from(
      settings.SECRET_KEY ?? storedSecretKey(dataDir),
      'hex',
    ),
    regulator: {
      extraAddresses:
        settings.METRC_ADDRESSES?.split(',').map(normalizeAddress) ?? [],
      settleMs: toMs(settings.METRC_SETTLE_SECONDS) ?? regulator.settleMs,
      timeoutMs: toMs(settings.METRC_TIMEOUT_SECONDS) ?? regulator.timeoutMs,
    },
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    logLevel: settings.LOG_LEVEL ?? logLevel,
  } satisfies Config;
}

export type CliConfig = ReturnType<typeof readConfig>;
