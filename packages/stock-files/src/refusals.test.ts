import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { A, B, refusal, simple } from '../test/reading';
import { TEMPLATES } from '.';

test.each([
  ['an empty file', '\n\n', /empty/],
  ['the bare template', TEMPLATES.stock, /no rows/],
  ['a file without headers', `${A},Mints,5`, /no row of column names/],
  [
    'a catalog',
    'Product Id,Product Name,Brand,Price\n5f2b1c9e8a7d6c5b4a3f2e1d,Mints,Acme,5',
    /no package tags.*Export inventory by package/,
  ],
  [
    'BLAZE products',
    'Products\nShop,Product ID,Item,Inventory Available\nMain,5f2b1c9e8a7d6c5b4a3f2e1d,Mints,5',
    /BLAZE/,
  ],
  [
    'Treez without its stock column',
    `productname,state_tracking_id,amount\nMints,${A},3.5`,
    /“amount”.*not the stock/,
  ],
  [
    'two Quantity columns',
    `Tag,Product,Quantity,Quantity\n${A},Mints,5,9`,
    /Two columns/,
  ],
  [
    'transferred packages',
    `Package,Item,Shipped Quantity\n${A},Mints,5`,
    /left the store/,
  ],
  [
    'tags turned into numbers',
    simple('1.2E+23,Mints,5,ea,Vault'),
    /1\.2E\+23.*Export the file again/,
  ],
  [
    'an old workbook',
    [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1],
    /old \.xls.*\.xlsx/,
  ],
  ['a web page', '<html><table></table></html>', /not a table/],
  [
    'another kind of zip file',
    zipSync({ 'a.txt': new Uint8Array(1) }),
    /not an \.xlsx/,
  ],
  [
    'Windows-1252',
    Buffer.from(simple(`${A},Piña,5,ea,Vault`), 'latin1'),
    /UTF-8/,
  ],
  ['UTF-16', Buffer.from(simple(`${A},Mints,5,ea,Vault`), 'utf16le'), /UTF-8/],
  [
    'an open quotation mark',
    simple(`${A},"Mints,5,ea,Vault`, `${B},Tea,5,ea,Vault`),
    /Row 2 has a quotation mark/,
  ],
  [
    'a stray quotation mark that an inch mark closes',
    simple(`${A},"Mints,5,ea,Vault`, `${B},Pipe 7",4,ea,Vault`),
    /Row 2 has a quotation mark/,
  ],
  ['too many rows', simple('a,b\n'.repeat(250_001)), /at most 250,000 rows/],
  ['too many columns', 'a,'.repeat(501), /at most 500 columns/],
])('%s is refused with its cause', async (_name, bytes, cause) => {
  expect((await refusal(bytes)).message).toMatch(cause);
});

test('a workbook that unpacks huge is refused unopened', async () => {
  const zip = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(500_000) }),
  );
  const unpackedSizeField = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(450_000_000, unpackedSizeField);
  expect(await refusal(zip)).toMatchObject({
    code: 'too_large',
    message: expect.stringMatching('unpacks to more than 400 MB'),
  });
});
