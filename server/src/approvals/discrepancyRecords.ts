import { and, eq } from 'drizzle-orm';

import {
  type api,
  discrepancySchema,
  type ParsedQueryOf,
} from '@dispensary/domain';

import { locationRecordsOf } from '../db/records';
import { discrepancies } from '../db/schema';
import type { Work } from '../work';

export const discrepancyRecords = locationRecordsOf(
  discrepancies,
  discrepancySchema,
  'Discrepancy',
);

export const readPending = (work: Work, locationId: string) =>
  discrepancyRecords.where(
    work,
    and(
      eq(discrepancies.locationId, locationId),
      eq(discrepancies.status, 'pending'),
    ),
  );

export function listDiscrepancies(
  work: Work,
  query: ParsedQueryOf<typeof api.listDiscrepancies>,
) {
  const filters = (
    ['status', 'auditId', 'transferId', 'packageId'] as const
  ).map(field => {
    const value = query[field];
    return value === undefined ? undefined : eq(discrepancies[field], value);
  });
  return discrepancyRecords.page(work, query, and(...filters));
}
