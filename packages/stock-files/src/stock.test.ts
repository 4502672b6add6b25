import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { csvOf, metrcExport, tagOf, xlsxOf } from '../test/exports';
import { A, B, read, refusal, simple } from '../test/reading';
import { TEMPLATES } from '.';

const GUMMIES = 'Piña "Gold" Gummies, 10 pack';
const FLOWER = 'Total Eclipse';
const table = (headers, ...rows) => [headers.split(', '), ...rows];

const STOCK = [
  { tag: A, productName: GUMMIES, quantity: 1200, room: 'Vault' },
  { tag: B, productName: FLOWER, quantity: 258.7, room: 'Floor' },
];

const metrc = metrcExport(2, {
  describe: number => ({
    Item: STOCK[number - 1].productName,
    Quantity: STOCK[number - 1].quantity,
    'Unit Of Measure': number === 1 ? 'ea' : 'g',
  }),
});

const LAYOUTS = [
  ['Metrc Packages', metrc],
  [
    'Metrc Packages',
    metrc.map(row => row.filter((_, index) => index !== 17 && index !== 20)),
  ],
  [
    'T3 Packages',
    table(
      'Package Tag, Is Active?, Item, Item Category, Unit Weight, Unit Weight Unit of Measure, Initial Quantity, Current Quantity, Unit of Measure, Location, Total Input Quantity',
      [
        A,
        'TRUE',
        GUMMIES,
        'Edibles',
        40,
        'Grams',
        5000,
        1200,
        'Each',
        'Vault',
        9,
      ],
      [B, 'TRUE', FLOWER, 'Buds', '', '', 900, 258.7, 'Grams', 'Floor', 9],
    ),
  ],
  [
    'Dutchie',
    table(
      'SKU, Product, Package ID, External package ID, Tags, Room, Available, Net weight, Unit, Quantity (including allocated)',
      ['G-1', GUMMIES, '20261017-1', A, 'New', 'Vault', '1,195', 40, 'g', 1200],
      [
        'F-1',
        FLOWER,
        '20261017-2',
        B,
        'Trimmed',
        'Floor',
        '255.2 g',
        258.7,
        'g',
        258.7,
      ],
    ),
  ],
  [
    'Flowhub',
    table(
      'Product Name, Product Type, Quantity, State Code, Room',
      [GUMMIES, 'Edible', 1200, A, 'Vault'],
      [FLOWER, 'Flower', 258.7, B, 'Floor'],
      ['---TOTALS---', '', 1458.7, '', ''],
    ),
  ],
  [
    'Treez',
    table(
      'productname, state_tracking_id, package_id, location_name, unit_of_measure, amount, available_units, reserved_units, packed_and_ready_units, sold_units',
      [
        GUMMIES,
        A,
        '7c9e6679-7425-40de-944b-e07fc1f90ae7',
        'Vault',
        'mg',
        100,
        1190,
        6,
        4,
        50,
      ],
      [
        FLOWER,
        B,
        '16fd2706-8baf-433b-82eb-8c7fada847da',
        'Floor',
        'g',
        1,
        258.6,
        0.1,
        0,
        9,
      ],
    ),
  ],
  [
    'Cova',
    table(
      'SKU, Product, Classification, In Stock Qty, PackageId, Room, Unit Cost, Regular Price',
      ['G-1', GUMMIES, 'Edibles', 1200, A, 'Vault', '$4.50', '$12.00'],
      ['F-1', FLOWER, 'Flower', 258.7, B, 'Floor', '$2.10', '$8.00'],
    ),
  ],
];

const eachCell = (rows, change) => rows.map(row => row.map(change));
const inLocale = locale => cell =>
  typeof cell === 'number'
    ? cell.toLocaleString(locale)
    : cell.replace(/^\$.*/, '');
const asFormula = cell => `="${String(cell).replaceAll('"', '""')}"`;

