import pg from 'pg';

const { TIMESTAMPTZ, UUID } = pg.types.builtins;
const POSTGRES_EPOCH = Date.UTC(2000, 0);

/** Unless it has escapes, a JSON list of plain values is an array literal too, and is quicker to make. */
function toLiteral(cells: readonly unknown[]) {
  const json = JSON.stringify(cells);
  return json.includes('\\') ? undefined : `{${json.slice(1, -1)}}`;
}

const word = (value: number) => (value >>> 0).toString(16).padStart(8, '0');

/** The format that PostgreSQL's array_recv reads: a header, then each value after its length. */
function toBinary(
  cells: readonly unknown[],
  type: number,
  width: number,
  toHex: (cell: string) => string,
) {
  const [dimensions, mayHoldNulls, firstIndex] = [1, 1, 1];
  const header = [dimensions, mayHoldNulls, type, cells.length, firstIndex];
  const [length, none] = [word(width), word(-1)];
  const values = cells.map(cell =>
    cell == null ? none : length + toHex(cell as string),
  );
  const hex = header.map(word).join('') + values.join('');
  return Buffer.from(hex.replaceAll('-', ''), 'hex');
}

const timeToHex = (time: string) =>
  BigInt.asUintN(64, BigInt(Date.parse(time) - POSTGRES_EPOCH) * 1000n)
    .toString(16)
    .padStart(16, '0');

/**
 * Many values of one SQL type as one parameter, or undefined if the driver must
 * encode them. PostgreSQL is slow to parse ids and times, so those go as bytes.
 */
export function toArrayParameter(cells: readonly unknown[], type: string) {
  if (type === 'uuid') return toBinary(cells, UUID, 16, String);
  if (type.startsWith('timestamp'))
    return toBinary(cells, TIMESTAMPTZ, 8, timeToHex);
  return type === 'jsonb' || type.endsWith('[]') ? undefined : toLiteral(cells);
}
