import { and, eq, notExists } from 'drizzle-orm';

import { anyOf } from '../db/bulk';
import { audits, discrepancies } from '../db/schema';
import type { Work } from '../work';
import { auditRecords } from './auditRecords';

/** A5: completes those of the submitted audits that have no pending discrepancy left. */
export async function completeDecidedAudits(
  work: Work,
  locationId: string,
  auditIds: readonly string[],
) {
  if (auditIds.length === 0) return [];
  const version = await work.lock(locationId);
  const pending = work.tx
    .select({ id: discrepancies.id })
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.locationId, locationId),
        eq(discrepancies.auditId, audits.id),
        eq(discrepancies.status, 'pending'),
      ),
    );
  const completed = await work.tx
    .update(audits)
    .set({ status: 'completed', version })
    .where(
      and(
        anyOf(audits.id, auditIds),
        eq(audits.locationId, locationId),
        eq(audits.status, 'submitted'),
        notExists(pending),
      ),
    )
    .returning(auditRecords.columns);
  work.publish(locationId, { audits: completed });
  return completed;
}
