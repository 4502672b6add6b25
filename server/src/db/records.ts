import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { idSchema, type PageQuery } from '@dispensary/domain';

import { invalid, notFound } from '../http/errors';
import type { Work } from '../work';
import { anyOf } from './bulk';
import { readerOf } from './rows';

/** The one row that a query must have found. */
export function found<Row>([row]: Row[], what: string) {
  if (row === undefined) throw notFound(what);
  return row;
}

export const badCursor = () =>
  invalid('cursor', 'is not a cursor from this list');

export function checkCursor(cursor: string) {
  if (!idSchema.safeParse(cursor).success) throw badCursor();
  return cursor;
}

export const afterCursor = (idColumn: PgColumn, cursor: string | undefined) =>
  cursor === undefined ? undefined : gt(idColumn, checkCursor(cursor));

/** Makes a page of rows that were read with a limit one higher. */
export function toPage<Row extends { id: string | number }>(
  rows: Row[],
  limit: number,
) {
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? String(items.at(-1)?.id) : null,
  };
}

/** Rows of that location, or of every location that the actor may use. */
export function atLocation(
  work: Work,
  column: PgColumn,
  locationId: string | undefined,
) {
  if (locationId === undefined) return anyOf(column, work.actor.locationIds);
  work.requireLocation(locationId);
  return eq(column, locationId);
}

/** Reads a table's rows as the API's records: the columns that the record's schema names. */
export function recordsOf<
  Table extends PgTable & { id: PgColumn },
  Key extends keyof Table['$inferSelect'] & string,
>(table: Table, schema: { shape: Record<Key, unknown> }, what: string) {
  type Item = Pick<Table['$inferSelect'], Key> & { id: string };
  const columns: Record<string, PgColumn> = Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([key]) => key in schema.shape,
    ),
  );
  const read = readerOf(builder =>
    builder.select(columns).from(table as PgTable),
  );
  const where = ({ tx }: Work, filter?: SQL) =>
    read(tx, filter) as Promise<Item[]>;

  return {
    columns: columns as Pick<Table['_']['columns'], Key>,
    where,
    /** For a create that may be a repeat. */
    find: async (work: Work, id: string | undefined) =>
      id ? (await where(work, eq(table.id, id)))[0] : undefined,
    get: async (work: Work, id: string) =>
      found(await where(work, eq(table.id, id)), what),
    async page(work: Work, { limit, cursor }: PageQuery, filter?: SQL) {
      const rows = await read(
        work.tx,
        and(filter, afterCursor(table.id, cursor)),
        { by: table.id, limit: limit + 1 },
      );
      return toPage(rows as Item[], limit);
    },
  };
}

/** The same for records of one location, which the actor must have access to. */
export function locationRecordsOf<
  Table extends PgTable & {
    id: PgColumn;
    locationId: PgColumn;
    version: PgColumn;
  },
  Key extends keyof Table['$inferSelect'] & string,
>(table: Table, schema: { shape: Record<Key, unknown> }, what: string) {
  const records = recordsOf(table, schema, what);
  type Item = Awaited<ReturnType<typeof records.get>> & { locationId: string };

  async function find(work: Work, id: string | undefined) {
    const item = (await records.find(work, id)) as Item | undefined;
    if (item) work.requireLocation(item.locationId);
    return item;
  }

  return {
    ...records,
    find,
    get: async (work: Work, id: string) => found([await find(work, id)], what),
    page: (
      work: Work,
      query: PageQuery & { locationId?: string },
      filter?: SQL,
    ) =>
      records.page(
        work,
        query,
        and(atLocation(work, table.locationId, query.locationId), filter),
      ),
    changedSince: (
      work: Work,
      locationId: string,
      since: number,
      filter?: SQL,
    ) =>
      records.where(
        work,
        and(eq(table.locationId, locationId), gt(table.version, since), filter),
      ),
  };
}
