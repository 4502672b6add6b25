import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { entryDrafts } from '@dispensary/domain';

import { test } from '../../test/counting';
import { addTestStore } from '../../test/testStore';

test('each kind of audit has its own packages', async ({ store, day }) => {
  const [edible, flower, onFloor] = await store.addPackages([
    {},
    { category: 'Flower' },
    { roomId: store.floor.id },
    { quantity: 0 },
  ]);
  const kinds = {
    location: [{ roomId: null }, [edible, flower, onFloor]],
    room: [{}, [edible, flower]],
    category: [{ roomId: null, category: 'edibles' }, [edible, onFloor]],
    recount: [{ roomId: null, packageIds: [flower.id] }, [flower]],
    cycle: [{ roomId: null, packageIds: [onFloor.id], cycle: true }, [onFloor]],
  };
  const ids = items => items.map(({ id }) => id).sort();
  for (const [kind, [fields, packages]] of Object.entries(kinds)) {
    const audit = await day.startAudit(fields);
    expect(await store.manager.get(audit.path)).toMatchObject({
      kind,
      status: 'open',
      createdBy: store.associate.user.id,
    });
    expect(ids(await audit.lines())).toEqual(ids(packages));
  }
});

test('a recount asks for a package that its first count depleted', async ({
  store,
  day,
}) => {
  const pkg = await store.addPackage({ quantity: 0 });
  const audit = await day.startAudit({ packageIds: [pkg.id] });
  expect(await audit.lines()).toMatchObject([
    { packageId: pkg.id, state: 'uncounted' },
  ]);
});

test('starting an audit twice makes one', async ({ store }) => {
  const request = { id: randomUUID(), locationId: store.locationId };
  expect(await store.associate.post('/audits', request)).toEqual(
    await store.associate.post('/audits', request),
  );
});

test('a blind audit hides the book until the counter finishes, and marks later edits', async ({
  store,
  day,
}) => {
  const pkg = await store.addPackage();
  const audit = await day.startAudit({ blind: true });
  await audit.count(pkg, 8);
  const hidden = [
    { countedQty: 8, expectedQty: null, delta: null, state: null },
  ];
  expect(await audit.lines(store.associate)).toMatchObject(hidden);
  await audit.send([day.entry(entryDrafts.finish())]);
  expect(await audit.lines(store.associate)).toMatchObject([
    { expectedQty: 10, editedAfterFinish: false },
  ]);
  expect(await audit.lines(store.manager)).toMatchObject(hidden);

  await audit.count(pkg, 10);
  await audit.submit();
  expect((await audit.line(pkg)).editedAfterFinish).toBe(true);
  const { items } = await store.manager.get(`${audit.path}/counts`);
  expect(items.map(entry => entry.quantity)).toEqual(
    expect.arrayContaining([8, 10]),
  );
});

test('a reason and note given in Review reach the discrepancy', async ({
  store,
  day,
}) => {
  const pkg = await store.addPackage();
  const audit = await day.startAudit();
  await audit.count(pkg, 8);
  await audit.decide(pkg.id, line =>
    entryDrafts.reason(line, 'damaged', 'Crushed'),
  );
  await audit.submit();
  expect((await store.manager.get('/discrepancies')).items).toMatchObject([
    {
      reason: 'damaged',
      note: 'Crushed',
      auditLineId: (await audit.line(pkg)).id,
      countedBy: store.associate.user.id,
    },
  ]);
});

test('an abandoned audit keeps its counts and changes nothing', async ({
  store,
  day,
}) => {
  const pkg = await store.addPackage();
  const colleague = await store.addUser({
    role: 'associate',
    locationIds: [store.locationId],
  });
  const audit = await day.startAudit();
  await audit.count(pkg, 8);
  await expect(
    colleague.post(`${audit.path}/abandon`, {}),
  ).rejects.toMatchObject({ status: 403 });
  expect(
    await store.manager.post(`${audit.path}/abandon`, { note: 'Wrong room' }),
  ).toMatchObject({ status: 'abandoned', note: 'Wrong room' });
  expect((await audit.line(pkg)).countedQty).toBe(8);
  await expect(audit.submitExplained()).rejects.toMatchObject({
    code: 'audit_closed',
  });
  expect(await store.manager.get(`/packages/${pkg.id}`)).toEqual(pkg);
});

