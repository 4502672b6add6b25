import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '../../test/shopTest';
import { addTestStore } from '../../test/testStore';
import {
  discrepancies,
  organizations,
  pushAttempts,
  ruleChanges,
} from '../db/schema';

/** Runs a statement as that person, past every check of the API, and gives the database's refusal. */
const refusalOf = (person, statement) =>
  person
    .transact(({ tx }) => statement(tx))
    .then(
      () => 'accepted',
      ({ cause }) => `${cause.code} ${cause.message}`,
    );

const change =
  ({ id }, fields) =>
  tx =>
    tx.update(discrepancies).set(fields).where(eq(discrepancies.id, id));

const approvedBy = (decidedBy, rule = 'person') => ({
  status: 'approved',
  decidedBy,
  decidedAt: new Date().toISOString(),
  rule,
});

test('acceptance check 4: the API and the database refuse an associate’s approval', async ({
  store,
  shop,
  pkg,
}) => {
  const { associate, manager } = store;
  const pending = await shop.count(pkg, 8);
  await expect(shop.approve(pending, {}, associate)).rejects.toMatchObject({
    status: 403,
  });

  const adminOnly = await store.addUser({ role: 'admin' });
  const elsewhere = (await addTestStore(store, 'North')).manager;
  for (const person of [associate, adminOnly, elsewhere]) {
    for (const statement of [
      change(pending, approvedBy(person.user.id)),
      change(pending, approvedBy(manager.user.id)),
      change(pending, { ...approvedBy(person.user.id), status: 'rejected' }),
      change(pending, { firstApprovedBy: manager.user.id }),
      tx =>
        tx.insert(discrepancies).values({
          ...pending,
          id: randomUUID(),
          ...approvedBy(person.user.id),
        }),
    ]) {
      expect(await refusalOf(person, statement)).toMatch(
        '42501 Only an approver can decide',
      );
    }
  }
  expect(
    await refusalOf(manager, change(pending, approvedBy(manager.user.id))),
  ).toBe('accepted');
});

test.for([
  { autoApproveUnits: 1.99 },
  { settings: { gramLimit: 1 } },
  { settings: { percentLimit: 19 } },
  { settings: { costLimit: 9 } },
  { settings: { heldReasons: ['miscount'] } },
  { settings: { heldCategories: ['Edibles'] } },
  { settings: { packageTotalLimit: 1 } },
  { settings: { counterTotalLimit: 1 } },
  { settings: { secondApproverAbove: 1 } },
])('"system" cannot approve past %j', async (edit, { store, shop }) => {
  await shop.setRules({ autoApproveUnits: 2, ...edit });
  const pending = await shop.count(
    await store.addPackage({ unitOfMeasure: 'gram', unitCost: 5 }),
    8,
  );
  expect(
    await refusalOf(
      store.associate,
      change(pending, approvedBy('system', 'threshold')),
    ),
  ).toMatch('42501 The rules leave');
});

test('"system" cannot approve counts that disagree', async ({
  store,
  shop,
  pkg,
}) => {
  await shop.count(pkg, 8);
  const pending = await shop.count(pkg, 9);
  await shop.setRules({ autoApproveUnits: 5 });
  expect(
    await refusalOf(
      store.associate,
      change(pending, approvedBy('system', 'threshold')),
    ),
  ).toMatch('42501 The rules leave');
});

test('a reversal needs an approved original and a late movement', async ({
  store,
  shop,
  pkg,
}) => {
  const approved = await shop.approve(await shop.count(pkg, 8));
  const reversal = {
    ...approvedBy('system', 'reversal'),
    reversesId: approved.id,
  };
  const insert = tx =>
    tx.insert(discrepancies).values({
      ...approved,
      ...reversal,
      id: randomUUID(),
      expectedQty: 6,
      delta: 2,
    });
  expect(await refusalOf(store.associate, insert)).toMatch(
    '42501 No late movement',
  );
  expect(
    await refusalOf(
      store.associate,
      change(await shop.count(pkg, 1), reversal),
    ),
  ).toMatch('42501');
});

test('only an approver asks for a push, and only of what is approved', async ({
  store,
  shop,
  pkg,
}) => {
  const pending = await shop.count(pkg, 8);
  const queue = change(pending, { pushStatus: 'queued' });
  const attempt = tx =>
    tx.insert(pushAttempts).values({
      locationId: store.locationId,
      discrepancyId: pending.id,
      packageId: pkg.id,
      request: 'push',
      requestedBy: store.manager.user.id,
      requestedByName: 'Test manager',
      requestedAt: pending.createdAt,
      dueAt: pending.createdAt,
      sendNumber: 1,
      state: 'queued',
      standIn: true,
      version: 0,
    });
  expect(await refusalOf(store.manager, queue)).toMatch('discrepancies_push');
  expect(await refusalOf(store.manager, attempt)).toMatch('42501');

  await shop.approve(pending);
  for (const person of [store.associate, { transact: store.asSystem }]) {
    expect(await refusalOf(person, queue)).toMatch('42501 Only an approver');
    expect(await refusalOf(person, attempt)).toMatch('42501 Only an approver');
  }
});

test('decisions and rule changes are final, and only an admin changes the rules', async ({
  store,
  shop,
  pkg,
}) => {
  const { admin, manager } = store;
  const approved = await shop.approve(await shop.count(pkg, 8));
  const rules = await shop.setRules({ pushRequired: true });
  const record = {
    at: approved.createdAt,
    by: admin.user.id,
    byName: 'Test admin',
    before: rules,
    after: rules,
  };
  for (const [person, statement] of [
    [admin, change(approved, { status: 'pending', decidedBy: null })],
    [admin, change(approved, { delta: -1, countedQty: 9 })],
    [admin, tx => tx.delete(discrepancies)],
    [admin, tx => tx.delete(ruleChanges)],
    [manager, tx => tx.insert(ruleChanges).values(record)],
    [manager, tx => tx.update(organizations).set({ autoApproveUnits: 99 })],
  ]) {
    expect(await refusalOf(person, statement)).toMatch('42501');
  }
});
