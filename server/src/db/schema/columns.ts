import { sql } from 'drizzle-orm';
import { bigint, customType, numeric, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** Filled in from the transaction, and checked by row-level security. */
export const orgId = () =>
  uuid()
    .notNull()
    .default(sql`current_setting('app.org_id')::uuid`);

/** Exact hundredths. */
export const quantity = () =>
  numeric({ precision: 14, scale: 2, mode: 'number' });

export const unitCost = () =>
  numeric({ precision: 14, scale: 4, mode: 'number' });

export const time = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** The version of the record's location when the record last changed. */
export const version = () => bigint({ mode: 'number' }).notNull();
