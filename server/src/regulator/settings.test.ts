import { randomBytes } from 'node:crypto';

import { expect, onTestFinished } from 'vitest';

import { startStandIn } from '@dispensary/metrc';

import { test } from '../../test/apiTest';
import { approvedAdjustment, KEYS } from '../../test/testRegulator';
import { regulatorConnections, regulatorUserKeys } from '../db/schema';
import { readRegulatorQuantities } from './quantities';

const OWN_KEY = 'test-own-key';

async function pushOne(store, regulator) {
  const { id } = await approvedAdjustment(store);
  return regulator.outcomeOf(
    await store.manager.post(`/discrepancies/${id}/push`),
  );
}

async function otherServer() {
  const calls = [];
  const other = await startStandIn({
    beforeCall: async call => void calls.push(call),
  });
  onTestFinished(other.close);
  return { ...other, calls };
}

test('keys are stored encrypted and never returned', async ({
  server,
  store,
  regulator,
}) => {
  const { db } = server.services.database;
  const seen = JSON.stringify([
    await store.admin.put('/regulator', {
      address: regulator.address,
      ...KEYS,
    }),
    await store.manager.put('/regulator/own-key', { userKey: OWN_KEY }),
    await store.admin.get('/regulator'),
    await db.select().from(regulatorConnections),
    await db.select().from(regulatorUserKeys),
  ]);
  expect(seen).toContain('sealedVendorKey');
  for (const key of [...Object.values(KEYS), OWN_KEY])
    expect(seen).not.toContain(key);
});

test('an approver’s pushes use their own key while they have one', async ({
  store,
  regulator,
}) => {
  await store.manager.put('/regulator/own-key', { userKey: OWN_KEY });
  await pushOne(store, regulator);
  await store.manager.delete('/regulator/own-key');
  await pushOne(store, regulator);
  const writes = regulator.calls.filter(({ method }) => method === 'POST');
  expect(writes.map(({ userKey }) => userKey)).toEqual([OWN_KEY, KEYS.userKey]);
});

test('an address that the server does not allow is refused', async ({
  store,
}) => {
  const { address } = await otherServer();
  await expect(
    store.admin.put('/regulator', { address, ...KEYS }),
  ).rejects.toMatchObject({ status: 400, field: 'address' });
  expect((await store.admin.get('/regulator')).address).toBeNull();
});

test('a new address never receives the stored keys', async ({
  server,
  store,
  regulator,
}) => {
  const { address, calls } = await otherServer();
  server.services.config.regulator.extraAddresses.push(address);
  await store.manager.put('/regulator/own-key', { userKey: OWN_KEY });
  await expect(
    store.admin.put('/regulator', { address }),
  ).rejects.toMatchObject({ field: 'vendorKey' });

  await store.admin.put('/regulator', {
    address,
    vendorKey: 'new-vendor',
    userKey: 'new-user',
  });
  await pushOne(store, regulator);
  expect(
    new Set(calls.flatMap(call => [call.vendorKey, call.userKey])),
  ).toEqual(new Set(['new-vendor', 'new-user']));
});

test('the connection cannot be removed while a send is unconfirmed', async ({
  store,
  regulator,
}) => {
  let answer;
  regulator.onCall = async ({ method }) => {
    if (method === 'POST')
      answer = await store.admin.request('DELETE', '/regulator');
  };
  expect((await pushOne(store, regulator)).pushStatus).toBe('pushed');
  expect(answer.body.code).toBe('push_in_flight');
  expect((await store.admin.delete('/regulator')).address).toBeNull();
});

test('after the server’s secret key is lost, entering the keys again is enough', async ({
  server,
  store,
  regulator,
}) => {
  server.services.config.secretKey = randomBytes(32);
  expect((await pushOne(store, regulator)).pushError).toContain(
    'Enter the keys again',
  );
  await store.admin.put('/regulator', { address: regulator.address, ...KEYS });
  expect((await pushOne(store, regulator)).pushStatus).toBe('pushed');
});

test('the connection test names a licence that the key cannot see, and a wrong key', async ({
  store,
  regulator,
}) => {
  expect(await store.admin.post('/regulator/test')).toMatchObject({
    standIn: true,
    locations: [{ name: 'Main', problem: null }],
  });
  regulator.settings.beforeCall = undefined;
  regulator.account.facilities.clear();
  expect(
    (await store.admin.post('/regulator/test')).locations[0].problem,
  ).toContain(store.location.licenseNumber);
  await store.admin.put('/regulator', {
    address: regulator.address,
    vendorKey: 'a-wrong-key',
  });
  await expect(store.admin.post('/regulator/test')).rejects.toMatchObject({
    status: 424,
    message: expect.stringContaining('denied access'),
  });
});

test('a reason is sent as the admin mapped it, from the licence’s own list', async ({
  store,
  regulator,
}) => {
  const path = `/locations/${store.locationId}/regulator-reasons`;
  const { mapping } = await store.admin.get(path);
  await expect(
    store.admin.put(path, { mapping: { ...mapping, theft: 'Gone' } }),
  ).rejects.toMatchObject({ field: 'mapping.theft' });
  await store.admin.put(path, {
    mapping: { ...mapping, miscount: 'Scale Variance' },
  });
  await pushOne(store, regulator);
  expect(regulator.account.adjustments[0].AdjustmentReason).toBe(
    'Scale Variance',
  );
});

test('all of a location’s quantities are read, in our units', async ({
  server,
  store,
  regulator,
}) => {
  const [bulk, other] = await store.addPackages([
    { unitOfMeasure: 'gram', quantity: 1500, regulatorUnit: 'Kilograms' },
    ...Array(44).fill({}),
  ]);
  await regulator.shift(other, -3);
  const { byTag } = await readRegulatorQuantities(
    server.services,
    store.manager.user,
    store.locationId,
  );
  expect([
    byTag.size,
    byTag.get(bulk.tag).quantity,
    byTag.get(other.tag).quantity,
  ]).toEqual([45, 1500, 7]);
});
