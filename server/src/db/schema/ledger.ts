import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { LedgerKind, PackageStatus } from '@dispensary/domain';

import { orgId, quantity, time, version } from './columns';

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    packageId: uuid().notNull(),
    kind: text().$type<LedgerKind>().notNull(),
    change: quantity().notNull(),
    balance: quantity().notNull(),
    roomId: uuid(),
    status: text().$type<PackageStatus>().notNull(),
    fromRoomId: uuid(),
    actorId: text().notNull(),
    actorName: text().notNull(),
    causeId: text(),
    note: text().notNull(),
    occurredAt: time().notNull(),
    recordedAt: time().notNull(),
    version: version(),
  },
  table => [
    index('ledger_entries_package').on(table.packageId),
    index('ledger_entries_time').on(table.locationId, table.occurredAt),
    index('ledger_entries_outbound')
      .on(table.locationId, table.id)
      .where(sql`${table.kind} in ('adjustment', 'move')`),
  ],
);

/** Lets a device that was offline learn that a package has left its location. */
export const packageDepartures = pgTable(
  'package_departures',
  {
    orgId: orgId(),
    locationId: uuid().notNull(),
    packageId: uuid().notNull(),
    version: version(),
  },
  table => [primaryKey({ columns: [table.locationId, table.packageId] })],
);
