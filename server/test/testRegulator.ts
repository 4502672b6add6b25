import { setTimeout as sleep } from 'node:timers/promises';

import { startStandIn } from '@dispensary/metrc';

import { createLedgerFeed } from '../src/demo/ledgerFeed';
import { shopFloor } from './shopFloor';

export const KEYS = { vendorKey: 'test-vendor-key', userKey: 'test-user-key' };

/** Waits until a discrepancy's push is no longer queued, and answers with it. */
export async function pushOutcome(client, { id }) {
  for (;;) {
    const discrepancy = await client.get(`/discrepancies/${id}`);
    if (discrepancy.pushStatus !== 'queued') return discrepancy;
    await sleep(50);
  }
}

/** Connects a store's organization to a stand-in of its own, which hears of its packages, sales and transfers. */
export async function connectStandIn({ services }, { organization, admin }) {
  const standIn = await startStandIn({ lagMs: 200 });
  const account = standIn.registry.open(KEYS.vendorKey);
  const catchUp = createLedgerFeed(
    services.database.db,
    organization.id,
    account,
  );
  const calls = [];
  const regulator = {
    ...standIn,
    account,
    calls,
    /** Awaited before each call is answered; set it to act in the middle of a push. */
    onCall: undefined,
    setMode: mode => void (standIn.settings.mode = mode),
    quantityOf: ({ tag }) => catchUp().then(() => account.quantityOf(tag)),
    /** A change that only the regulator knows of. */
    shift: ({ tag }, change) =>
      catchUp().then(() => account.shift(tag, change)),
    outcomeOf: discrepancy => pushOutcome(admin, discrepancy),
  };
  standIn.settings.beforeCall = async call => {
    calls.push(call);
    await regulator.onCall?.(call);
    await catchUp();
  };

  services.config.regulator.extraAddresses.push(standIn.address);
  services.config.regulator.settleMs = 500;
  await admin.put('/regulator', { address: standIn.address, ...KEYS });
  await admin.post('/regulator/test');
  return regulator;
}

export async function regulatorFixture({ server, store }, use) {
  const regulator = await connectStandIn(server, store);
  await use(regulator);
  await regulator.close();
}

/** Audits packages as [package, counted] pairs, and answers with their pending discrepancies in that order. */
export const findDiscrepancies = (store, counts, fields = {}) =>
  shopFloor(store).countAll(counts, {
    ...fields,
    at: new Date().toISOString(),
    scope: {},
  });

/** An approved adjustment that is owed to the regulator: by default, 8 counted of 10. */
export async function approvedAdjustment(
  store,
  { item, counted = 8, ...fields } = {},
) {
  item ??= await store.addPackage();
  const [{ id }] = await findDiscrepancies(store, [[item, counted]], fields);
  return store.manager.post(`/discrepancies/${id}/approve`, {});
}
