import { expect, test } from 'vitest';

import { searchPackages, sortPackages } from './search';

const stock = [
  {
    productName: 'Blue Dream 14g',
    sku: 'BD-14',
    tag: '1A4060300020081006609123',
  },
  {
    productName: 'Blue Dream 3.5g',
    sku: 'BD-35',
    tag: '1A4060300020081000006609',
  },
  {
    productName: 'Farmer’s Piña Gummies',
    sku: '',
    barcodes: ['050000463916'],
    tag: '1A4060300020081000000014',
  },
];
const found = query =>
  searchPackages(stock, query).map(item => stock.indexOf(item));

test.each([
  ['words of a name in any order and case', 'dream  BLUE', [0, 1]],
  ['a name without its accents', "farmer's pina", [2]],
  ['a SKU', 'bd-35', [1]],
  ['a barcode', '463916', [2]],
  ['the end of a tag before its middle', '6609', [1, 0]],
  ['a name with the end of a tag', 'blue 123', [0]],
  ['two digits in names but not in tags', '14', [0]],
  ['everything for a blank query', ' ', [0, 1, 2]],
  ['nothing for a pattern', '.*', []],
])('finds %s', (_name, query, positions) => {
  expect(found(query)).toEqual(positions);
});

test('sorts sizes in names by their number', () => {
  expect(sortPackages(stock)).toEqual([stock[1], stock[0], stock[2]]);
});