test('lines come in pages, whatever their codes', async ({ store, day }) => {
  const audit = await day.startAudit();
  const codes = [
    (await store.addPackage()).tag,
    'a b/c?',
    'é'.repeat(200),
    '<b>',
  ];
  await audit.send(codes.map(code => day.entry({ code })));
  const first = await store.manager.get(`${audit.path}/lines?limit=3`);
  const second = await store.manager.get(
    `${audit.path}/lines?limit=3&cursor=${first.nextCursor}`,
  );
  expect(
    [...first.items, ...second.items].map(line => line.scannedCode).sort(),
  ).toEqual(codes.sort());
  expect(second.nextCursor).toBeNull();
});

describe('bad input', () => {
  test.for([
    [{ quantity: -1 }, 'quantity cannot be negative'],
    [{ quantity: 1.5 }, 'quantity must be a whole number of units'],
    [{ quantity: 1.234 }, 'quantity can have at most 2 decimals'],
    [{ quantity: '8' }, 'quantity must be a number'],
    [{ id: 'seven' }, 'id must be a UUID'],
    [{ countedAt: 'yesterday' }, 'countedAt must be a time'],
    [{ code: ' ' }, 'code is required'],
    [{ code: 'x'.repeat(501) }, 'code can have at most 500 characters'],
    [{ kind: 'guess' }, 'kind is not a kind of entry'],
    [{ kind: 'total', quantity: null }, 'quantity is required'],
    [{ kind: 'undo' }, 'targetIds is required'],
    [{ packageId: randomUUID() }, 'packageId is not stocked at this location'],
    [{ roomId: randomUUID() }, 'roomId is not a room at this location'],
  ])(
    'a count is refused with its batch: $1',
    async ([fields, message], { store, day }) => {
      const pkg = await store.addPackage();
      const audit = await day.startAudit();
      const good = { code: pkg.tag, quantity: 8 };
      await expect(
        audit.send([day.entry(good), day.entry({ ...good, ...fields })]),
      ).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining(`counts[1].${message}`),
      });
      expect((await audit.line(pkg)).state).toBe('uncounted');
    },
  );

  test("another location's rooms, packages and audits are out of reach", async ({
    store,
    day,
  }) => {
    const north = await addTestStore(store, 'North');
    const foreign = await north.addPackage();
    await expect(
      day.startAudit({ roomId: north.vault.id }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(
      day.startAudit({ packageIds: [foreign.id] }),
    ).rejects.toMatchObject({ field: 'packageIds[0]' });

    const audit = await day.startAudit();
    await expect(
      audit.count(foreign, 1, { packageId: foreign.id }),
    ).rejects.toMatchObject({ status: 400 });
    for (const part of ['', '/lines', '/counts']) {
      expect(
        (await north.manager.request('GET', audit.path + part)).status,
      ).toBe(403);
    }
    for (const part of ['/counts', '/submit', '/abandon']) {
      expect(
        (await north.manager.request('POST', audit.path + part, { counts: [] }))
          .status,
      ).toBe(403);
    }
  });

  test('an unknown reason or choice is named', async ({ day }) => {
    const audit = await day.startAudit();
    await expect(
      audit.submit({ reasons: [{ packageId: randomUUID(), reason: 'mice' }] }),
    ).rejects.toMatchObject({ field: 'reasons[0].reason' });
    await expect(audit.submit({ uncounted: 'zero' })).rejects.toMatchObject({
      message: 'uncounted must be skip or missing',
    });
  });
});
