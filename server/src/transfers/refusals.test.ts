import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { newTag } from '../../test/testStore';
import { discrepanciesAt, test } from '../../test/transferTest';

const outcomes = async attempts =>
  (await Promise.allSettled(attempts)).map(({ status }) => status).sort();

test('a double tap makes one transfer', async ({ store, item, send }) => {
  const id = randomUUID();
  await Promise.all([
    send({ sentQty: 2 }, { id }),
    send({ sentQty: 2 }, { id }),
  ]);
  expect((await store.manager.get('/transfers')).items).toHaveLength(1);
  expect(await store.quantityOf(item)).toBe(8);
});

test('two transfers cannot take the same stock', async ({
  store,
  item,
  send,
}) => {
  expect(await outcomes([send({ sentQty: 6 }), send({ sentQty: 6 })])).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await store.quantityOf(item)).toBe(4);
});

test('a cancel racing with a receipt has one winner', async ({
  store,
  item,
  send,
  receive,
  cancel,
  sentPackage,
}) => {
  const transfer = await send({ sentQty: 5 });
  expect(await outcomes([cancel(transfer), receive(transfer, 5)])).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(
    (await store.quantityOf(item)) + (await sentPackage(transfer)).quantity,
  ).toBe(10);
});

test('only the sender cancels, only before receipt, and only the destination receives', async ({
  store,
  north,
  send,
  receive,
  cancel,
}) => {
  const transfer = await send({ sentQty: 5 });
  const receipt = {
    roomId: north.vault.id,
    lines: [{ packageId: transfer.lines[0].packageId, receivedQty: 5 }],
  };
  await expect(
    north.manager.post(`/transfers/${transfer.id}/cancel`),
  ).rejects.toMatchObject({ status: 403 });
  await expect(
    store.manager.post(`/transfers/${transfer.id}/receive`, receipt),
  ).rejects.toMatchObject({ status: 403 });

  await receive(transfer, 4);
  await expect(receive(transfer, 4)).rejects.toThrow('already been received');
  await expect(cancel(transfer)).rejects.toThrow('already been received');
  expect(await discrepanciesAt(north)).toHaveLength(1);
});

test.for([
  [11, 'more than the 10 in stock'],
  [1.5, 'whole number'],
  [0, 'above 0'],
  [-1, 'negative'],
])(
  'sending %d is refused',
  async ([sentQty, problem], { store, item, send }) => {
    await expect(send({ sentQty })).rejects.toMatchObject({
      status: 400,
      field: 'lines[0].sentQty',
      message: expect.stringContaining(problem),
    });
    expect(await store.quantityOf(item)).toBe(10);
  },
);

test('a transfer to the same location is refused', async ({ store, send }) => {
  await expect(
    send({ sentQty: 1 }, { toLocationId: store.locationId }),
  ).rejects.toThrow('must differ');
});

test('a receipt that leaves a line out is refused by name', async ({
  store,
  item,
  send,
  receive,
}) => {
  const other = await store.addPackage({ name: 'Chews' });
  const transfer = await send(
    {},
    { lines: [item, other].map(({ id }) => ({ packageId: id, sentQty: 10 })) },
  );
  await expect(receive(transfer, 10)).rejects.toThrow(
    'needs the received quantity of Chews',
  );
});

test('T2: a package with a pending discrepancy cannot be sent', async ({
  store,
  item,
  send,
}) => {
  const audit = await store.associate.post('/audits', {
    locationId: store.locationId,
    roomId: store.vault.id,
  });
  await store.associate.post(`/audits/${audit.id}/counts`, {
    counts: [
      {
        id: randomUUID(),
        code: item.tag,
        quantity: 8,
        countedAt: new Date().toISOString(),
      },
    ],
  });
  await store.associate.post(`/audits/${audit.id}/submit`, {
    reasons: [{ packageId: item.id, reason: 'miscount' }],
  });
  await expect(send({ sentQty: 1 })).rejects.toThrow(
    /Mints.*waiting for approval/,
  );

  await store.manager.post(
    `/discrepancies/${(await discrepanciesAt(store))[0].id}/approve`,
  );
  await send({ sentQty: 1 });
  expect(await store.quantityOf(item)).toBe(7);
});

test('only a provisional tag can be replaced, and not with one in use', async ({
  store,
  north,
  item,
  send,
  receive,
}) => {
  const { lines } = await receive(await send({ sentQty: 5 }), 5);
  const path = `/packages/${lines[0].packageId}/tag`;
  const tag = newTag();

  await expect(
    store.manager.put(`/packages/${item.id}/tag`, { tag }),
  ).rejects.toThrow('already has its real tag');
  await expect(
    north.manager.put(path, { tag: item.tag }),
  ).rejects.toMatchObject({ status: 409, field: 'tag' });
  expect(await north.manager.put(path, { tag })).toMatchObject({
    tag,
    provisionalTag: false,
    quantity: 5,
  });
});
