import type { FileField } from '@dispensary/domain';

import { type Cell, isBlank, looksLikeTag, shortened, textOf } from './cells';

export const HEADER_SEARCH_ROWS = 50;

/** Headers match whole, whatever their case, spacing and punctuation. */
export const headerKey = (cell: Cell) =>
  textOf(cell)
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

export type HeaderNames = Partial<Record<FileField, string[]>>;

/** What each field is usually called, the surest name first. */
export const USUAL_HEADERS: Required<HeaderNames> = {
  tag: [
    'Tag',
    'Package Tag',
    'Metrc Tag',
    'Package Label',
    'State Tracking ID',
    'External Package ID',
    'Package ID',
    'Metrc ID',
    'Regulatory ID',
    'Package',
    'Label',
    'UID',
  ],
  product: [
    'Product',
    'Product Name',
    'Item',
    'Item Name',
    'Name',
    'Description',
  ],
  quantity: [
    'Quantity',
    'Qty',
    'Current Quantity',
    'On Hand',
    'Quantity On Hand',
    'Quantity Sold',
    'Qty Sold',
  ],
  unit: ['Unit Of Measure', 'Unit', 'UOM'],
  room: ['Room', 'Room Name', 'Location', 'Location Name'],
  sku: ['SKU', 'Product SKU'],
  category: [
    'Category',
    'Item Category',
    'Product Category',
    'Classification',
    'Product Type',
  ],
  unitCost: ['Unit Cost', 'Cost Per Unit', 'Cost'],
  allocated: [],
  packed: [],
  barcodes: ['Barcodes', 'Barcode', 'Product Barcodes'],
  otherBarcodes: [
    'UPC',
    'GTIN',
    'EAN',
    'Additional Barcodes',
    'Extra Barcodes',
    'Alternate Barcodes',
  ],
  sourceTags: [
    'Source Tags',
    'Source Tag',
    'Source Package(s)',
    'Source Package Labels',
  ],
  originalTag: ['Original Source Package Label'],
  date: [
    'Date and Time',
    'Date Time',
    'Sales Date Time',
    'Timestamp',
    'Sold At',
    'At',
    'Transaction Date',
    'Sale Date',
    'Order Date',
    'Date',
    'Order Time',
    'Time',
  ],
  time: ['Time', 'Transaction Time', 'Sale Time', 'Order Time'],
  kind: ['Kind', 'Transaction Type', 'Type'],
  id: ['Line ID', 'ID'],
  receipt: [
    'Receipt',
    'Receipt Number',
    'Receipt ID',
    'Order ID',
    'Order Number',
    'Transaction ID',
    'Ticket ID',
  ],
};

const knownKeys = new Set(Object.values(USUAL_HEADERS).flat().map(headerKey));

export const countKnownHeaders = (row: Cell[]) =>
  row.filter(cell => knownKeys.has(headerKey(cell))).length;

/** I3: columns about people are never read, offered for mapping or shown. */
export const isPersonal = (header: string) =>
  /patient|caregiver|customer|consumer|birth|^dob$|(medical|mmj)(id|card|number)/.test(
    headerKey(header),
  );

/** Of the rows above the first tag: the one with the most known headers, or else the fullest. */
export function findHeaderRow(rows: Cell[][]) {
  let best = { index: -1, known: 0, filled: 1 };
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    if (row.some(looksLikeTag)) break;
    const filled = row.filter(cell => !isBlank(cell)).length;
    // One known word is a caption such as "Location:", not yet a header.
    const known = Math.max(countKnownHeaders(row) - 1, 0);
    if (known > best.known || (known === best.known && filled > best.filled))
      best = { index, known, filled };
  }
  return best.index;
}

/** A different name for every column: "Quantity", "Quantity (2)", "Column 7". */
export function nameColumns(row: Cell[]) {
  const taken = new Set<string>();
  return row.map((cell, index) => {
    const text = shortened(textOf(cell), 200);
    const base = headerKey(text) ? text : `Column ${index + 1}`;
    let name = base;
    for (let copy = 2; taken.has(headerKey(name)); copy++)
      name = `${base} (${copy})`;
    taken.add(headerKey(name));
    return name;
  });
}
