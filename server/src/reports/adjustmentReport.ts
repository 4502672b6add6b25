import { and, eq } from 'drizzle-orm';

import type { DateRange } from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { discrepancies } from '../db/schema';
import type { Work } from '../work';
import { byProduct, describeNetChange, discrepancyColumns } from './columns';
import { readLetterhead } from './letterhead';
import { type Report, tableOf } from './render';

export async function adjustmentReport(
  work: Work,
  locationId: string,
  range: DateRange,
): Promise<Report> {
  const head = await readLetterhead(work, locationId);
  const approved = await discrepancyRecords.where(
    work,
    and(
      eq(discrepancies.locationId, locationId),
      eq(discrepancies.status, 'approved'),
      head.within(discrepancies.decidedAt, range),
    ),
  );
  approved.sort(
    (a, b) => a.decidedAt?.localeCompare(b.decidedAt ?? '') || byProduct(a, b),
  );

  return {
    title: `Adjustment log: ${range.from} to ${range.to}`,
    filename: `Adjustments ${head.location.name} ${range.from} to ${range.to}`,
    facts: [...head.facts, ['Net change', describeNetChange(approved)]],
    tables: [tableOf('Adjustments', approved, discrepancyColumns(head))],
    signatures: ['Manager', 'Witness'],
  };
}
