import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test as apiTest } from '../../test/apiTest';
import { addTestStore, newTag } from '../../test/testStore';

const test = apiTest.extend({
  north: async ({ store }, use) => use(await addTestStore(store, 'North')),
  item: async ({ store }, use) =>
    use(await store.addPackage({ name: 'Mints' })),
  send: ({ store, north, item }, use) =>
    use((line, fields = {}) =>
      store.manager.post('/transfers', {
        fromLocationId: store.locationId,
        toLocationId: north.locationId,
        lines: [{ packageId: item.id, ...line }],
        ...fields,
      }),
    ),
  receive: ({ north }, use) =>
    use(({ id, lines }, receivedQty) =>
      north.associate.post(`/transfers/${id}/receive`, {
        roomId: north.vault.id,
        lines: [{ packageId: lines[0].packageId, receivedQty }],
      }),
    ),
  cancel: ({ store }, use) =>
    use(({ id }) => store.manager.post(`/transfers/${id}/cancel`)),
  sentPackage: ({ store }, use) =>
    use(({ lines }) => store.admin.get(`/packages/${lines[0].packageId}`)),
});

const discrepanciesAt = async store =>
  (await store.manager.get(`/discrepancies?locationId=${store.locationId}`))
    .items;
const outcomes = async attempts =>
  (await Promise.allSettled(attempts)).map(({ status }) => status).sort();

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
