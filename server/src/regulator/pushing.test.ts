import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { localDate } from '@dispensary/domain';

import { test } from '../../test/apiTest';
import {
  attemptsOf,
  push,
  pushAll,
  resolve,
  sell,
  statesOf,
  writesTo,
} from '../../test/pushing';
import {
  approvedAdjustment,
  findDiscrepancies,
} from '../../test/testRegulator';

describe('P1: who pushes, and what', () => {
  test('acceptance check 5: a push goes from queued to pushed, with its time', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    expect(adjustment.pushStatus).toBe('none');
    const queued = await store.manager.post(
      `/discrepancies/${adjustment.id}/push`,
      {},
    );
    expect(queued.pushStatus).toBe('queued');
    expect(await regulator.outcomeOf(queued)).toMatchObject({
      pushStatus: 'pushed',
      pushedAt: expect.any(String),
      pushedToStandIn: true,
    });
    expect(
      await store.associate.get(`/packages/${adjustment.packageId}/regulator`),
    ).toEqual({ quantity: 8, standIn: true });
  });

  test('the permission decides, not the role', async ({ store, regulator }) => {
    const adjustment = await approvedAdjustment(store);
    const admin = await store.addUser({ role: 'admin' });
    const associate = await store.addUser({
      role: 'associate',
      canApproveDiscrepancies: true,
      locationIds: [store.locationId],
    });
    await expect(push({ manager: admin }, adjustment)).rejects.toMatchObject({
      status: 403,
    });
    expect(await regulator.quantityOf(adjustment)).toBe(10);
    expect((await push({ manager: associate }, adjustment)).pushStatus).toBe(
      'pushed',
    );
  });

  test('a bulk push answers for each row', async ({ store, regulator }) => {
    const approved = await approvedAdjustment(store);
    const [pending] = await findDiscrepancies(store, [
      [await store.addPackage(), 8],
    ]);
    const { results } = await store.manager.post('/pushes', {
      locationId: store.locationId,
      ids: [pending.id, approved.id, randomUUID()],
    });
    expect(results.map(({ error }) => error?.code)).toEqual([
      'not_pushable',
      undefined,
      'not_found',
    ]);
    expect((await regulator.outcomeOf(approved)).pushStatus).toBe('pushed');
    await expect(push(store, pending)).rejects.toMatchObject({ status: 409 });
  });

  test('asking many times, at once and afterwards, sends once', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    await Promise.all([
      push(store, adjustment),
      push({ manager: store.admin }, adjustment),
      push(store, adjustment),
    ]);
    await push(store, adjustment);
    expect(writesTo(regulator)).toBe(1);
  });
});

describe('P2: what is sent', () => {
  test('the signed change, in the regulator’s unit, with licence, date, reason and reference', async ({
    store,
    regulator,
  }) => {
    const item = await store.addPackage({
      unitOfMeasure: 'gram',
      quantity: 113.4,
      regulatorUnit: 'Ounces',
    });
    const adjustment = await approvedAdjustment(store, {
      item,
      counted: 85.05,
      reason: 'damaged',
      note: 'Mould. '.repeat(100),
    });
    await push(store, adjustment);
    const [attempt] = await attemptsOf(store, adjustment);
    expect(attempt).toMatchObject({
      regulatorBefore: 113.4,
      regulatorAfter: 85.05,
      message: null,
    });
    expect(regulator.account.adjustments).toMatchObject([
      {
        license: store.location.licenseNumber,
        Quantity: -1,
        UnitOfMeasure: 'Ounces',
        AdjustmentReason: 'Damage',
        AdjustmentDate: localDate(attempt.sentAt, 'America/Denver'),
        ReasonNote: expect.stringContaining(adjustment.id),
      },
    ]);
  });

  test.for([false, true])(
    'ten rows a write, and a bad one does not fail the others (partial writes: %s)',
    async (partialWrites, { store, regulator }) => {
      const items = await store.addPackages(Array(12).fill({}));
      const adjustments = await findDiscrepancies(
        store,
        items.map(item => [item, 8]),
      );
      await store.manager.post('/discrepancies/approve', {
        ids: adjustments.map(({ id }) => id),
      });
      regulator.settings.partialWrites = partialWrites;
      regulator.setMode(({ method }) => {
        regulator.account.find(items[0].tag).unit =
          method === 'POST' ? 'Grams' : 'Each';
        return 'ok';
      });
      expect(await pushAll(store, adjustments)).toEqual([
        'failed',
        ...Array(11).fill('pushed'),
      ]);
      expect((await regulator.outcomeOf(adjustments[0])).pushError).toContain(
        'is measured in Grams',
      );
      expect(await Promise.all(items.map(regulator.quantityOf))).toEqual([
        10,
        ...Array(11).fill(8),
      ]);
    },
  );

  test('a provisional tag is not pushed', async ({ store, regulator }) => {
    const adjustment = await approvedAdjustment(store, {
      item: await store.addPackage({ provisionalTag: true }),
    });
    expect((await push(store, adjustment)).pushError).toContain('real tag');
    expect(writesTo(regulator)).toBe(0);
  });
});

