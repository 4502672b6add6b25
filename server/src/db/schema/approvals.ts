import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Discrepancy, Reason } from '@dispensary/domain';

import { id, orgId, quantity, time, unitCost, version } from './columns';

const countColumns = () => ({
  id: id(),
  orgId: orgId(),
  locationId: uuid().notNull(),
  auditId: uuid(),
  transferId: uuid(),
  packageId: uuid().notNull(),
  roomId: uuid(),
  expectedQty: quantity().notNull(),
  countedQty: quantity().notNull(),
  countedBy: text().notNull(),
  countedByName: text().notNull(),
  countedAt: time().notNull(),
});

/** One row for each counted package of a submitted audit or a received transfer. */
export const submittedCounts = pgTable(
  'submitted_counts',
  { ...countColumns(), rawQty: quantity().notNull() },
  table => [
    index('submitted_counts_package').on(table.packageId),
    index('submitted_counts_audit').on(table.auditId),
  ],
);

export const discrepancies = pgTable(
  'discrepancies',
  {
    ...countColumns(),
    auditLineId: text(),
    delta: quantity().notNull(),
    reason: text().$type<Reason>().notNull(),
    note: text().notNull(),
    unitCost: unitCost(),
    createdAt: time().notNull(),
    status: text().$type<Discrepancy['status']>().notNull(),
    decidedBy: text(),
    decidedByName: text(),
    decidedAt: time(),
    pushStatus: text()
      .$type<Discrepancy['pushStatus']>()
      .notNull()
      .default('none'),
    pushError: text(),
    pushedAt: time(),
    pushClosedAt: time(),
    pushedToStandIn: boolean().notNull().default(false),
    version: version(),
  },
  table => [
    index('discrepancies_location').on(table.locationId),
    index('discrepancies_package').on(table.packageId),
  ],
);
