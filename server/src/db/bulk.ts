import {
  Column,
  getTableColumns,
  getTableName,
  is,
  type Query,
  type SQL,
  sql,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './connect';

// Drizzle takes a parameter for each cell that it writes, and several checks for
// each that it reads. These are several times faster on thousands of rows.

/** Like inArray, with one parameter however many values there are. */
export const anyOf = (
  column: PgColumn,
  values: readonly (string | number)[],
): SQL =>
  sql`${column} = any(${sql.param(values)}::${sql.raw(column.getSQLType())}[])`;

export const columnsOf = <Table extends PgTable, Key extends keyof Table>(
  table: Table,
  ...keys: Key[]
) => Object.fromEntries(keys.map(key => [key, table[key]])) as Pick<Table, Key>;

/** Their values need no escapes, so a JSON list is also an array literal. */
const PLAIN_TYPES = /^(uuid|numeric|timestamp|integer|bigint|boolean)[^[]*$/;

/** A select that yields the rows. Each column travels as one array, or as one value if all agree. */
function incoming(table: PgTable, rows: readonly Record<string, unknown>[]) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => key in rows[0]!)
    .map(([key, column], index) => {
      const encode = (cell: unknown) =>
        cell == null ? null : column.mapToDriverValue(cell);
      const cells = rows.map(row => row[key]);
      const type = column.getSQLType();
      const parameter = `$${index + 1}`;
      // The first column gives the number of rows.
      const isUniform = index > 0 && cells.every(cell => cell === cells[0]);
      // Unnesting would flatten arrays, so they travel as text.
      const each = type.endsWith('[]')
        ? `unnest(${parameter}::text[])`
        : `unnest(${parameter}::${type}[])`;
      return {
        name: `"${column.keyAsName ? toSnakeCase(key) : column.name}"`,
        source: `${isUniform ? parameter : each}::${type}`,
        value: isUniform
          ? encode(cells[0])
          : PLAIN_TYPES.test(type)
            ? `{${JSON.stringify(cells).slice(1, -1)}}`
            : cells.map(encode),
      };
    });
  return {
    names: columns.map(({ name }) => name),
    select: `select ${columns.map(({ source }) => source)}`,
    values: columns.map(({ value }) => value),
  };
}

/** Inserts in order. The first row's keys choose the columns; the other columns take their defaults. */
export async function insertMany<Table extends PgTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  suffix = '',
) {
  if (rows.length === 0) return [];
  const { names, select, values } = incoming(table, rows);
  const result = await tx.$client.query(
    `insert into ${getTableName(table)} (${names}) ${select} ${suffix}`,
    values,
  );
  return result.rows;
}

/** Updates by id. The first row's keys choose the columns. */
export async function updateMany<Table extends PgTable & { id: PgColumn }>(
  tx: Db,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
) {
  if (rows.length === 0) return;
  const { names, select, values } = incoming(table, rows);
  const changes = names
    .filter(name => name !== '"id"')
    .map(name => `${name} = incoming.${name}`);
  await tx.$client.query(
    `update ${getTableName(table)} as stored set ${changes} from (${select}) as incoming(${names}) where stored.id = incoming.id`,
    values,
  );
}

interface FlatSelect<Row> {
  _: { selectedFields: object; result: Row[] };
  toSQL(): Query;
}

/** Gives what awaiting the select would. Each row is JSON, parsed while the database makes the next. */
export async function readMany<Row>(tx: Db, query: FlatSelect<Row>) {
  const { sql: select, params } = query.toSQL();
  const fields = Object.entries(query._.selectedFields);
  const names = fields.map(([key]) => `"${key}"`);
  const cells = fields.map(([key, field]) =>
    is(field, Column) && field.getSQLType().startsWith('timestamp')
      ? `to_char("${key}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${key}"`
      : `"${key}"`,
  );
  const { rows } = await tx.$client.query<{ item: Row }>(
    `select row_to_json(item) as item from (select ${cells} from (${select}) as found(${names})) as item`,
    params,
  );
  return rows.map(row => row.item);
}
