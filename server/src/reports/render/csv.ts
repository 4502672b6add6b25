import { stringify } from 'csv-stringify/sync';

import type { Report } from './report';

export const write = ({ tables: [{ columns, rows }] }: Report) =>
  Buffer.from(
    // Without the byte order mark, Excel garbles accents.
    stringify([columns.map(column => column.header), ...rows], {
      bom: true,
      escape_formulas: true,
    }),
  );
