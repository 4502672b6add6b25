import { and, desc, eq, gte, not, type SQL } from 'drizzle-orm';

import { indexBy } from '@dispensary/domain';

import { columnsOf, readMany } from '../db/bulk';
import { submittedCounts } from '../db/schema';
import type { Work } from '../work';

/**
 * By package, its latest submitted count that no person rejected, where that
 * was made at or after `since`.
 */
export async function readLatestCounts(
  { tx }: Work,
  locationId: string,
  since: string,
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
        gte(countedAt, since),
        not(submittedCounts.outdated),
        not(submittedCounts.rejected),
        filter,
      ),
    )
    .orderBy(packageId, desc(countedAt));
  return indexBy(await readMany(tx, query), count => count.packageId);
}

export const earliest = (times: readonly string[]) =>
  times.reduce((a, b) => (b < a ? b : a));
