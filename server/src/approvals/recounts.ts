import { and, eq } from 'drizzle-orm';

import { type Discrepancy, unique, withEvent } from '@dispensary/domain';

import { createAudit } from '../audits/createAudit';
import { audits } from '../db/schema';
import type { Work } from '../work';
import { signatureOf } from './signature';

/** Opens one audit of the packages of these discrepancies, unless theirs is open already. */
export async function withRecount(
  work: Work,
  locationId: string,
  discrepancies: Discrepancy[],
) {
  const open = await work.tx
    .select({ id: audits.id })
    .from(audits)
    .where(and(eq(audits.locationId, locationId), eq(audits.status, 'open')));
  const openIds = new Set<string | null>(open.map(({ id }) => id));
  const isDue = ({ recountAuditId }: Discrepancy) =>
    !openIds.has(recountAuditId);
  const packageIds = unique(
    discrepancies.filter(isDue).map(({ packageId }) => packageId),
  );
  if (packageIds.length === 0) return discrepancies;

  const audit = await createAudit(work, { locationId, packageIds });
  return discrepancies.map(discrepancy =>
    isDue(discrepancy)
      ? withEvent(
          { ...discrepancy, recountAuditId: audit.id },
          { ...signatureOf(work), kind: 'recountRequested' },
        )
      : discrepancy,
  );
}
