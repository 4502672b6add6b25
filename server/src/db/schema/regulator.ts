import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { PushAttempt, ReasonMapping } from '@dispensary/domain';

import { users } from './accounts';
import { locations } from './catalog';
import { id, orgId, quantity, time, version } from './columns';

export const regulatorConnections = pgTable('regulator_connections', {
  orgId: orgId().primaryKey(),
  address: text().notNull(),
  sealedVendorKey: text().notNull(),
  sealedUserKey: text().notNull(),
  standIn: boolean().notNull(),
  updatedAt: time().notNull(),
  updatedByName: text().notNull(),
});

export const regulatorUserKeys = pgTable('regulator_user_keys', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  orgId: orgId(),
  sealedUserKey: text().notNull(),
});

export const regulatorReasons = pgTable('regulator_reasons', {
  locationId: uuid()
    .primaryKey()
    .references(() => locations.id),
  orgId: orgId(),
  mapping: jsonb().$type<ReasonMapping>().notNull(),
});

/** Both the record of pushes and their queue. */
export const pushAttempts = pgTable(
  'push_attempts',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    discrepancyId: uuid().notNull(),
    packageId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    request: text().$type<PushAttempt['request']>().notNull(),
    requestedBy: uuid().notNull(),
    requestedByName: text().notNull(),
    requestedAt: time().notNull(),
    sendNumber: integer().notNull(),
    state: text().$type<PushAttempt['state']>().notNull(),
    message: text(),
    change: quantity(),
    difference: quantity(),
    book: quantity(),
    regulatorBefore: quantity(),
    regulatorAfter: quantity(),
    sent: jsonb().$type<PushAttempt['sent']>(),
    sentAt: time(),
    settlesAt: time(),
    finishedAt: time(),
    standIn: boolean().notNull(),
    /** When a worker may next take it. While one holds it, when that lease ends. */
    dueAt: time().notNull(),
    lease: uuid(),
    version: version(),
  },
  table => {
    const open = sql`${table.state} in ('queued', 'sent')`;
    return [
      index('push_attempts_discrepancy').on(table.discrepancyId),
      index('push_attempts_package').on(table.packageId),
      index('push_attempts_queue').on(table.sequence).where(open),
      uniqueIndex('push_attempts_one_open').on(table.discrepancyId).where(open),
    ];
  },
);
