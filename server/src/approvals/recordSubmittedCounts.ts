import { randomUUID } from 'node:crypto';

import {
  type CountSource,
  type Finding,
  indexBy,
  isOutdatedCount,
  judgeCount,
  type Package,
  type Reason,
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
  const marked = counts.map(({ pkg, countedAt, tare }) => ({
    ...pkg,
    lastCountedAt: countedAt,
    tare: tare ?? pkg.tare,
    version,
  }));
  work.publish(locationId, { packages: marked });
  await updateMany(work.tx, packages, marked, [
    'lastCountedAt',
    'tare',
    'version',
  ]);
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
  const [pending, context] = await together(
    readPending(work, locationId),
    readRuleContext(work, locationId),
  );
  const pendingOf = indexBy(pending, ({ packageId }) => packageId);
  const submitted = counts.map(count => ({ id: randomUUID(), count }));

  const store = async () =>
    insertMany(
      work.tx,
      submittedCounts,
      submitted.map(({ id, count }) => ({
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
  async function judge() {
    const judged = submitted
      .filter(
        ({ count }) =>
          !isOutdated(count) &&
          (count.countedQty !== count.expectedQty ||
            pendingOf.has(count.pkg.id)),
      )
      .flatMap(({ id, count }) =>
        judgeCount(
          toFinding(count, id),
          count.pkg,
          pendingOf.get(count.pkg.id),
          context,
        ),
      );
    await saveDiscrepancies(work, locationId, pending, judged);
  }

  const newest = counts.filter(count => !isOutdated(count));
  // The first two are one statement each, so both are sent before any that judging makes.
  await together(
    markCounted(work, locationId, version, newest),
    store(),
    judge(),
  );
}
