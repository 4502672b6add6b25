import {
  Column,
  getTableColumns,
  is,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './connect';

// Rows travel as one JSON value: several times faster than a parameter for each cell.

const list = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);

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

function recordset(table: PgTable, rows: readonly object[], first: object) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => key in first)
    .map(([key, column]) => ({
      key: sql.identifier(key),
      name: sql.identifier(column.keyAsName ? toSnakeCase(key) : column.name),
      type: sql.raw(column.getSQLType()),
      primary: column.primary,
    }));
  const shape = list(columns.map(({ key, type }) => sql`${key} ${type}`));
  return {
    columns,
    source: sql`json_to_recordset(${JSON.stringify(rows)}::json) as incoming(${shape})`,
  };
}

/** Inserts in order. The first row's keys choose the columns; the other columns take their defaults. */
export async function insertMany<Table extends PgTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  suffix: SQL = sql``,
) {
  if (!rows[0]) return [];
  const { columns, source } = recordset(table, rows, rows[0]);
  const names = list(columns.map(column => column.name));
  const result = await tx.execute(
    sql`insert into ${table} (${names}) select * from ${source} ${suffix}`,
  );
  return result.rows;
}

/** Updates by id. The first row's keys choose the columns. */
export async function updateMany<Table extends PgTable & { id: PgColumn }>(
  tx: Db,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
) {
  if (!rows[0]) return;
  const { columns, source } = recordset(table, rows, rows[0]);
  const changes = list(
    columns
      .filter(column => !column.primary)
      .map(({ name, key }) => sql`${name} = incoming.${key}`),
  );
  await tx.execute(
    sql`update ${table} set ${changes} from ${source} where ${table.id} = incoming.id`,
  );
}

interface FlatSelect<Row> extends SQLWrapper {
  _: { selectedFields: object; result: Row[] };
}

/** Gives what awaiting the select would, without decoding each cell in JavaScript. */
export async function readMany<Row>(tx: Db, query: FlatSelect<Row>) {
  const fields = Object.entries(query._.selectedFields);
  const names = list(fields.map(([key]) => sql.identifier(key)));
  const values = list(
    fields.map(([key, field]) => {
      const name = sql.identifier(key);
      return is(field, Column) && field.getSQLType().startsWith('timestamp')
        ? sql`to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${name}`
        : name;
    }),
  );
  const { rows } = await tx.execute<{ items: Row[] | null }>(
    sql`select json_agg(item) as items from (select ${values} from (${query.getSQL()}) as found(${names})) as item`,
  );
  return rows[0]?.items ?? [];
}
