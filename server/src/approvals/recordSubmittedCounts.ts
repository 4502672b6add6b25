import { randomUUID } from 'node:crypto';

import {
  type CountSource,
  type Finding,
  indexBy,
  indexById,
  isOutdatedCount,
  judgeCount,
  type Reason,
  subtractQuantity,
} from '@dispensary/domain';

import { insertMany } from '../db/bulk';
import { found } from '../db/records';
import { submittedCounts } from '../db/schema';
import { readPackagesById } from '../ledger/readPackages';
import type { Work } from '../work';
import { readPending } from './discrepancyRecords';
import { readRuleContext } from './rules';
import { saveDiscrepancies } from './saveDiscrepancies';
import { earliest, readLatestCounts } from './submittedCounts';

export interface SubmittedCount
  extends
    Partial<CountSource>,
    Pick<
      Finding,
      | 'expectedQty'
      | 'rawQty'
      | 'countedQty'
      | 'countedAt'
      | 'countedBy'
      | 'countedByName'
    >,
    Partial<
      Pick<Finding, 'note' | 'missing' | 'foundInRoomId' | 'alsoCountedBy'>
    > {
  packageId: string;
  roomId: string | null;
  begunAt?: string;
  reason?: Reason | null;
}

const toFinding = (
  count: SubmittedCount,
  countId: string,
): Finding & CountSource =>
  Object.assign({}, count, {
    countId,
    auditId: count.auditId ?? null,
    auditLineId: count.auditLineId ?? null,
    transferId: count.transferId ?? null,
    delta: subtractQuantity(count.countedQty, count.expectedQty),
    reason: count.reason ?? 'other',
    note: count.note ?? '',
    missing: count.missing ?? false,
    foundInRoomId: count.foundInRoomId ?? null,
    alsoCountedBy: count.alsoCountedBy ?? [],
  });

export async function readLatestCountTimes(
  work: Work,
  locationId: string,
  since: string,
) {
  const latest = await readLatestCounts(work, locationId, since);
  return new Map(
    Array.from(latest, ([packageId, count]) => [packageId, count.countedAt]),
  );
}

/**
 * Puts an audit's or a receipt's counts on record, one for each package, and
 * makes their discrepancies (A2, A4, A6).
 */
export async function recordSubmittedCounts(
  work: Work,
  locationId: string,
  counts: readonly SubmittedCount[],
) {
  if (counts.length === 0) return { discrepancies: [], outdatedPackageIds: [] };
  await work.lock(locationId);
  const latest = await readLatestCountTimes(
    work,
    locationId,
    earliest(counts.map(count => count.countedAt)),
  );
  const submitted = counts.map(count => ({
    id: randomUUID(),
    count,
    outdated: isOutdatedCount(count.countedAt, latest.get(count.packageId)),
  }));
  await insertMany(
    work.tx,
    submittedCounts,
    submitted.map(({ id, count, outdated }) => ({
      id,
      locationId,
      auditId: count.auditId,
      transferId: count.transferId,
      packageId: count.packageId,
      roomId: count.roomId,
      expectedQty: count.expectedQty,
      rawQty: count.rawQty,
      countedQty: count.countedQty,
      countedBy: count.countedBy,
      countedByName: count.countedByName,
      countedAt: count.countedAt,
      begunAt: count.begunAt ?? count.countedAt,
      outdated,
    })),
  );

  const pending = await readPending(work, locationId);
  const pendingOf = indexBy(pending, ({ packageId }) => packageId);
  const toJudge = submitted.filter(
    ({ count, outdated }) =>
      !outdated &&
      (count.countedQty !== count.expectedQty ||
        pendingOf.has(count.packageId)),
  );
  const stock = indexById(
    await readPackagesById(
      work,
      locationId,
      toJudge.map(({ count }) => count.packageId),
    ),
  );
  const context = await readRuleContext(work, locationId);
  const judged = toJudge.flatMap(({ id, count }) =>
    judgeCount(
      toFinding(count, id),
      found([stock.get(count.packageId)], 'Package'),
      pendingOf.get(count.packageId),
      context,
    ),
  );

  return {
    discrepancies: await saveDiscrepancies(work, locationId, pending, judged),
    outdatedPackageIds: submitted
      .filter(({ outdated }) => outdated)
      .map(({ count }) => count.packageId),
  };
}
