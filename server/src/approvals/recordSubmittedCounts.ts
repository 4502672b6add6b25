import { randomUUID } from 'node:crypto';

import {
  type CountSource,
  type Discrepancy,
  type Finding,
  indexBy,
  isOutdatedCount,
  judgeCount,
  type Package,
  type Reason,
  type RuleContext,
  subtractQuantity,
} from '@dispensary/domain';

import { insertMany, updateMany } from '../db/bulk';
import { packages, submittedCounts } from '../db/schema';
import { together } from '../db/together';
import type { Work } from '../work';
import { readPending } from './discrepancyRecords';
import { readRuleContext } from './rules';
import { saveDiscrepancies } from './saveDiscrepancies';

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
  /** As read under its location's lock. */
  pkg: Package;
  begunAt?: string;
  tare?: number | null;
  reason?: Reason | null;
}

interface Identified {
  id: string;
  count: SubmittedCount;
}

const isOutdated = ({ countedAt, pkg }: SubmittedCount) =>
  isOutdatedCount(countedAt, pkg.lastCountedAt);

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

/** C3, C10: notes on each package when it was counted, and its tare. */
async function markCounted(
  work: Work,
  locationId: string,
  version: number,
  counts: SubmittedCount[],
) {
  const marks = counts.map(({ pkg, countedAt, tare }) => ({
    id: pkg.id,
    lastCountedAt: countedAt,
    tare: tare ?? pkg.tare,
    version,
  }));
  const written = updateMany(work.tx, packages, marks);
  work.publish(locationId, {
    packages: marks.map(({ lastCountedAt, tare }, index) => ({
      ...counts[index]!.pkg,
      lastCountedAt,
      tare,
      version,
    })),
  });
  await written;
}

const storeCounts = (work: Work, locationId: string, counts: Identified[]) =>
  insertMany(
    work.tx,
    submittedCounts,
    counts.map(({ id, count }) => ({
      id,
      locationId,
      auditId: count.auditId,
      transferId: count.transferId,
      packageId: count.pkg.id,
      roomId: count.pkg.roomId,
      expectedQty: count.expectedQty,
      rawQty: count.rawQty,
      countedQty: count.countedQty,
      countedBy: count.countedBy,
      countedByName: count.countedByName,
      countedAt: count.countedAt,
      begunAt: count.begunAt ?? count.countedAt,
      outdated: isOutdated(count),
    })),
  );

function judgeCounts(
  counts: Identified[],
  pending: Discrepancy[],
  context: RuleContext,
) {
  const pendingOf = indexBy(pending, ({ packageId }) => packageId);
  return counts
    .filter(
      ({ count }) =>
        !isOutdated(count) &&
        (count.countedQty !== count.expectedQty || pendingOf.has(count.pkg.id)),
    )
    .flatMap(({ id, count }) =>
      judgeCount(
        toFinding(count, id),
        count.pkg,
        pendingOf.get(count.pkg.id),
        context,
      ),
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
  const version = await work.lock(locationId);
  // Each step is prepared while the database works on the one before it.
  const newest = counts.filter(count => !isOutdated(count));
  const marked = markCounted(work, locationId, version, newest);
  const standing = together(
    readPending(work, locationId),
    readRuleContext(work, locationId),
  );
  const identified = counts.map(count => ({ id: randomUUID(), count }));
  await together(
    marked,
    storeCounts(work, locationId, identified),
    standing.then(([pending, context]) =>
      saveDiscrepancies(
        work,
        locationId,
        pending,
        judgeCounts(identified, pending, context),
      ),
    ),
  );
}
