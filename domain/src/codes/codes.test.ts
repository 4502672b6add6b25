import { describe, expect, test } from 'vitest';

import { aPackage } from '../audits/testing';
import {
  cleanCode,
  formatRetailId,
  gtinOf,
  matchCode,
  parseRetailId,
  spellingsOfProductCode,
  StockIndex,
} from '.';

test.each([
  ' AB-1\r\n',
  '\x02AB-1\x03',
  ']C0AB-1\t',
  '\x1dAB-1',
  'AB-1\0',
  'AB-1\ud800',
])('C6: %j is cleaned', raw => {
  expect(cleanCode(raw)).toBe('AB-1');
});

describe('product numbers', () => {
  const forms = [
    '042100005264',
    '0042100005264',
    '00042100005264',
    '42100005264',
    '04252614',
    '(01)00042100005264',
  ];

  test.each([
    ...forms,
    '010004210000526410LOT7',
    'https://id.example/01/00042100005264/10/7',
  ])('%s is the same number', code => {
    expect(gtinOf(code)).toBe('00042100005264');
    expect(spellingsOfProductCode(code)).toEqual(expect.arrayContaining(forms));
  });

  test('a short numeric SKU keeps its zeros', () => {
    const stock = new StockIndex([aPackage({ sku: '0042' })]);
    expect(matchCode('42', stock).kind).toBe('unknown');
  });
});

describe('Retail IDs', () => {
  // Codes from the tests of Metrc's own SDK.
  test.each([
    ['HTTPS://1A4.COM/5LN8CBN1UB33DON9CHKX', '1A4060300020081000006609', 1],
    ['HTTPS://1A4.COM/13TX7BMRX3IU01B9EGTPTT', '1A4060300020081000006609', 128],
    [
      '1a4.com/7v8s42pyjd1xc9c2uvncd1d/?from=box',
      '1A4060300020081000006609',
      16384,
    ],
    ['https://1a4.com/GkBgMAAEG2AAAJKXEQ', '1A40603000041B6000009297', 17],
    ['https://d.1a4.com/q83vASNFZwAAAnGQEQ', 'ABCDEF012345670000027190', 17],
    ['10NOIEYKAJDG6CF0EXGJL', 'ABCDEF012345670000027190', 1],
  ])('%s', (code, tag, index) => {
    expect(parseRetailId(code)).toEqual({ tag, index });
  });

  test.each([
    '1A4060300020081000006609',
    'https://shop.example/5LN8CBN1UB33DON9CHKX',
    'GUMMIES-WATERMELON-10MG',
    'https://1a4.com/',
  ])('%s is not one', code => expect(parseRetailId(code)).toBeUndefined());

  test("a unit is its own tag's, or once that is empty, what was made from it", () => {
    const parent = aPackage();
    const child = aPackage({ sourceTags: [parent.tag] });
    const code = formatRetailId({ tag: parent.tag, index: 0 });
    expect(matchCode(code, new StockIndex([parent, child])).packages).toEqual([
      parent,
    ]);
    expect(
      matchCode(
        code,
        new StockIndex([{ ...parent, status: 'depleted' }, child]),
      ).packages,
    ).toEqual([child]);
  });
});

test('an index built on an earlier one follows both sales and new codes', () => {
  const pkg = aPackage();
  const first = new StockIndex([pkg]);
  expect(first.withProductCode(pkg.sku)).toEqual([pkg]);
  const sold = new StockIndex([{ ...pkg, quantity: 9 }], first);
  expect(sold.withProductCode(pkg.sku)).toMatchObject([{ quantity: 9 }]);
  const recoded = new StockIndex([{ ...pkg, sku: 'NEW' }], sold);
  expect(
    [pkg.sku, 'new'].map(code => recoded.withProductCode(code).length),
  ).toEqual([0, 1]);
});
