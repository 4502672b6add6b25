import { expect } from 'vitest';

import { newTag } from '../../test/testStore';
import { discrepanciesAt, test } from '../../test/transferTest';

test('T2: sending 5 of 10 splits off 5 under a provisional tag, and cancelling restores 10', async ({
  store,
  item,
  send,
  cancel,
  sentPackage,
}) => {
  const transfer = await send({ sentQty: 5 });
  expect(transfer.status).toBe('inTransit');
  expect(await store.quantityOf(item)).toBe(5);
  expect(await sentPackage(transfer)).toMatchObject({
    quantity: 5,
    status: 'inTransit',
    roomId: null,
    parentId: item.id,
    provisionalTag: true,
    sourceTags: [item.tag],
    tag: expect.stringMatching(/^\w{24}$/),
  });

  await cancel(transfer);
  expect((await cancel(transfer)).status).toBe('cancelled');
  expect(await store.quantityOf(item)).toBe(10);
  expect(await sentPackage(transfer)).toMatchObject({
    quantity: 0,
    status: 'depleted',
  });
});

test('a whole package travels under its own tag, and returns to its room when cancelled', async ({
  store,
  item,
  send,
  cancel,
  sentPackage,
}) => {
  const transfer = await send({ sentQty: 10 });
  expect(await sentPackage(transfer)).toMatchObject({
    id: item.id,
    status: 'inTransit',
    roomId: null,
  });
  await cancel(transfer);
  expect(await sentPackage(transfer)).toMatchObject({
    quantity: 10,
    status: 'active',
    roomId: store.vault.id,
  });
});

test('a cancelled split stays a package of its own when its parent has left', async ({
  store,
  item,
  send,
  receive,
  cancel,
  sentPackage,
}) => {
  const first = await send({ sentQty: 4 });
  await receive(await send({ sentQty: 6 }), 6);
  await cancel(first);
  expect(await sentPackage(first)).toMatchObject({
    quantity: 4,
    status: 'active',
    roomId: store.vault.id,
  });
  expect(await store.quantityOf(item)).toBe(6);
});

test('a fresh tag is used once, and again after its transfer is cancelled', async ({
  store,
  item,
  send,
  cancel,
  sentPackage,
}) => {
  const tag = newTag();
  const first = await send({ sentQty: 5, newTag: tag });
  await expect(send({ sentQty: 1, newTag: tag })).rejects.toThrow(
    `${tag} is already used`,
  );
  await cancel(first);
  expect(
    await sentPackage(await send({ sentQty: 3, newTag: tag })),
  ).toMatchObject({
    tag,
    provisionalTag: false,
    quantity: 3,
    status: 'inTransit',
  });
  expect(await store.quantityOf(item)).toBe(7);
});

test.for([
  [4, -1],
  [6, 1],
  [0, -5],
])(
  'T3: sent 5 and received %d makes one discrepancy of %d at the destination',
  async (
    [receivedQty, delta],
    { store, north, send, receive, sentPackage },
  ) => {
    const transfer = await receive(await send({ sentQty: 5 }), receivedQty);
    expect(transfer).toMatchObject({
      status: 'received',
      lines: [{ sentQty: 5, receivedQty }],
    });
    expect(await sentPackage(transfer)).toMatchObject({
      locationId: north.locationId,
      roomId: north.vault.id,
      quantity: 5,
    });
    expect(await discrepanciesAt(store)).toEqual([]);

    const made = await discrepanciesAt(north);
    expect(made).toMatchObject([
      { delta, status: 'pending', transferId: transfer.id, auditLineId: null },
    ]);
    await north.manager.post(`/discrepancies/${made[0].id}/approve`);
    expect((await sentPackage(transfer)).quantity).toBe(receivedQty);
  },
);

test('devices at both ends catch up on a receipt', async ({
  store,
  north,
  item,
  send,
  receive,
}) => {
  const { version } = await store.manager.get(
    `/sync?locationId=${store.locationId}`,
  );
  await receive(await send({ sentQty: 10 }), 10);

  expect(
    await store.manager.get(
      `/sync?locationId=${store.locationId}&since=${version}`,
    ),
  ).toMatchObject({
    packages: [],
    departures: [{ id: item.id }],
    transfers: [{ status: 'received' }],
  });
  expect(
    await north.manager.get(`/sync?locationId=${north.locationId}`),
  ).toMatchObject({
    packages: [{ id: item.id, status: 'active' }],
    discrepancies: [],
    transfers: [{ status: 'received' }],
  });
});

test('a draft holds no stock and is hidden from the destination until it is sent', async ({
  store,
  north,
  item,
  send,
}) => {
  const { id } = await send({ sentQty: 5 }, { draft: true });
  expect(await store.quantityOf(item)).toBe(10);
  expect((await north.manager.get('/transfers')).items).toEqual([]);
  await expect(north.manager.get(`/transfers/${id}`)).rejects.toMatchObject({
    status: 403,
  });

  const lines = [{ packageId: item.id, sentQty: 3 }];
  await store.manager.patch(`/transfers/${id}`, { lines });
  await store.manager.post(`/transfers/${id}/send`);
  await store.manager.post(`/transfers/${id}/send`);
  expect(await store.quantityOf(item)).toBe(7);

  await expect(
    store.manager.patch(`/transfers/${id}`, { lines }),
  ).rejects.toThrow('already been sent');
  await store.manager.patch(`/transfers/${id}`, {
    manifestNumber: '0000012345',
  });
  expect(await north.manager.get(`/transfers/${id}`)).toMatchObject({
    status: 'inTransit',
    manifestNumber: '0000012345',
  });
});
