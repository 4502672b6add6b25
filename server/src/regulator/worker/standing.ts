import { and, desc, gt, inArray } from 'drizzle-orm';

import {
  isPushOwed,
  type PushAttempt,
  type PushStanding,
  RECENT_SALES_MS,
  sumQuantities,
} from '@dispensary/domain';

import { discrepancyRecords } from '../../approvals/discrepancyRecords';
import { anyOf } from '../../db/bulk';
import { found } from '../../db/records';
import { readMany } from '../../db/rows';
import {
  discrepancies,
  ledgerEntries,
  packages,
  pushAttempts,
} from '../../db/schema';
import { readPackages } from '../../ledger/readPackages';
import type { Work } from '../../work';
import { attemptRecords } from '../attempts';
import { fromNow } from './leases';

/** What our own records say of each attempt's package. The location must be locked. */
export async function readStandings(
  work: Work,
  attempts: readonly PushAttempt[],
) {
  const ids = attempts.map(attempt => attempt.packageId);
  const items = await readPackages(work, anyOf(packages.id, ids));
  const adjustments = await discrepancyRecords.where(
    work,
    anyOf(discrepancies.packageId, ids),
  );
  const allAttempts = await attemptRecords.where(
    work,
    anyOf(pushAttempts.packageId, ids),
  );
  const { packageId, change, kind, occurredAt, id } = ledgerEntries;
  const sales = await readMany(
    work.tx,
    work.tx
      .select({ packageId, change, occurredAt })
      .from(ledgerEntries)
      .where(
        and(
          anyOf(packageId, ids),
          inArray(kind, ['sale', 'return']),
          gt(occurredAt, fromNow(-RECENT_SALES_MS)),
        ),
      )
      .orderBy(desc(occurredAt), desc(id)),
  );

  return (attempt: PushAttempt): PushStanding => {
    const ofPackage = (record: { packageId: string }) =>
      record.packageId === attempt.packageId;
    return {
      discrepancy: found(
        adjustments.filter(item => item.id === attempt.discrepancyId),
        'Discrepancy',
      ),
      item: found(
        items.filter(item => item.id === attempt.packageId),
        'Package',
      ),
      unpushed: sumQuantities(
        adjustments
          .filter(ofPackage)
          .filter(isPushOwed)
          .map(item => item.pushDelta),
      ),
      recentSales: sales.filter(ofPackage),
      otherAttempts: allAttempts.filter(
        other =>
          ofPackage(other) && other.discrepancyId !== attempt.discrepancyId,
      ),
    };
  };
}
