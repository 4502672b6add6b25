import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { expect, onTestFinished } from 'vitest';

import { test } from '../../test/apiTest';
import { scratchFolder } from '../../test/realServer';
import { createTestDatabase } from '../../test/testDatabase';
import { defaultConfig } from '../config';
import { openPool } from '../db/connect';
import { createLog } from '../log';
import { backUpToday } from './dailyBackups';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const { migrationsDir } = defaultConfig();

async function emptyDatabase() {
  const database = await createTestDatabase();
  const { pool, close } = await openPool(
    { databaseUrl: database?.url },
    createLog('silent'),
  );
  onTestFinished(() => close().then(database?.drop));
  return pool;
}

async function backupOf(pool) {
  const file = join(scratchFolder(), 'backup.jsonl.gz');
  await writeBackup(pool, file);
  return file;
}

const linesOf = file => gunzipSync(readFileSync(file)).toString().split('\n');

test('a damaged backup changes nothing, and a whole one restores every row', async ({
  server,
  store,
}) => {
  await store.addPackage({
    name: 'Line\nbreak\u2028"and" \\ 🌿',
    unitOfMeasure: 'gram',
    quantity: 99_999_999.99,
  });
  await store.addPackages(Array(5000).fill({}));
  const file = await backupOf(server.services.database.pool);
  const pool = await emptyDatabase();

  const damaged = join(scratchFolder(), 'damaged.gz');
  for (const bytes of [
    readFileSync(file).subarray(0, -500),
    gzipSync(linesOf(file).slice(0, 50).join('\n')),
  ]) {
    writeFileSync(damaged, bytes);
    await expect(restoreBackup(pool, damaged, migrationsDir)).rejects.toThrow(
      'Nothing was restored',
    );
  }

  await restoreBackup(pool, file, migrationsDir);
  const rowsOf = backup =>
    linesOf(backup)
      .slice(1)
      .map(line => line.replace(/"version":\d+,"restored_at_version":\d+/, ''))
      .toSorted();
  expect(rowsOf(await backupOf(pool))).toEqual(rowsOf(file));
  await expect(pool.query('delete from ledger_entries')).rejects.toThrow(
    'never edited',
  );
  await expect(pool.query('delete from rooms')).rejects.toThrow('foreign key');
  await expect(restoreBackup(pool, file, migrationsDir)).rejects.toThrow(
    'not empty',
  );
  await expect(writeBackup(pool, file)).rejects.toThrow('already exists');
});

test('a backup opens in a later release, but not in an earlier one', async ({
  server,
  store,
}) => {
  const later = scratchFolder();
  cpSync(migrationsDir, later, { recursive: true });
  const journal = JSON.parse(
    readFileSync(join(later, 'meta/_journal.json'), 'utf8'),
  );
  journal.entries.push({ tag: 'rename', when: Date.now() });
  writeFileSync(join(later, 'meta/_journal.json'), JSON.stringify(journal));
  writeFileSync(
    join(later, 'rename.sql'),
    'alter table rooms rename name to title',
  );

  const pool = await emptyDatabase();
  await restoreBackup(
    pool,
    await backupOf(server.services.database.pool),
    later,
  );
  const { rows } = await pool.query('select title from rooms where id = $1', [
    store.vault.id,
  ]);
  expect(rows).toEqual([{ title: 'Vault' }]);

  await expect(
    restoreBackup(await emptyDatabase(), await backupOf(pool), migrationsDir),
  ).rejects.toThrow('A newer release');
});

test('daily backups keep the last 14 and leave other files alone', async ({
  server,
  store: _,
}) => {
  const folder = scratchFolder();
  const older = Array.from(
    { length: 15 },
    (_, day) => `daily-2020-01-${day + 10}.jsonl.gz`,
  );
  for (const name of [
    ...older,
    'daily-2020-02-01.jsonl.gz.partial',
    'mine.jsonl.gz',
  ]) {
    writeFileSync(join(folder, name), '');
  }
  await backUpToday(server.services, folder);
  await backUpToday(server.services, folder);
  expect(readdirSync(folder).toSorted()).toEqual([
    ...older.slice(2),
    expect.stringContaining(`daily-${new Date().getFullYear()}`),
    'mine.jsonl.gz',
  ]);
});
