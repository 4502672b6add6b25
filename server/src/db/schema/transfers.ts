import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Transfer, TransferLine } from '@dispensary/domain';

import { locations } from './catalog';
import { id, orgId, time, version } from './columns';

export const transfers = pgTable(
  'transfers',
  {
    id: id(),
    orgId: orgId(),
    fromLocationId: uuid()
      .notNull()
      .references(() => locations.id),
    fromLocationName: text().notNull(),
    toLocationId: uuid()
      .notNull()
      .references(() => locations.id),
    toLocationName: text().notNull(),
    lines: jsonb().$type<TransferLine[]>().notNull(),
    status: text().$type<Transfer['status']>().notNull(),
    note: text().notNull(),
    manifestNumber: text().notNull(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    createdAt: time().notNull(),
    sentAt: time(),
    receivedAt: time(),
    /** A transfer belongs to two locations, so it counts its own changes. */
    version: integer().notNull(),
    fromVersion: version(),
    toVersion: version(),
  },
  table => [
    index('transfers_from').on(table.fromLocationId),
    index('transfers_to').on(table.toLocationId),
  ],
);
