import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { findDiscrepancies } from '../../test/testRegulator';
import { newTag } from '../../test/testStore';

const anotherLike = ({ locationId, roomId, productId }) => ({
  locationId,
  roomId,
  productId,
  tag: newTag(),
  quantity: 1,
});

test.for([
  [{ quantity: -1 }, 'each', 'quantity'],
  [{ quantity: 1.5 }, 'each', 'quantity'],
  [{ quantity: 1.234 }, 'gram', 'quantity'],
  [{ quantity: '3' }, 'each', 'quantity'],
  [{ quantity: 1e21 }, 'each', 'quantity'],
  [{ tag: 'SHORT' }, 'each', 'tag'],
  [{ roomId: randomUUID() }, 'each', 'roomId'],
  [{ productId: randomUUID() }, 'each', 'productId'],
])(
  'a package with %j (%s) is refused by naming %s',
  async ([fields, unitOfMeasure, field], { store }) => {
    const item = await store.addPackage({ unitOfMeasure });
    await expect(
      store.manager.post('/packages', { ...anotherLike(item), ...fields }),
    ).rejects.toMatchObject({
      status: 400,
      field,
      message: expect.stringContaining(field),
    });
    expect((await store.manager.get('/packages')).items).toEqual([item]);
  },
);

test('a tag is used once in any letter case, but a repeated create is harmless', async ({
  store,
}) => {
  const fields = { ...anotherLike(await store.addPackage()), id: randomUUID() };
  const created = await store.manager.post('/packages', fields);
  expect(await store.manager.post('/packages', fields)).toEqual(created);
  await expect(
    store.manager.post('/packages', {
      ...fields,
      id: randomUUID(),
      tag: fields.tag.toLowerCase(),
    }),
  ).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('tag'),
  });
});

test('no edit changes a quantity', async ({ store }) => {
  const item = await store.addPackage();
  await store.manager.request('PATCH', `/packages/${item.id}`, { quantity: 3 });
  expect(await store.quantityOf(item)).toBe(10);
});

test('a unit can be corrected, unless a fraction or a discrepancy depends on it', async ({
  store,
}) => {
  const [guessed, weighed, counted] = await store.addPackages([
    {},
    { unitOfMeasure: 'gram', quantity: 3.5 },
    {},
  ]);
  await findDiscrepancies(store, [[counted, 8]]);
  const change = async ({ productId }, unitOfMeasure) =>
    (
      await store.manager.request('PATCH', `/products/${productId}`, {
        unitOfMeasure,
      })
    ).status;
  expect([
    await change(guessed, 'gram'),
    await change(weighed, 'each'),
    await change(counted, 'gram'),
  ]).toEqual([200, 400, 400]);
});

test('a room or location with stock cannot be deactivated, and a deactivated room takes none', async ({
  store,
}) => {
  const { admin, vault, floor, locationId } = store;
  const item = await store.addPackage();
  for (const path of [`/rooms/${vault.id}`, `/locations/${locationId}`])
    await expect(admin.patch(path, { active: false })).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('1 stocked package'),
    });
  await admin.patch(`/rooms/${floor.id}`, { active: false });
  await expect(
    admin.post('/packages', { ...anotherLike(item), roomId: floor.id }),
  ).rejects.toMatchObject({ field: 'roomId' });
});

test('the pages of a list hold every record once', async ({ store }) => {
  const added = await store.addPackages(Array(5).fill({}));
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await store.associate.get(
      `/packages?limit=2&locationId=&cursor=${cursor}`,
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(ids.sort()).toEqual(added.map(({ id }) => id).sort());
});

test('products are paged by name', async ({ store }) => {
  const names = ['apple', 'Berry', 'Berry', 'cherry', 'Date'];
  await store.addPackages(names.toReversed().map(name => ({ name })));
  const first = await store.manager.get('/products?limit=2');
  const rest = await store.manager.get(`/products?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(
    names,
  );
});
