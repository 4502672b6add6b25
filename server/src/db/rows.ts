import { once } from 'node:events';

import { type Query, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, PgDialect, QueryBuilder } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { CASING, type Db } from './connect';

type CellReader = (text: string) => unknown;

const { INT8, NUMERIC, TEXT, TIMESTAMPTZ, UUID } = pg.types.builtins;
const TEXT_ARRAY = 1009;
const UUID_ARRAY = 2951;

/** "2027-01-31 09:00:00.123+00" needs no Date, which costs more than the rest of a row. */
const readTime = (text: string) =>
  text.length === 26 && text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 23)}Z`
    : new Date(text).toISOString();

/** Most cells repeat the one above them. Sharing it leaves less to convert, and less garbage to move. */
function sharingRepeats(read: CellReader): CellReader {
  let lastText: string | undefined;
  let lastValue: unknown;
  return text => {
    if (text !== lastText) {
      lastText = text;
      lastValue = read(text);
    }
    return lastValue;
  };
}

/** Turns the text of one column into the values that records hold. */
function cellReaderOf(type: number): CellReader {
  if (type === NUMERIC || type === INT8) return Number;
  if (type === TIMESTAMPTZ) return sharingRepeats(readTime);
  if (type === TEXT || type === UUID) return sharingRepeats(String);
  const read: CellReader = pg.types.getTypeParser(type);
  return type === TEXT_ARRAY || type === UUID_ARRAY
    ? text => (text === '{}' ? [] : read(text))
    : read;
}

const rowMakers = new Map<string, unknown>();

/** A literal makes rows that are several times quicker to build and copy. Its keys come from our own selects. */
function rowMakerFor<Row>(keys: string[]) {
  const literal = `{${keys.map((key, index) => `${JSON.stringify(key)}: cells[${index}]`)}}`;
  if (!rowMakers.has(literal))
    rowMakers.set(literal, new Function('cells', `return ${literal}`));
  return rowMakers.get(literal) as (cells: unknown[]) => Row;
}

interface FlatSelect<Row> {
  _: { selectedFields: object; result: Row[] };
  toSQL(): Query;
}

/** Gives what awaiting the select would, without Drizzle's several checks of each cell. */
export async function readMany<Row>(tx: Db, query: FlatSelect<Row>) {
  const { sql: text, params: values } = query.toSQL();
  const config: pg.QueryArrayConfig = {
    text,
    values,
    rowMode: 'array',
    types: { getTypeParser: cellReaderOf },
  };
  const toRow = rowMakerFor<Row>(Object.keys(query._.selectedFields));
  const rows: Row[] = [];
  const reading = new pg.Query<unknown[]>(config);
  reading.on('row', cells => rows.push(toRow(cells)));
  await Promise.all([once(reading, 'end'), tx.$client.query(reading)]);
  return rows;
}

const dialect = new PgDialect({ casing: CASING });

/** Reads through a select that has no filter yet. Its columns are spelled out once, as that takes longer than a small read. */
export function readerOf<Row>(
  build: (builder: QueryBuilder) => FlatSelect<Row>,
) {
  const select = build(new QueryBuilder(dialect));
  let head: SQL | undefined;
  return (
    tx: Db,
    filter: SQL = sql`true`,
    first?: { by: PgColumn; limit: number },
  ) => {
    head ??= sql.raw(select.toSQL().sql);
    const query = sql`${head} where ${filter}`;
    if (first) query.append(sql` order by ${first.by} limit ${first.limit}`);
    return readMany(tx, {
      _: select._,
      toSQL: () => dialect.sqlToQuery(query),
    });
  };
}
