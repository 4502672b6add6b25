import { randomUUID } from 'node:crypto';

import { postMovements } from '../src/approvals/lateMovements';
import { pushOutcome } from './testRegulator';

export async function push({ manager }, discrepancy) {
  return pushOutcome(
    manager,
    await manager.post(`/discrepancies/${discrepancy.id}/push`, {}),
  );
}

export async function pushAll({ manager, locationId }, discrepancies) {
  await manager.post('/pushes', {
    locationId,
    ids: discrepancies.map(({ id }) => id),
  });
  const outcomes = [];
  for (const item of discrepancies)
    outcomes.push((await pushOutcome(manager, item)).pushStatus);
  return outcomes;
}

export async function attemptsOf({ manager }, { id }) {
  const { items } = await manager.get(`/push-attempts?discrepancyId=${id}`);
  return items.sort((a, b) => a.sequence - b.sequence);
}

export const statesOf = async (store, discrepancy) =>
  (await attemptsOf(store, discrepancy)).map(({ state }) => state);

export async function resolve(store, discrepancy, resolution) {
  const { id } = (await attemptsOf(store, discrepancy)).at(-1);
  return pushOutcome(
    store.manager,
    await store.manager.post(`/push-attempts/${id}/resolve`, { resolution }),
  );
}

export const sell = (
  { manager, locationId },
  { packageId },
  quantity,
  minutesAgo = 0,
) =>
  manager.transact(work =>
    postMovements(work, locationId, [
      {
        id: randomUUID(),
        packageId,
        kind: 'sale',
        change: -quantity,
        at: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
      },
    ]),
  );

export const writesTo = ({ calls }) =>
  calls.filter(({ method }) => method === 'POST').length;

/** Only the first write meets the fault. */
export const failOnce = (regulator, mode) =>
  regulator.setMode(({ method }) =>
    method === 'POST' && writesTo(regulator) === 1 ? mode : 'ok',
  );
