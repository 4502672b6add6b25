import { and, eq, gte, isNull, or } from 'drizzle-orm';

import {
  type CountedHistory,
  fitMovements,
  groupBy,
  indexById,
  judgeLateMovements,
  type Package,
  reversalsFor,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { found } from '../db/records';
import { discrepancies, submittedCounts } from '../db/schema';
import { postEntries, type Posting } from '../ledger/postEntries';
import { readPackagesById } from '../ledger/readPackages';
import { cancelUnsentPushes } from '../regulator/queue';
import type { Work } from '../work';
import { discrepancyRecords } from './discrepancyRecords';
import { readRuleContext } from './rules';
import { saveDiscrepancies } from './saveDiscrepancies';
import { earliest, readLatestCounts } from './submittedCounts';

export interface IncomingMovement extends Pick<
  Posting,
  'packageId' | 'kind' | 'causeId' | 'note'
> {
  id: string;
  change: number;
  at: string;
}

/** The history of each of these packages that has been counted since then. */
async function readHistories(
  work: Work,
  locationId: string,
  stock: Package[],
  since: string,
) {
  const histories = new Map<string, CountedHistory>();
  const packageIds = stock
    .filter(({ lastCountedAt }) => lastCountedAt && lastCountedAt >= since)
    .map(({ id }) => id);
  if (packageIds.length === 0) return { histories, stored: [] };

  const latest = await readLatestCounts(
    work,
    locationId,
    since,
    anyOf(submittedCounts.packageId, packageIds),
  );
  const stored = await discrepancyRecords.where(
    work,
    and(
      eq(discrepancies.locationId, locationId),
      anyOf(discrepancies.packageId, [...latest.keys()]),
      isNull(discrepancies.reversesId),
      or(
        eq(discrepancies.status, 'pending'),
        gte(discrepancies.countedAt, since),
      ),
    ),
  );
  const byPackage = groupBy(stored, ({ packageId }) => packageId);
  for (const [packageId, count] of latest) {
    const own = byPackage.get(packageId) ?? [];
    histories.set(packageId, {
      latest: {
        ...count,
        auditLineId: count.auditId && packageId,
        alsoCountedBy: [],
      },
      pending: own.find(({ status }) => status === 'pending'),
      approved: own.filter(({ status }) => status === 'approved'),
    });
  }
  return { histories, stored };
}

const toPosting = ({
  id,
  packageId,
  kind,
  change,
  causeId = id,
  note,
  at,
}: IncomingMovement): Posting => ({
  packageId,
  kind,
  change,
  causeId,
  note,
  occurredAt: at,
});

/**
 * A3: posts movements to the ledger, and evaluates again the counts that they
 * happened before. Answers with those that do not fit the book even then (L4).
 */
export async function postMovements(
  work: Work,
  locationId: string,
  movements: readonly IncomingMovement[],
) {
  if (movements.length === 0) return { refused: [] };
  await work.lock(locationId);
  const byPackage = groupBy(movements, ({ packageId }) => packageId);
  const packageIds = [...byPackage.keys()];
  const stock = indexById(await readPackagesById(work, locationId, packageIds));
  const { histories, stored } = await readHistories(
    work,
    locationId,
    [...stock.values()],
    earliest(movements.map(({ at }) => at)),
  );

  const fitted = Array.from(byPackage, ([packageId, own]) => {
    const pkg = found([stock.get(packageId)], 'Package');
    const history = histories.get(packageId);
    return {
      pkg,
      history,
      ...fitMovements(pkg.quantity, history?.approved ?? [], own),
    };
  });
  const postings = fitted.flatMap(({ accepted }) => accepted.map(toPosting));
  const refused = fitted.flatMap(fit => fit.refused);
  if (histories.size === 0) {
    await postEntries(work, locationId, postings, stock);
    return { refused };
  }

  const reversedIds = fitted
    .flatMap(({ history, accepted }) =>
      reversalsFor(history?.approved ?? [], accepted),
    )
    .map(({ original }) => original.id);
  const unsentIds = new Set(
    await cancelUnsentPushes(work, locationId, reversedIds),
  );
  // Cancelling has changed their push fields.
  const cancelled = indexById(
    await discrepancyRecords.where(
      work,
      anyOf(discrepancies.id, [...unsentIds]),
    ),
  );
  for (const discrepancy of stored)
    Object.assign(discrepancy, cancelled.get(discrepancy.id));

  const context = await readRuleContext(work, locationId);
  const judged = fitted.flatMap(({ pkg, history, accepted }) =>
    history
      ? judgeLateMovements(pkg, history, accepted, unsentIds, context)
      : [],
  );
  await saveDiscrepancies(work, locationId, stored, judged, {
    movements: postings,
    stock,
  });
  return { refused };
}
