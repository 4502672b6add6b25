import {
  getTableColumns,
  getTableName,
  type Query,
  type SQL,
  sql,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './connect';
import { cellReaderOf, rowMakerFor } from './rows';

// Drizzle takes a parameter for each cell that it writes, and several checks for
// each that it reads. These are several times faster on thousands of rows.

/** Unless it has escapes, a JSON list of plain values is an array literal too, and is quicker to make. */
function toArrayLiteral(values: readonly unknown[]) {
  const json = JSON.stringify(values);
  return json.includes('\\') ? undefined : `{${json.slice(1, -1)}}`;
}

/** Like inArray, with one parameter however many values there are. */
export const anyOf = (
  column: PgColumn,
  values: readonly (string | number)[],
): SQL =>
  sql`${column} = any(${sql.param(toArrayLiteral(values) ?? values)}::${sql.raw(column.getSQLType())}[])`;

export const columnsOf = <Table extends PgTable, Key extends keyof Table>(
  table: Table,
  ...keys: Key[]
) => Object.fromEntries(keys.map(key => [key, table[key]])) as Pick<Table, Key>;

const isEmptyList = (cell: unknown) => Array.isArray(cell) && cell.length === 0;

/** A select that yields the rows. Each column travels as one array, or as one value if all agree. */
function incoming(
  table: PgTable,
  rows: readonly Record<string, unknown>[],
  keys = Object.keys(rows[0]!),
) {
  const values: unknown[] = [];
  const sources = new Map<unknown, Record<string, string>>();
  /** Columns that are alike, as a raw and a carried count mostly are, travel once. */
  function send(value: unknown, type: string) {
    const byType = sources.get(value) ?? {};
    sources.set(value, byType);
    return (byType[type] ??= `$${values.push(value)}::${type}`);
  }

  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => keys.includes(key))
    .map(([key, column], index) => {
      const encode = (cell: unknown) =>
        cell == null ? null : column.mapToDriverValue(cell);
      const name = `"${column.keyAsName ? toSnakeCase(key) : column.name}"`;
      const cells = rows.map(row => row[key]);
      const type = column.getSQLType();
      // The first column gives the number of rows.
      const isUniform =
        index > 0 &&
        (cells.every(cell => cell === cells[0]) || cells.every(isEmptyList));
      if (isUniform) return { name, source: send(encode(cells[0]), type) };

      const isList = type.endsWith('[]');
      const isPlain = !isList && type !== 'jsonb';
      const array = send(
        (isPlain && toArrayLiteral(cells)) || cells.map(encode),
        // Unnesting would flatten lists, so they travel as text.
        isList ? 'text[]' : `${type}[]`,
      );
      return { name, source: `unnest(${array})::${type}` };
    });
  return {
    names: columns.map(({ name }) => name),
    select: `select ${columns.map(({ source }) => source)}`,
    values,
  };
}

/** Inserts in order. The first row's keys choose the columns; the other columns take their defaults. */
export async function insertMany<Table extends PgTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  { returningIds = false } = {},
) {
  if (rows.length === 0) return [];
  const { names, select, values } = incoming(table, rows);
  const result = await tx.$client.query<{ id: string }>(
    `insert into ${getTableName(table)} (${names}) ${select} ${returningIds ? 'returning id' : ''}`,
    values,
  );
  return result.rows.map(({ id }) => id);
}

/** Updates these columns by id, or else those that the first row has. */
export async function updateMany<Table extends PgTable & { id: PgColumn }>(
  tx: Db,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
  keys?: (keyof Table['$inferInsert'] & string)[],
) {
  if (rows.length === 0) return;
  const { names, select, values } = incoming(
    table,
    rows,
    keys && ['id', ...keys],
  );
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

/** Gives what awaiting the select would. */
export async function readMany<Row>(tx: Db, query: FlatSelect<Row>) {
  const { sql: text, params: values } = query.toSQL();
  const { rows } = await tx.$client.query({
    text,
    values,
    rowMode: 'array',
    types: { getTypeParser: cellReaderOf },
  });
  return rows.map(rowMakerFor<Row>(Object.keys(query._.selectedFields)));
}
