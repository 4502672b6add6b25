import { and, desc, eq, gte, not, notExists, type SQL } from 'drizzle-orm';

import {
  type Discrepancy,
  indexBy,
  rejectedCountIds,
  unique,
} from '@dispensary/domain';

import { anyOf, columnsOf } from '../db/bulk';
import { readMany } from '../db/rows';
import { discrepancies, submittedCounts } from '../db/schema';
import { describePackages } from '../ledger/describePackages';
import type { Work } from '../work';

/**
 * By package, its latest submitted count that no person rejected, where that
 * was made at or after `since`.
 */
export async function readLatestCounts(
  { tx }: Work,
  locationId: string,
  since: string | undefined,
  filter?: SQL,
) {
  const { id, packageId, countedAt } = submittedCounts;
  const query = tx
    .selectDistinctOn([packageId], {
      countId: id,
      packageId,
      countedAt,
      ...columnsOf(
        submittedCounts,
        'auditId',
        'begunAt',
        'rawQty',
        'transferId',
        'countedQty',
        'countedBy',
        'countedByName',
      ),
    })
    .from(submittedCounts)
    .where(
      and(
        eq(submittedCounts.locationId, locationId),
        since ? gte(countedAt, since) : undefined,
        not(submittedCounts.outdated),
        not(submittedCounts.rejected),
        filter,
      ),
    )
    .orderBy(packageId, desc(countedAt));
  return indexBy(await readMany(tx, query), count => count.packageId);
}

/** A2: a count that a person turned down no longer stands as its package's latest. */
export async function ignoreRejectedCounts(
  work: Work,
  locationId: string,
  decided: Discrepancy[],
) {
  const ids = decided.flatMap(rejectedCountIds);
  if (ids.length === 0) return;
  const { id, packageId } = submittedCounts;
  // A count stays in force while an earlier difference of its own is approved.
  const approved = work.tx
    .select({ id: discrepancies.id })
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.packageId, packageId),
        eq(discrepancies.countId, id),
        eq(discrepancies.status, 'approved'),
      ),
    );
  const rejected = await work.tx
    .update(submittedCounts)
    .set({ rejected: true })
    .where(
      and(
        anyOf(
          packageId,
          decided.map(item => item.packageId),
        ),
        anyOf(id, ids),
        not(submittedCounts.rejected),
        notExists(approved),
      ),
    )
    .returning({ packageId });

  const packageIds = unique(rejected.map(count => count.packageId));
  const standing = await readLatestCounts(
    work,
    locationId,
    undefined,
    anyOf(packageId, packageIds),
  );
  await describePackages(
    work,
    locationId,
    packageIds.map(id => ({
      id,
      lastCountedAt: standing.get(id)?.countedAt ?? null,
    })),
  );
}

export const earliest = (times: readonly string[]) =>
  times.reduce((a, b) => (b < a ? b : a));
