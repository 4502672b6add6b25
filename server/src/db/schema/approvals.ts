import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ApprovalRules, Discrepancy } from '@dispensary/domain';

import { id, orgId, quantity, time, unitCost, version } from './columns';

const countColumns = () => ({
  orgId: orgId(),
  locationId: uuid().notNull(),
  auditId: uuid(),
  transferId: uuid(),
  packageId: uuid().notNull(),
  roomId: uuid(),
  expectedQty: quantity().notNull(),
  rawQty: quantity().notNull(),
  countedQty: quantity().notNull(),
  countedBy: text().notNull(),
  countedByName: text().notNull(),
  countedAt: time().notNull(),
});

/** One row for each counted package of a submitted audit or a received transfer. */
export const submittedCounts = pgTable(
  'submitted_counts',
  {
    id: uuid().notNull(),
    ...countColumns(),
    /** Earlier than `countedAt` when the count is made of several entries. */
    begunAt: time().notNull(),
    /** A2: a later count had been submitted already. */
    outdated: boolean().notNull().default(false),
    /** A2: a person turned it down. */
    rejected: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.packageId, table.id] }),
    index('submitted_counts_audit').on(table.auditId),
  ],
);

export const discrepancies = pgTable(
  'discrepancies',
  {
    id: id(),
    ...countColumns(),
    countId: uuid().notNull(),
    auditLineId: text(),
    delta: quantity().notNull(),
    reason: text().$type<Discrepancy['reason']>().notNull(),
    note: text().notNull(),
    missing: boolean().notNull(),
    foundInRoomId: uuid(),
    alsoCountedBy: text().array().notNull(),
    tag: text().notNull(),
    productName: text().notNull(),
    category: text().notNull(),
    unitOfMeasure: text().$type<Discrepancy['unitOfMeasure']>().notNull(),
    unitCost: unitCost(),
    createdAt: time().notNull(),
    otherCounts: jsonb().$type<Discrepancy['otherCounts']>().notNull(),
    importedSince: quantity().notNull(),
    holds: text().array().$type<Discrepancy['holds']>().notNull(),
    status: text().$type<Discrepancy['status']>().notNull(),
    decidedBy: text(),
    decidedByName: text(),
    decidedAt: time(),
    rule: text().$type<NonNullable<Discrepancy['rule']>>(),
    ruleLimit: quantity(),
    comment: text(),
    firstApprovedBy: text(),
    replacedById: uuid(),
    reversesId: uuid(),
    reversedDelta: quantity().notNull(),
    recountAuditId: uuid(),
    notice: jsonb().$type<NonNullable<Discrepancy['notice']>>(),
    events: jsonb().$type<Discrepancy['events']>().notNull(),
    pushDelta: quantity().notNull(),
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
    uniqueIndex('discrepancies_one_pending')
      .on(table.packageId)
      .where(sql`status = 'pending'`),
    check(
      'discrepancies_delta',
      sql`delta = counted_qty - expected_qty and delta <> 0`,
    ),
    check(
      'discrepancies_decision',
      sql`(status = 'pending') = (decided_by is null)`,
    ),
    check(
      'discrepancies_push',
      sql`status = 'approved' or (push_status = 'none' and push_delta = 0)`,
    ),
  ],
);

/** An organization's newest row holds its settings, so none can change off the record. */
export const ruleChanges = pgTable(
  'rule_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    orgId: orgId(),
    at: time().notNull(),
    by: text().notNull(),
    byName: text().notNull(),
    before: jsonb().$type<ApprovalRules>().notNull(),
    after: jsonb().$type<ApprovalRules>().notNull(),
  },
  table => [index('rule_changes_org').on(table.orgId, table.id)],
);