describe('P4: compare first', () => {
  test.for([
    ['sendDifference', 6, -1],
    ['sendAnyway', 3, -4],
    ['close', 7, 0],
  ])(
    '3 sold and known only to the regulator: the push stops, and %s leaves %d',
    async ([resolution, quantity, pushDelta], { store, regulator }) => {
      const adjustment = await approvedAdjustment(store, { counted: 6 });
      await regulator.shift(adjustment, -3);
      expect((await push(store, adjustment)).pushError).toContain(
        'Shelf 6, book 6, regulator 7',
      );
      expect(await resolve(store, adjustment, resolution)).toMatchObject({
        pushDelta,
        pushError: null,
      });
      await expect(
        resolve(store, adjustment, resolution),
      ).rejects.toMatchObject({ code: 'push_changed' });
      expect(await regulator.quantityOf(adjustment)).toBe(quantity);
    },
  );

  test('our latest sale, not yet heard of, does not stop the push', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    await sell(store, adjustment, 3);
    await regulator.shift(adjustment, 3);
    await push(store, adjustment);
    expect(await regulator.quantityOf(adjustment)).toBe(8);
  });

  test('a difference that has changed stops again, and nothing goes below zero', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store, { counted: 6 });
    await regulator.shift(adjustment, -3);
    await push(store, adjustment);
    await regulator.shift(adjustment, -2);
    expect(
      (await resolve(store, adjustment, 'sendDifference')).pushError,
    ).toContain('regulator 5');
    await regulator.shift(adjustment, -2);
    expect(
      (await resolve(store, adjustment, 'sendAnyway')).pushError,
    ).toContain('below zero');
    expect(writesTo(regulator)).toBe(0);
  });

  test('a package’s adjustments go one at a time and in order, though reads lag', async ({
    store,
    regulator,
  }) => {
    const item = await store.addPackage();
    const first = await approvedAdjustment(store, { item, counted: 15 });
    const second = await approvedAdjustment(store, { item, counted: 2 });
    regulator.setMode('lag');
    expect(await pushAll(store, [second, first])).toEqual(['pushed', 'pushed']);
    expect(
      regulator.account.adjustments.map(({ Quantity }) => Quantity),
    ).toEqual([5, -13]);
    expect(writesTo(regulator)).toBe(2);
  });
});

describe('A3: a sale reported late', () => {
  test('cancels a push that a worker has taken but not sent', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    const neighbour = await approvedAdjustment(store);
    regulator.onCall = ({ path }) =>
      path.endsWith(adjustment.tag) && sell(store, adjustment, 2, 5);
    expect(await pushAll(store, [adjustment, neighbour])).toEqual([
      'none',
      'pushed',
    ]);
    expect(await statesOf(store, adjustment)).toEqual(['cancelled']);
    expect(await regulator.quantityOf(adjustment)).toBe(8);
  });

  test('leaves a reversal to push when the push was already on its way', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    regulator.onCall = ({ method }) =>
      method === 'POST' &&
      writesTo(regulator) === 1 &&
      sell(store, adjustment, 2, 5);
    await push(store, adjustment);
    const { items } = await store.manager.get('/discrepancies');
    await push(
      store,
      items.find(({ reversesId }) => reversesId),
    );
    expect(await regulator.quantityOf(adjustment)).toBe(8);
  });

  test('is not given back after the difference was sent', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store, { counted: 6 });
    await regulator.shift(adjustment, -3);
    await push(store, adjustment);
    await resolve(store, adjustment, 'sendDifference');
    await sell(store, adjustment, 3, 5);
    // The regulator already had this sale, and does not hear of it twice.
    await regulator.shift(adjustment, 3);
    await pushAll(store, (await store.manager.get('/discrepancies')).items);
    expect(await regulator.quantityOf(adjustment)).toBe(6);
  });
});

test('P5: with no regulator configured, a push fails and says so', async ({
  store,
}) => {
  expect(await push(store, await approvedAdjustment(store))).toMatchObject({
    pushStatus: 'failed',
    pushError: expect.stringContaining('No regulator is configured'),
    pushedToStandIn: false,
  });
});
