import { hash } from 'node:crypto';

import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { toArrayParameter } from './arrays';
import type { Db } from './connect';

// Drizzle takes a parameter for each cell. These are several times faster on thousands of rows.

/** Like inArray, with one parameter however many values there are. */
export function anyOf(
  column: PgColumn,
  values: readonly (string | number)[],
): SQL {
  const type = column.getSQLType();
  return sql`${column} = any(${sql.param(toArrayParameter(values, type) ?? values)}::${sql.raw(type)}[])`;
}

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
  const send = (value: unknown, type: string) =>
    `$${values.push(value)}::${type}`;
  const sent: { type: string; cells: unknown[]; source: string }[] = [];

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

      // Columns that are alike, as a raw and a carried count mostly are, travel once.
      const twin = sent.find(
        other =>
          other.type === type &&
          other.cells.every((cell, row) => cell === cells[row]),
      );
      if (twin) return { name, source: twin.source };

      const array = send(
        toArrayParameter(cells, type) ?? cells.map(encode),
        // Unnesting would flatten lists, so they travel as text.
        type.endsWith('[]') ? 'text[]' : `${type}[]`,
      );
      const source = `unnest(${array})::${type}`;
      sent.push({ type, cells, source });
      return { name, source };
    });
  return {
    names: columns.map(({ name }) => name),
    sources: columns.map(({ source }) => source),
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
  const { names, sources, values } = incoming(table, rows);
  // As a default, this would be worked out for each row.
  if ('orgId' in table && !names.includes('"org_id"')) {
    names.push('"org_id"');
    sources.push('(select current_org_id())');
  }
  const text = `insert into ${getTableName(table)} (${names}) select ${sources} ${returningIds ? 'returning id' : ''}`;
  // Planning takes longer than inserting one row, so a connection keeps the plan.
  const name = rows.length === 1 ? hash('sha1', text) : undefined;
  const result = await tx.$client.query<{ id: string }>({ name, text, values });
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
  const { names, sources, values } = incoming(
    table,
    rows,
    keys && ['id', ...keys],
  );
  const changes = names
    .filter(name => name !== '"id"')
    .map(name => `${name} = incoming.${name}`);
  await tx.$client.query(
    `update ${getTableName(table)} as stored set ${changes} from (select ${sources}) as incoming(${names}) where stored.id = incoming.id`,
    values,
  );
}
