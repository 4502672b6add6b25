import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Audit } from '@dispensary/domain';

import { id, orgId, quantity, time, version } from './columns';

export const audits = pgTable(
  'audits',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    roomId: uuid(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    status: text().$type<Audit['status']>().notNull(),
    startedAt: time().notNull(),
    finishedAt: time(),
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
    code: text().notNull(),
    quantity: quantity(),
    countedAt: time().notNull(),
    version: version(),
  },
  table => [index('count_entries_audit').on(table.auditId, table.version)],
);
