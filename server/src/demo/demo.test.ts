import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { isPushOwed, likelyCauseSchema } from '@dispensary/domain';

import { apiClient } from '../../../scripts/apiClient.js';
import { createTestDatabase } from '../../test/testDatabase';
import { pushOutcome } from '../../test/testRegulator';
import { defaultConfig } from '../config';
import { readRegulatorQuantities } from '../regulator/quantities';
import { startDemo } from '.';
import { STAGED } from './catalog';

let config, database, demo, manager;

async function signIn(email) {
  const { token, user } = await apiClient(demo.url).post('/sessions', {
    email,
    password: 'demo-password',
  });
  return { ...apiClient(demo.url, token), user };
}

const list = async (client, path) => (await client.get(path)).items;

const approveAndPush = async (client, { id }) =>
  pushOutcome(
    client,
    await client.post(`/discrepancies/${id}/approve`, { push: true }),
  );

beforeAll(async () => {
  database = await createTestDatabase();
  const dataDir = mkdtempSync(join(tmpdir(), 'demo-'));
  config = {
    ...defaultConfig(),
    port: 0,
    logLevel: 'error',
    dataDir,
    databaseUrl: database?.url,
  };
  demo = await startDemo(config);
  manager = await signIn('manager@demo.test');
});

afterAll(async () => {
  await demo.close();
  await database?.drop();
  rmSync(config.dataDir, { recursive: true });
});

test('the chain has stock, a history, and work waiting', async () => {
  const discrepancies = await list(manager, '/discrepancies');
  expect((await list(manager, '/packages')).length).toBeGreaterThan(300);
  expect(
    discrepancies.filter(({ pushStatus }) => pushStatus === 'pushed').length,
  ).toBeGreaterThan(20);
  expect(discrepancies.filter(isPushOwed)).toHaveLength(1);
  expect(
    (await list(manager, '/audits')).filter(({ status }) => status === 'open'),
  ).toHaveLength(1);
  expect(await list(manager, '/transfers')).toMatchObject([
    { status: 'inTransit' },
  ]);
});

test('the pending approvals show every likely cause', async () => {
  const pending = await list(manager, '/discrepancies?status=pending');
  const evidence = await Promise.all(
    pending.map(({ id }) => manager.get(`/discrepancies/${id}/evidence`)),
  );
  const kinds = evidence.flatMap(({ causes }) =>
    causes.map(({ kind }) => kind),
  );
  expect(new Set(kinds)).toEqual(new Set(likelyCauseSchema.shape.kind.options));
});

test('the stand-in agrees with the book, but for the push that is owed', async () => {
  const differing = [];
  for (const locationId of manager.user.locationIds) {
    const { byTag } = await readRegulatorQuantities(
      demo.services,
      manager.user,
      locationId,
    );
    const stock = await list(manager, `/packages?locationId=${locationId}`);
    differing.push(
      ...stock.filter(
        ({ tag, quantity }) => byTag.get(tag)?.quantity !== quantity,
      ),
    );
  }
  expect(differing).toMatchObject([{ tag: STAGED.dried.tag }]);
});

test('in the empty organization, the stand-in hears of packages, sales and transfers, and fails on demand', async () => {
  const admin = await signIn('new@demo.test');
  expect(await list(admin, '/locations')).toEqual([]);
  const addRoom = async name => {
    const location = await admin.post('/locations', {
      name,
      licenseNumber: `L-${name}`,
    });
    return admin.post('/rooms', { locationId: location.id, name: 'Vault' });
  };
  const [from, to] = [await addRoom('Main'), await addRoom('North')];
  const { locationId } = from;
  const product = await admin.post('/products', {
    sku: 'A',
    name: 'Gummies',
    unitOfMeasure: 'each',
    category: 'Edibles',
  });
  const { tag } = STAGED.pilfered;
  const { id: packageId } = await admin.post('/packages', {
    locationId,
    roomId: from.id,
    productId: product.id,
    tag,
    quantity: 10,
  });
  const atRegulator = async () =>
    (await admin.get(`/packages/${packageId}/regulator`)).quantity;
  expect(await atRegulator()).toBe(10);

  await admin.post('/movements', {
    locationId,
    movements: [
      {
        id: randomUUID(),
        tag,
        kind: 'sale',
        quantity: 5,
        at: new Date().toISOString(),
      },
    ],
  });
  expect(await atRegulator()).toBe(5);

  const transfer = await admin.post('/transfers', {
    fromLocationId: locationId,
    toLocationId: to.locationId,
    lines: [{ packageId, sentQty: 5 }],
  });
  await admin.post(`/transfers/${transfer.id}/receive`, {
    roomId: to.id,
    lines: [{ packageId, receivedQty: 4 }],
  });
  const [shortfall] = await list(admin, '/discrepancies');
  await admin.put('/demo/regulator', { mode: 'error' });
  expect((await approveAndPush(admin, shortfall)).pushStatus).toBe('failed');
  await admin.put('/demo/regulator', { mode: 'ok' });
  await pushOutcome(
    admin,
    await admin.post(`/discrepancies/${shortfall.id}/push`),
  );
  expect(await atRegulator()).toBe(4);
});

test('the barcode sheet is a PDF that needs no sign-in', async () => {
  const sheet = await apiClient(demo.url).get('/demo/barcodes.pdf');
  expect(sheet.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a restart seeds nothing again, and the stand-in remembers its pushes', async () => {
  const pending = await list(manager, '/discrepancies?status=pending');
  const { packageId } = await approveAndPush(
    manager,
    pending.find(({ tag }) => tag === STAGED.mistyped.tag),
  );
  const stock = await list(manager, '/packages');

  await demo.close();
  demo = await startDemo(config);
  manager = await signIn('manager@demo.test');
  expect(await list(manager, '/packages')).toEqual(stock);
  expect(await manager.get(`/packages/${packageId}/regulator`)).toEqual({
    quantity: 45,
    standIn: true,
  });
});
