import { randomUUID } from 'node:crypto';

import {
  type Discrepancy,
  indexBy,
  type PushAttempt,
  pushAttemptSchema,
  pushFieldsAfter,
} from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { anyOf, insertMany, updateMany } from '../db/bulk';
import { locationRecordsOf } from '../db/records';
import { discrepancies, pushAttempts } from '../db/schema';
import type { Work } from '../work';

export const attemptRecords = locationRecordsOf(
  pushAttempts,
  pushAttemptSchema,
  'Push attempt',
);

export type NewAttempt = Omit<PushAttempt, 'sequence'>;

/** Unless it says otherwise, a saved attempt is due now and held by no worker. */
export type ScheduledAttempt = PushAttempt & { dueAt?: string; lease?: string };

export const NO_OUTCOME = {
  message: null,
  book: null,
  regulatorBefore: null,
  regulatorAfter: null,
  sent: null,
  sentAt: null,
  settlesAt: null,
  finishedAt: null,
};

/** The actor's request to push a discrepancy. */
export const requestPush = (
  work: Work,
  discrepancy: Discrepancy,
  standIn: boolean,
): NewAttempt => ({
  ...NO_OUTCOME,
  id: randomUUID(),
  locationId: discrepancy.locationId,
  discrepancyId: discrepancy.id,
  packageId: discrepancy.packageId,
  request: 'push',
  requestedBy: work.actor.id,
  requestedByName: work.actor.displayName,
  requestedAt: work.now,
  sendNumber: 1,
  state: 'queued',
  change: discrepancy.pushDelta,
  difference: null,
  standIn,
});

/** By discrepancy id. */
export async function readLatestAttempts(
  work: Work,
  discrepancyIds: readonly string[],
) {
  const attempts =
    discrepancyIds.length > 0
      ? await attemptRecords.where(
          work,
          anyOf(pushAttempts.discrepancyId, discrepancyIds),
        )
      : [];
  return indexBy(
    attempts.sort((a, b) => a.sequence - b.sequence),
    attempt => attempt.discrepancyId,
  );
}

export const readDiscrepancies = (
  work: Work,
  ids: readonly string[],
): Promise<Discrepancy[]> =>
  discrepancyRecords.where(work, anyOf(discrepancies.id, ids));

/** Sets each discrepancy's push fields from its newest attempt, and answers with the discrepancies. */
export async function showOnDiscrepancies(
  work: Work,
  locationId: string,
  attempts: readonly NewAttempt[],
) {
  if (attempts.length === 0) return [];
  const version = await work.lock(locationId);
  const updates = attempts.map(attempt => ({
    id: attempt.discrepancyId,
    version,
    ...pushFieldsAfter(attempt),
  }));
  await updateMany(
    work.tx,
    discrepancies,
    updates.filter(update => 'pushDelta' in update),
  );
  await updateMany(
    work.tx,
    discrepancies,
    updates.filter(update => !('pushDelta' in update)),
  );

  const changed = await readDiscrepancies(
    work,
    updates.map(update => update.id),
  );
  work.publish(locationId, { discrepancies: changed });
  work.afterCommit(() => work.services.pushWorker.wake());
  return changed;
}

export async function saveAttempts(
  work: Work,
  locationId: string,
  {
    changed = [],
    added = [],
  }: { changed?: ScheduledAttempt[]; added?: NewAttempt[] },
) {
  const version = await work.lock(locationId);
  const toRow = (attempt: NewAttempt) => ({
    lease: null,
    dueAt: work.now,
    ...attempt,
    version,
  });
  await updateMany(work.tx, pushAttempts, changed.map(toRow));
  await insertMany(work.tx, pushAttempts, added.map(toRow));
  const newest = indexBy(
    [...changed, ...added],
    attempt => attempt.discrepancyId,
  );
  return showOnDiscrepancies(work, locationId, [...newest.values()]);
}
