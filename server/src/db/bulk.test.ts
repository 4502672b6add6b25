import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { anyOf, columnsOf, insertMany, updateMany } from './bulk';
import { readMany } from './rows';
import { packages, products } from './schema';
import { together } from './together';

const PLAIN_TEXTS = ['null', 'NULL', '', ' a, {b} ', "it's", 'Crème 🍬'];
const ESCAPED_TEXTS = ['"quoted"', 'back\\slash', 'two\nlines', 'tab\t'];

test.for([{ texts: PLAIN_TEXTS }, { texts: ESCAPED_TEXTS }])(
  'texts and lists are stored and found as given: $texts',
  async ({ texts }, { store }) => {
    const rows = texts.map(name => ({
      id: randomUUID(),
      sku: '',
      name,
      category: name,
      unitOfMeasure: 'each',
      barcodes: name ? [name, name] : [],
      unitCost: name ? 1.2345 : null,
    }));
    const read = await store.asSystem(async ({ tx }) => {
      await insertMany(tx, products, rows);
      return readMany(
        tx,
        tx.select().from(products).where(anyOf(products.name, texts)),
      );
    });
    expect(read).toMatchObject(rows);
  },
);

test.for(['UTC', 'Asia/Kolkata'])(
  'times read back as written in the time zone %s',
  async (zone, { store }) => {
    const times = ['.000', '.100', '.120', '.123'].map(
      fraction => `2027-01-31T09:00:00${fraction}Z`,
    );
    const stock = await store.addPackages(times.map(() => ({})));
    const read = await store.asSystem(async ({ tx }) => {
      await tx.execute(sql`select set_config('timezone', ${zone}, true)`);
      await updateMany(
        tx,
        packages,
        stock.map(({ id }, index) => ({ id, lastCountedAt: times[index] })),
      );
      return readMany(
        tx,
        tx.select().from(packages).orderBy(packages.lastCountedAt),
      );
    });
    expect(read.map(pkg => pkg.lastCountedAt)).toEqual(times);
  },
);

test('ids and times keep their rows when some are empty', async ({ store }) => {
  const stock = await store.addPackages([{}, {}, {}]);
  const rows = [
    { parentId: null, lastCountedAt: '1999-12-31T23:59:59.999Z' },
    { parentId: randomUUID(), lastCountedAt: null },
    { parentId: null, lastCountedAt: '2999-01-31T09:00:00.001Z' },
  ].map((row, index) => ({ id: stock[index].id, ...row }));
  const read = await store.asSystem(async ({ tx }) => {
    await updateMany(tx, packages, rows);
    const columns = columnsOf(packages, 'id', 'parentId', 'lastCountedAt');
    return readMany(tx, tx.select(columns).from(packages));
  });
  expect(read).toEqual(expect.arrayContaining(rows));
});

test('a step that runs beside a failed one is rolled back with it', async ({
  store,
}) => {
  const pkg = await store.addPackage();
  let slowStep;
  async function writeSlowly(tx) {
    await tx.execute(sql`select 1`);
    await updateMany(tx, packages, [{ id: pkg.id, tare: 5 }]);
  }
  await expect(
    store.asSystem(({ tx }) =>
      together(
        Promise.reject(new Error('Refused')),
        (slowStep = writeSlowly(tx)),
      ),
    ),
  ).rejects.toThrow('Refused');
  await slowStep;
  expect((await store.admin.get(`/packages/${pkg.id}`)).tare).toBeNull();
});
