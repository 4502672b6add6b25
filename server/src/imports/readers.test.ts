import { fork } from 'node:child_process';
import { once } from 'node:events';

import { expect, test, vi } from 'vitest';

import {
  metrcExport,
  xlsxOf,
} from '../../../packages/stock-files/test/exports';
import { expectFile, readInOwnProcess } from './readers';

vi.mock('node:child_process', async importOriginal => ({
  fork: vi.fn((await importOriginal()).fork),
}));

const jobOf = async rows => ({
  kind: 'stock',
  bytes: await xlsxOf(metrcExport(rows)),
  options: { timeZone: 'UTC' },
});
const rowsRead = async rows =>
  (await readInOwnProcess(await jobOf(rows))).file.rows.length;
const latestReader = () => fork.mock.results.at(-1).value;

test('one reader takes file after file, and another starts if it dies', async () => {
  expectFile();
  expectFile();
  expect([await rowsRead(2), await rowsRead(3)]).toEqual([2, 3]);

  const duringCtrlC = readInOwnProcess(await jobOf(200));
  latestReader().kill('SIGINT');
  expect((await duringCtrlC).file.rows).toHaveLength(200);
  expect(fork).toHaveBeenCalledTimes(1);

  latestReader().kill('SIGKILL');
  await once(latestReader(), 'disconnect');
  expect(await rowsRead(4)).toBe(4);

  const interrupted = readInOwnProcess(await jobOf(2000));
  latestReader().kill('SIGKILL');
  expect((await interrupted).refusal.code).toBe('too_large');
  expect(await rowsRead(5)).toBe(5);
  expect(fork).toHaveBeenCalledTimes(3);
});
