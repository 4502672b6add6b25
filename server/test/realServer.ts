import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { apiClient } from '../../scripts/apiClient.js';
import { startServerProcess } from '../../scripts/serverProcess.js';
import { createTestDatabase } from './testDatabase';
import { newTag, PASSWORD } from './testStore';

export const ADMIN = { email: 'admin@store.test', password: PASSWORD };
const OPENING_QUANTITY = 1_000_000;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'dispensary-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The built `serve` command as a process, ended with the test. */
export async function serve(env, options = {}) {
  const server = await startServerProcess(['serve'], { env, ...options });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Settings for an empty database of that kind. */
export async function settingsFor(database) {
  const postgres =
    database === 'PostgreSQL' ? await createTestDatabase() : undefined;
  onTestFinished(() => postgres?.drop());
  return { DATA_DIR: scratchFolder(), DATABASE_URL: postgres?.url };
}

export async function signInAsAdmin({ url }) {
  const { token } = await apiClient(url).post('/sessions', ADMIN);
  return apiClient(url, token);
}

/** Uses the printed code to create the first admin, then stocks a store. */
export async function setUpStore({ url, output }) {
  const { token } = await apiClient(url).post('/setup', {
    ...ADMIN,
    code: /the code (\S+)/.exec(output())[1],
    organizationName: 'Test Chain',
    displayName: 'Test admin',
  });
  const admin = apiClient(url, token);
  const { id: locationId } = await admin.post('/locations', {
    name: 'Main',
    licenseNumber: '402R-1',
  });
  const { id: roomId } = await admin.post('/rooms', {
    locationId,
    name: 'Vault',
  });
  const { id: productId } = await admin.post('/products', {
    sku: 'GUM',
    name: 'Gummies',
    unitOfMeasure: 'each',
    category: 'Edibles',
  });
  const packages = await Promise.all(
    Array.from({ length: 4 }, () =>
      admin.post('/packages', {
        locationId,
        roomId,
        productId,
        tag: newTag(),
        quantity: OPENING_QUANTITY,
      }),
    ),
  );
  return { admin, token, locationId, tills: packages.map(createTill) };
}

/** Sells one package a unit at a time, and resends a sale that got no answer. */
function createTill({ id, tag, locationId }) {
  let sale;
  const till = {
    sold: 0,
    async sell(api) {
      sale ??= {
        id: randomUUID(),
        tag,
        kind: 'sale',
        quantity: 1,
        at: new Date().toISOString(),
      };
      await api.post('/movements', { locationId, movements: [sale] });
      sale = undefined;
      till.sold++;
    },
    /** Resolves to the refusal. */
    async sellUntilRefused(api) {
      try {
        for (let round = 0; round < 50_000; round++) await till.sell(api);
      } catch (error) {
        return error;
      }
    },
    async expectEverySaleOnce(api) {
      await till.sell(api);
      expect((await api.get(`/packages/${id}`)).quantity).toBe(
        OPENING_QUANTITY - till.sold,
      );
    },
  };
  return till;
}
