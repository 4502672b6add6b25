import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import {
  csvOf,
  metrcExport,
  tagOf,
} from '../../packages/stock-files/test/exports';
import { runCommand } from '../../scripts/serverProcess.js';
import {
  ADMIN,
  scratchFolder,
  serve,
  setUpStore,
  signInAsAdmin,
} from './realServer';

async function openStore() {
  const env = { DATA_DIR: scratchFolder() };
  const server = await serve(env);
  const file = join(scratchFolder(), 'stock.csv');
  function importRows(rows, ...options) {
    writeFileSync(file, csvOf(rows));
    return runCommand(['import', file, '--as', ADMIN.email, ...options], {
      env,
    });
  }
  return { ...(await setUpStore(server)), env, server, importRows };
}

const quantitiesOf = async (api, tag) =>
  (await api.get(`/packages?tag=${tag}`)).items.map(item => item.quantity);
const says = (code, text) => ({ code, output: expect.stringContaining(text) });

test('import previews, asks about unusable rows, and applies through the running server', async () => {
  const { admin, importRows } = await openStore();
  const rows = metrcExport(3, {
    describe: number => (number === 2 ? { Quantity: 1.5 } : {}),
  });

  expect(await importRows(rows, '--exported-at', '2026-03-01 09:00')).toEqual(
    says(0, 'for Main as of 2026-03-01 09:00'),
  );
  expect(await importRows(rows, '--exported-at', 'today')).toEqual(
    says(1, '--exported-at must be a time'),
  );
  expect(await importRows(rows, '--location', 'Uptown')).toEqual(
    says(1, 'one of: Main'),
  );
  expect(await importRows(rows, '--apply')).toEqual(
    says(1, '--leave-out-problems'),
  );
  expect(await quantitiesOf(admin, tagOf(1))).toEqual([]);

  expect(await importRows(rows, '--apply', '--leave-out-problems')).toEqual(
    says(0, 'New: 2 packages'),
  );
  expect(await quantitiesOf(admin, tagOf(1))).toEqual([5]);
});

test('with no server running, import takes unknown columns by name and remembers them', async () => {
  const { env, server, importRows } = await openStore();
  await server.stop();
  const rows = quantity => [
    ['Etiqueta', 'Nombre', 'Cuenta'],
    [tagOf(1), 'Mentas', quantity],
  ];
  const columns = ['tag=Etiqueta', 'product=Nombre', 'quantity=Cuenta'].flatMap(
    pair => ['--column', pair],
  );

  expect(await importRows(rows(12))).toEqual(
    says(1, 'Headers: Etiqueta, Nombre, Cuenta'),
  );
  expect(await importRows(rows(12), '--apply', ...columns)).toEqual(
    says(0, 'Imported'),
  );
  expect(await importRows(rows(9), '--apply', '--keep-book')).toEqual(
    says(0, 'book 12, file 9'),
  );
  expect(
    await quantitiesOf(await signInAsAdmin(await serve(env)), tagOf(1)),
  ).toEqual([12]);
});
