import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { noteHasReference } from '@dispensary/domain';
import { startStandIn } from '@dispensary/metrc';

import { apiClient, createStore, listAll } from '../../scripts/apiClient.js';
import { createChance } from '../src/demo/chance';
import { serve, settingsFor, setUpStore } from './realServer';
import { findDiscrepancies, KEYS } from './testRegulator';

const STORES = 5;
const PACKAGES_EACH = 100;
const KILL_EVERY_WRITES = 12;
const READ_MODES = [
  ...Array(150).fill('ok'),
  'error',
  'error',
  'throttle',
  'slow',
];
const WRITE_MODES = [
  'ok',
  'ok',
  'ok',
  'lag',
  'slow',
  'throttle',
  'reject',
  'error-on-write',
  'drop',
  'apply-then-drop',
  'apply-then-error',
  'apply-then-hide',
];

/** Pending discrepancies of −2, on packages of 100 that the regulator knows of. */
async function findShortfalls(admin, account) {
  const { location, room, packages } = await createStore(admin, PACKAGES_EACH);
  const license = location.licenseNumber;
  account.facilities.set(license, location.name);
  for (const { id, tag: label, productName: itemName, quantity } of packages)
    account.report({ id, license, label, itemName, quantity, unit: 'Each' });
  return findDiscrepancies(
    { associate: admin, manager: admin, locationId: location.id, vault: room },
    packages.map(item => [item, 98]),
  );
}

/** What an approver does: retries, or looks an undetermined push up at the regulator. */
async function settle(approvers, account, { id }) {
  const { items } = await approvers[0].get(
    `/push-attempts?discrepancyId=${id}`,
  );
  const [latest] = items.sort((a, b) => b.sequence - a.sequence);
  const isThere = account.adjustments.some(({ ReasonNote }) =>
    noteHasReference(ReasonNote, id),
  );
  const [path, body] =
    latest.state === 'undetermined'
      ? [
          `/push-attempts/${latest.id}/resolve`,
          { resolution: isThere ? 'markSent' : 'sendAgain' },
        ]
      : [`/discrepancies/${id}/push`, {}];
  await Promise.all(
    approvers.map(approver => approver.request('POST', path, body)),
  );
  return latest.state;
}

test.for([
  ['embedded', 1],
  ['PostgreSQL', 2],
])(
  '500 pushes through faults and kills each land once (%s, %i processes)',
  async ([database, processes]) => {
    const standIn = await startStandIn({ lagMs: 300 });
    onTestFinished(standIn.close);
    const account = standIn.registry.open(KEYS.vendorKey);
    const env = {
      ...(await settingsFor(database)),
      METRC_ADDRESSES: standIn.address,
      METRC_SETTLE_SECONDS: '2',
      METRC_TIMEOUT_SECONDS: '5',
      LOG_LEVEL: 'warn',
    };
    const servers = await Promise.all(
      Array.from({ length: processes }, () => serve(env)),
    );
    const { admin, token } = await setUpStore(servers[0]);
    await admin.put('/regulator', { address: standIn.address, ...KEYS });
    const owed = [];
    for (let store = 0; store < STORES; store++)
      owed.push(...(await findShortfalls(admin, account)));

    const [readChance, writeChance] = ['reads', 'writes'].map(createChance);
    standIn.settings.mode = ({ method }) =>
      (method === 'GET'
        ? readChance.sample(READ_MODES, 1)
        : writeChance.sample(WRITE_MODES, 1))[0];

    // The process dies with its write on the way, which the regulator then handles.
    let writes = 0;
    let kills = 0;
    const dead = new Set();
    standIn.settings.beforeCall = async ({ method }) => {
      if (method !== 'POST' || ++writes % KILL_EVERY_WRITES) return;
      const index = kills++ % processes;
      dead.add(index);
      await servers[index].stop('SIGKILL');
    };

    const statesSettled = new Set();
    async function advance() {
      const approvers = [servers[0], servers.at(-1)].map(({ url }) =>
        apiClient(url, token),
      );
      const open = (await listAll(approvers[0], '/discrepancies?')).filter(
        ({ pushStatus }) => pushStatus !== 'pushed',
      );
      const ids = open
        .filter(({ status }) => status === 'pending')
        .map(({ id }) => id);
      if (ids.length > 0)
        await Promise.all(
          approvers.map(approver =>
            approver.post('/discrepancies/approve', { ids, push: true }),
          ),
        );
      for (const failed of open.filter(
        ({ pushStatus }) => pushStatus === 'failed',
      ))
        statesSettled.add(await settle(approvers, account, failed));
      return open.length === 0;
    }

    for (let isDone = false; !isDone; await sleep(500)) {
      isDone = await advance().catch(error => {
        if (dead.size === 0) throw error;
      });
      for (const index of dead) {
        await servers[index].stop('SIGKILL');
        servers[index] = await serve(env);
        dead.delete(index);
      }
    }

    expect(account.adjustments.map(({ Label }) => Label).sort()).toEqual(
      owed.map(({ tag }) => tag).sort(),
    );
    const book = await listAll(apiClient(servers[0].url, token), '/packages?');
    const quantities = book
      .filter(({ tag }) => account.find(tag))
      .flatMap(({ tag, quantity }) => [quantity, account.quantityOf(tag)]);
    expect(quantities).toEqual(Array(1000).fill(98));
    expect(kills).toBeGreaterThanOrEqual(4);
    expect([...statesSettled]).toEqual(
      expect.arrayContaining(['failed', 'undetermined']),
    );
  },
);
