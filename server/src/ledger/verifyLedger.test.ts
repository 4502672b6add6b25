import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { verifyLedger } from './verifyLedger';

test('L2: verifying names the packages that were changed behind the ledger', async ({
  server,
  store,
}) => {
  const { db, pool } = server.services.database;
  const [edited, moved, sound] = await store.addPackages([{}, {}, {}]);
  await store.manager.post('/room-moves', {
    packageIds: [sound.id],
    fromRoomId: store.vault.id,
    toRoomId: store.floor.id,
  });
  expect(await verifyLedger(db)).toEqual({ checked: 3, faults: [] });

  await pool.query('update packages set quantity = 9 where id = $1', [
    edited.id,
  ]);
  await pool.query('update packages set room_id = $2 where id = $1', [
    moved.id,
    store.floor.id,
  ]);
  expect(new Set((await verifyLedger(db)).faults)).toEqual(
    new Set([
      { tag: edited.tag, problem: 'holds 9.00, but its entries sum to 10.00' },
      { tag: moved.tag, problem: 'is not where its latest entry put it' },
    ]),
  );
});
