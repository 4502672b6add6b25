import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Audit, AuditKind, EntryKind, Reason } from '@dispensary/domain';

import { id, orgId, quantity, time, version } from './columns';

export const audits = pgTable(
  'audits',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    kind: text().$type<AuditKind>().notNull(),
    roomId: uuid(),
    category: text(),
    packageIds: uuid().array(),
    blind: boolean().notNull(),
    followsAuditId: uuid(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    status: text().$type<Audit['status']>().notNull(),
    startedAt: time().notNull(),
    finishedAt: time(),
    finishedBy: text(),
    finishedByName: text(),
    note: text().notNull(),
    countedPackages: integer(),
    totalPackages: integer(),
    differingPackages: integer(),
    version: version(),
  },
  table => [index('audits_location').on(table.locationId)],
);

export const countEntries = pgTable(
  'count_entries',
  {
    id: id(),
    orgId: orgId(),
    auditId: uuid().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    code: text().notNull(),
    packageId: uuid(),
    productId: uuid(),
    quantity: quantity(),
    tare: quantity(),
    unitId: text(),
    roomId: uuid(),
    targetIds: uuid().array(),
    asOf: time(),
    reason: text().$type<Reason>(),
    note: text(),
    countedBy: text().notNull(),
    countedByName: text().notNull(),
    countedAt: time().notNull(),
    version: version(),
    position: integer().notNull(),
  },
  table => [index('count_entries_audit').on(table.auditId, table.version)],
);
