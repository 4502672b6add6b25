import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type {
  FeedMovement,
  MovementStatus,
  ReportedKind,
} from '@dispensary/domain';

import { locations } from './catalog';
import { id, orgId, quantity, time } from './columns';

export const movements = pgTable(
  'movements',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    externalId: text().notNull(),
    source: text().$type<FeedMovement['source']>().notNull(),
    tag: text().notNull(),
    kind: text().$type<ReportedKind>().notNull(),
    quantity: quantity().notNull(),
    at: time().notNull(),
    receivedAt: time().notNull(),
    status: text().$type<MovementStatus>().notNull(),
    reason: text(),
    resolvedBy: text(),
    resolvedAt: time(),
  },
  table => [
    uniqueIndex('movements_external_id').on(table.externalId, table.locationId),
    index('movements_time').on(table.locationId, table.at),
    index('movements_needing_attention')
      .on(table.locationId)
      .where(sql`${table.status} = 'needsAttention'`),
  ],
);

export const feedKeys = pgTable(
  'feed_keys',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    name: text().notNull(),
    keyHash: text().notNull(),
    ending: text().notNull(),
    createdBy: text().notNull(),
    createdAt: time().notNull(),
    lastUsedAt: time(),
    revokedAt: time(),
  },
  table => [uniqueIndex('feed_keys_hash').on(table.keyHash)],
);