const VARIATIONS = {
  CSV: csvOf,
  xlsx: xlsxOf,
  TSV: rows => csvOf(rows, { delimiter: '\t' }),
  'a byte-order mark': rows => `\uFEFF${csvOf(rows, { quotes: true })}`,
  'old Mac line ends': rows => csvOf(rows, { newline: '\r' }),
  'other letter case': ([headers, ...rows]) =>
    csvOf([
      headers.map(name => name.toUpperCase()),
      ...eachCell(rows, cell => (cell === A ? A.toLowerCase() : cell)),
    ]),
  'another column order': rows => csvOf(rows.map(row => row.toReversed())),
  'title, empty and repeated header rows': ([headers, first, ...rest]) =>
    csvOf([
      ['Inventory, by package'],
      ['Location:', 'Main'],
      [],
      headers,
      first,
      headers.map(() => ''),
      headers,
      ...rest,
      [],
      ['End of report'],
    ]),
  'thousands separators': rows => csvOf(eachCell(rows, inLocale('en-US'))),
  'semicolons and decimal commas': rows =>
    csvOf(eachCell(rows, inLocale('de-DE')), { delimiter: ';' }),
  'quoted ="…" cells': rows => csvOf(eachCell(rows, asFormula)),
  'bare ="…" cells': rows => eachCell(rows, asFormula).join('\n'),
  'padded cells': rows => csvOf(eachCell(rows, cell => ` ${cell}\u00A0`)),
};

describe.each(LAYOUTS)('%s', (layout, rows) => {
  test.each(Object.entries(VARIATIONS))(
    'gives the same stock with %s',
    async (_name, save) => {
      expect(await read(await save(rows))).toMatchObject({
        layout,
        rows: STOCK,
        problems: [],
      });
    },
  );
});

test('source tags, costs and barcodes are kept', async () => {
  expect((await read(csvOf(metrc))).rows[0].sourceTags).toEqual([
    tagOf(1, 9002),
    tagOf(1, 9001),
  ]);
  const { rows } = await read(
    `${TEMPLATES.stock}${A},Flower,2,lb,Vault,007,Buds,"$1,200.00",050000463916; X-1,${B}`,
  );
  expect(rows).toMatchObject([
    {
      sku: '007',
      unitCost: 2.6455,
      barcodes: ['050000463916', 'X-1'],
      sourceTags: [B],
    },
  ]);
});

test("Dutchie's net weight unit is not taken for the unit of the stock", async () => {
  const { rows } = await read(csvOf(LAYOUTS[3][1]));
  expect(rows.map(row => row.unit)).toEqual([undefined, 'gram']);
});

test('C9: a tag in two rooms is one package, in the room that has more', async () => {
  const { rows } = await read(
    simple(`${A},Gummies,20,ea,Floor`, `${A},Gummies,80,ea,Vault`),
  );
  expect(rows).toMatchObject([
    { quantity: 100, room: 'Vault', alsoInRooms: ['Floor'] },
  ]);
});

test.each([
  ['1,lb', 453.59, 'Pounds', '1 lb'],
  ['0.5 oz,', 14.17, 'Ounces', '0.5 oz'],
  ['1.5,Kilograms', 1500, 'Kilograms', undefined],
  ['250,mg', 0.25, 'Milligrams', undefined],
  ['1.005,g', 1.01, undefined, '1.005 g'],
])(
  'I3: %s becomes grams',
  async (cells, quantity, regulatorUnit, roundedFrom) => {
    const { rows } = await read(simple(`${A},Flower,${cells},Vault`));
    expect(rows).toMatchObject([
      { quantity, unit: 'gram', regulatorUnit, roundedFrom },
    ]);
  },
);

test('I3: nothing of a patient column is kept or shown', async () => {
  const rows = [A, 'Gummies', 0, 'ea', '09/01/2026', 'PT-552211'];
  const known = await read(
    csvOf(
      table('Tag, Item, Quantity, Unit Of Measure, Finished, Patient', rows),
    ),
  );
  const { question } = await refusal(
    csvOf(table('Code, What, Left, In, Finished, Patient', rows)),
  );
  expect(question.headers).toHaveLength(5);
  expect(JSON.stringify([known, question])).not.toMatch(/patient|PT-552211/i);
});

