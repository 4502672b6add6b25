import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { PackageStatus, UnitOfMeasure } from '@dispensary/domain';

import { organizations } from './accounts';
import { id, orgId, quantity, time, unitCost, version } from './columns';

export const locations = pgTable(
  'locations',
  {
    id: id(),
    orgId: orgId().references(() => organizations.id),
    name: text().notNull(),
    licenseNumber: text().notNull(),
    active: boolean().notNull().default(true),
    timeZone: text().notNull(),
    countEveryDays: integer().notNull().default(30),
    /** Raised, and so locked, by every transaction that writes to the location. */
    version: version().default(0),
    /** A device that synced before this version may hold records that a restore undid. */
    restoredAtVersion: version().default(0),
  },
  table => [
    uniqueIndex('locations_name').on(table.orgId, sql`lower(${table.name})`),
  ],
);

export const rooms = pgTable(
  'rooms',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    version: version(),
  },
  table => [
    uniqueIndex('rooms_name').on(table.locationId, sql`lower(${table.name})`),
  ],
);

export const products = pgTable(
  'products',
  {
    id: id(),
    orgId: orgId(),
    sku: text().notNull(),
    name: text().notNull(),
    unitOfMeasure: text().$type<UnitOfMeasure>().notNull(),
    category: text().notNull(),
    barcodes: text().array().notNull().default([]),
    unitCost: unitCost(),
  },
  table => [
    index('products_org').on(table.orgId),
    uniqueIndex('products_sku')
      .on(table.orgId, sql`upper(${table.sku})`)
      .where(sql`${table.sku} <> ''`),
  ],
);

export const packages = pgTable(
  'packages',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    roomId: uuid().references(() => rooms.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    tag: text().notNull(),
    quantity: quantity().notNull(),
    status: text().$type<PackageStatus>().notNull(),
    updatedAt: time().notNull(),
    version: version(),
    unitCost: unitCost(),
    /** The unit's full name at the regulator, when it is not Each or Grams. */
    regulatorUnit: text(),
    sourceTags: text().array().notNull().default([]),
    alsoInRoomIds: uuid().array().notNull().default([]),
    tare: quantity(),
    lastCountedAt: time(),
    parentId: uuid(),
    provisionalTag: boolean().notNull().default(false),
    /** I2: movements before this time are already in the imported quantity. */
    checkpointAt: time(),
  },
  // No index holds a column that a sale or count changes, which keeps updates cheap.
  table => [
    uniqueIndex('packages_tag').on(table.tag, table.orgId),
    index('packages_location').on(table.locationId, table.id),
    index('packages_product').on(table.productId),
    check('packages_not_negative', sql`${table.quantity} >= 0`),
    check(
      'packages_status',
      sql`${table.status} = case when ${table.roomId} is null then 'inTransit' when ${table.quantity} = 0 then 'depleted' else 'active' end`,
    ),
  ],
);
