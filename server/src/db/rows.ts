import pg from 'pg';

type CellReader = (text: string) => unknown;

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const TEXT_ARRAY = 1009;
const UUID_ARRAY = 2951;

/** "2027-01-31 09:00:00.123+00" needs no Date, which costs more than the rest of a row. */
const readTime = (text: string) =>
  text.length === 26 && text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 23)}Z`
    : new Date(text).toISOString();

/** Turns the text of a PostgreSQL type into the value that a record holds. */
export function cellReaderOf(type: number): CellReader {
  if (type === NUMERIC || type === INT8) return Number;
  if (type === TIMESTAMPTZ) return readTime;
  const read: CellReader = pg.types.getTypeParser(type);
  return type === TEXT_ARRAY || type === UUID_ARRAY
    ? text => (text === '{}' ? [] : read(text))
    : read;
}

const rowMakers = new Map<string, unknown>();

/** A literal makes rows that are several times quicker to build and copy. Its keys come from our own selects. */
export function rowMakerFor<Row>(keys: string[]) {
  const literal = `{${keys.map((key, index) => `${JSON.stringify(key)}: cells[${index}]`)}}`;
  if (!rowMakers.has(literal))
    rowMakers.set(literal, new Function('cells', `return ${literal}`));
  return rowMakers.get(literal) as (cells: unknown[]) => Row;
}