test.each([
  [`${B},Tincture,30,ml,Vault`, /Milliliters \(ml\) is a unit of volume/],
  [`${B},Soda,12 fl oz,,Vault`, /Fluid Ounces/],
  [`${B},Gummies,3,crates,Vault`, /unit “crates” is not known/],
  [`${B},Gummies,-2,ea,Vault`, /cannot be negative/],
  [`${B},Gummies,(2),ea,Vault`, /cannot be negative/],
  [`${B},Gummies,1.5,ea,Vault`, /whole number/],
  [`${B},Gummies,many,ea,Vault`, /“many” is not a number/],
  [`${B},Gummies,,ea,Vault`, /Quantity is missing/],
  [`${B},,3,ea,Vault`, /product is missing/],
  [`${B},Gummies,1,200,ea,`, /more cells/],
  [',Total Relief Balm,3,ea,Vault', /tag is missing/],
  ['1A40,Gummies,3,ea,Vault', /24 letters and digits/],
  ['1.2E+23,Gummies,3,ea,Vault', /spreadsheet turned into a number/],
])('the row %s is listed with its number and cause', async (line, cause) => {
  const { rows, problems } = await read(
    simple(`${A},Mints,5,ea,Vault`, '', line),
  );
  expect(rows).toHaveLength(1);
  expect(problems).toMatchObject([
    { row: 4, message: expect.stringMatching(cause) },
  ]);
});

test.each([
  [`${B},Gummies,20,ea,Vault`, /repeated on rows \(3, 4\)/],
  [`${B},Chocolate,20,ea,Floor`, /different products/],
  [`${B},Gummies,?,ea,Floor`, /Row 4 has the same tag/],
])('a tag is left out whole when its second row is %s', async (line, cause) => {
  const { rows, problems } = await read(
    simple(`${A},Mints,5,ea,Vault`, `${B},Gummies,80,ea,Vault`, line),
  );
  expect(rows.map(row => row.tag)).toEqual([A]);
  expect(problems).toMatchObject([
    { row: 3, message: expect.stringMatching(cause) },
    { row: 4 },
  ]);
});

test('a number that reads two ways is asked about', async () => {
  const file = `Tag;Product;Quantity;Unit\n${A};Flower;1.250;g`;
  const { message, question } = await refusal(file);
  expect(message).toMatch('Row 2: “1.250” could be 1.25 or 1250');
  const mapping = { ...question.mapping, decimalMark: 'comma' };
  expect((await read(file, { mapping })).rows[0].quantity).toBe(1250);
});

test('unknown columns are mapped, and the mapping serves the next file', async () => {
  const file = `Code,What,Left\n${A},Mints,5`;
  const { question } = await refusal(file);
  expect(question).toMatchObject({
    examples: [A, 'Mints', '5'],
    mapping: { columns: { tag: 'Code' } },
  });
  const mapping = {
    columns: { tag: 'Code', product: 'What', quantity: 'Left' },
  };
  const { signature } = await read(file, { mapping });
  const next = await read(`LEFT,CODE,WHAT\n7,${B},Tea`, {
    remembered: { [signature]: mapping },
  });
  expect(next.rows).toMatchObject([
    { tag: B, productName: 'Tea', quantity: 7 },
  ]);
});

test('the sheet with tags is read, and others with tags are mentioned', async () => {
  const sheets = [[['Cover']], metrc, metrc].map((data, index) => ({
    data,
    sheet: `Sheet ${index + 1}`,
  }));
  const { rows, notes } = await read(await writeWorkbook(sheets).toBuffer());
  expect(rows).toMatchObject(STOCK);
  expect(notes[0]).toMatch('Only the sheet “Sheet 2”');
});
