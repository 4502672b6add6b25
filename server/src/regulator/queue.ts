import {
  type Discrepancy,
  indexById,
  isPushOwed,
  pushProblem,
} from '@dispensary/domain';

import { requireAccess } from '../auth/actor';
import { conflict, notFound } from '../http/errors';
import type { Work } from '../work';
import {
  readDiscrepancies,
  readLatestAttempts,
  requestPush,
  saveAttempts,
  showOnDiscrepancies,
} from './attempts';
import { findConnection } from './connection';

const idsOf = (items: readonly Discrepancy[]) => items.map(item => item.id);

async function lockAndRead(
  work: Work,
  locationId: string,
  ids: readonly string[],
) {
  await work.lock(locationId);
  const found = await readDiscrepancies(work, ids);
  return found.filter(item => item.locationId === locationId);
}

async function queue(
  work: Work,
  locationId: string,
  items: readonly Discrepancy[],
) {
  requireAccess(work.actor, 'approver');
  const owed = items
    .filter(item => isPushOwed(item) && item.pushStatus !== 'queued')
    .sort(
      (a, b) => Date.parse(a.decidedAt ?? '') - Date.parse(b.decidedAt ?? ''),
    );
  const latest = await readLatestAttempts(
    work,
    idsOf(owed.filter(item => item.pushStatus === 'failed')),
  );
  const standIn = (await findConnection(work))?.standIn ?? false;

  // P3: retrying an undetermined push only looks for it again.
  const rechecks = [...latest.values()]
    .filter(attempt => attempt.state === 'undetermined')
    .map(attempt => ({
      ...attempt,
      state: 'sent' as const,
      message: null,
      finishedAt: null,
    }));
  const requests = owed
    .filter(item => latest.get(item.id)?.state !== 'undetermined')
    .map(item => requestPush(work, item, standIn));
  return saveAttempts(work, locationId, { changed: rechecks, added: requests });
}

/** P1: queues those that are owed and not yet queued, and answers with them. */
export async function queuePushes(
  work: Work,
  locationId: string,
  ids: readonly string[],
) {
  return ids.length > 0
    ? queue(work, locationId, await lockAndRead(work, locationId, ids))
    : [];
}

/** The same, with a refusal for each one that cannot be pushed. Asking twice is harmless. */
export async function pushEach(
  work: Work,
  locationId: string,
  ids: readonly string[],
) {
  const items = await lockAndRead(work, locationId, ids);
  await queue(work, locationId, items);
  const byId = indexById(items);
  return ids.map(id => {
    const item = byId.get(id);
    if (!item) return { id, refusal: notFound('Discrepancy') };
    const problem = pushProblem(item);
    return {
      id,
      refusal: problem ? conflict('not_pushable', problem) : undefined,
    };
  });
}

/** A3: takes pushes back to `none`. Answers with the ids of which nothing can have reached the regulator. */
export async function cancelUnsentPushes(
  work: Work,
  locationId: string,
  ids: readonly string[],
) {
  if (ids.length === 0) return [];
  const owed = (await lockAndRead(work, locationId, ids)).filter(isPushOwed);
  const latest = await readLatestAttempts(
    work,
    idsOf(owed.filter(item => item.pushStatus !== 'none')),
  );
  const cancelled = (...states: string[]) =>
    [...latest.values()]
      .filter(attempt => states.includes(attempt.state))
      .map(attempt => ({
        ...attempt,
        state: 'cancelled' as const,
        message: 'A movement reported late changed the adjustment.',
        finishedAt: work.now,
      }));

  return idsOf([
    ...owed.filter(item => item.pushStatus === 'none'),
    ...(await saveAttempts(work, locationId, { changed: cancelled('queued') })),
    // These are over, and their records stay as they ended.
    ...(await showOnDiscrepancies(
      work,
      locationId,
      cancelled('failed', 'stopped'),
    )),
  ]);
}
