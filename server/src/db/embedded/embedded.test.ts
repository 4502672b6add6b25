import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { DatabaseInUseError, openEmbeddedDatabase } from '.';
import { maintain } from './upkeep';

const folder = mkdtempSync(join(tmpdir(), 'dispensary-embedded-'));
let database;
const rows = async (text, values?) =>
  (await database.pool.query(text, values)).rows;

beforeAll(async () => {
  // What a crash during the very first start leaves behind.
  mkdirSync(join(folder, 'cluster.new'));
  writeFileSync(join(folder, 'cluster.new/PG_VERSION'), '19');

  database = await openEmbeddedDatabase(folder);
  await rows('CREATE TABLE notes (body text)');
});

afterAll(async () => {
  await database.close();
  rmSync(folder, { recursive: true });
});

test('a folder is refused while in use, and reopens with its data', async () => {
  await rows("INSERT INTO notes VALUES ('kept')");
  await expect(openEmbeddedDatabase(folder)).rejects.toThrow(
    DatabaseInUseError,
  );

  await database.close();
  database = await openEmbeddedDatabase(folder);
  expect(await rows('SELECT body FROM notes')).toEqual([{ body: 'kept' }]);
});

test('a dropped connection leaves neither its transaction nor its role', async () => {
  const client = await database.pool.connect();
  await client.query('SET ROLE pg_write_all_data');
  await client.query("BEGIN; INSERT INTO notes VALUES ('abandoned')");
  client.release(true);

  expect(await rows("SELECT FROM notes WHERE body = 'abandoned'")).toEqual([]);
  expect(await rows('SELECT current_user')).toEqual([
    { current_user: 'postgres' },
  ]);
});

test('megabytes pass both ways unchanged', async () => {
  const text = 'Açaí 🌿 '.repeat(500_000);
  const [{ echo }] = await rows('SELECT $1::text AS echo', [text]);
  expect(echo === text).toBe(true);
});

test('thousands of failed statements do it no harm', async () => {
  const client = await database.pool.connect();
  for (let round = 0; round < 3000; round++) {
    await expect(client.query('SELECT 1 / $1', [0])).rejects.toThrow('zero');
  }
  client.release();
  expect(await rows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('upkeep analyzes and vacuums the tables that changed', async () => {
  await rows('CREATE TABLE busy AS SELECT generate_series(1, 5000) AS n');
  await rows('DELETE FROM busy WHERE n > 1000');
  await maintain(database.pool);
  expect(
    await rows(
      "SELECT reltuples, pg_stat_get_dead_tuples(oid)::int AS dead FROM pg_class WHERE relname = 'busy'",
    ),
  ).toEqual([{ reltuples: 1000, dead: 0 }]);
});
