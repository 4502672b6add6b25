import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import dayjs from 'dayjs';

import { organizations } from '../db/schema';
import type { Services } from '../services';
import { writeBackup } from './writeBackup';

const KEPT = 14;
const CHECK_INTERVAL_MS = 3_600_000;

export async function backUpToday({ database, log }: Services, folder: string) {
  const file = join(folder, `daily-${dayjs().format('YYYY-MM-DD')}.jsonl.gz`);
  // An empty database, as after a lost disk, must not push good backups out.
  if (existsSync(file) || (await database.db.$count(organizations)) === 0)
    return;
  await writeBackup(database.pool, file);
  log.info({ file }, 'Wrote the daily backup');

  const daily = (await readdir(folder)).filter(name =>
    /^daily-[\d-]{10}\.jsonl\.gz(\.partial)?$/.test(name),
  );
  const kept = daily
    .filter(name => name.endsWith('.gz'))
    .toSorted()
    .slice(-KEPT);
  for (const name of daily)
    if (!kept.includes(name)) await rm(join(folder, name));
}

/** Returns the function that stops them. */
export function scheduleDailyBackups(services: Services, folder: string) {
  const attempt = () =>
    backUpToday(services, folder).catch(err =>
      services.log.error({ err }, 'The daily backup failed'),
    );
  let latest = attempt();
  const timer = setInterval(() => (latest = attempt()), CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
