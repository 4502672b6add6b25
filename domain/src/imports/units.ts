import { fromHundredths, toHundredths, type UnitOfMeasure } from '../quantity';
import { REGULATOR_UNITS, type RegulatorUnit } from '../regulator/units';

const VOLUMES = Object.entries({
  ml: 'Milliliters',
  l: 'Liters',
  'fl oz': 'Fluid Ounces',
  pt: 'Pints',
  qt: 'Quarts',
  gal: 'Gallons',
}).map(
  ([abbreviation, name]) =>
    ({ name, abbreviation, measures: 'volume' }) as const,
);

const OTHER_SPELLINGS: Record<string, string[]> = {
  ea: [
    'eaches',
    'unit',
    'qty',
    'quantity',
    'count',
    'ct',
    'pc',
    'piece',
    'item',
  ],
  g: ['gm', 'gr', 'gramme'],
  ml: ['millilitre'],
  l: ['litre'],
};

const spellingOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/[\s.()]/g, '')
    .replace(/s$/, '');

const unitsBySpelling = new Map(
  [...REGULATOR_UNITS, ...VOLUMES].flatMap(unit =>
    [
      unit.name,
      unit.abbreviation,
      ...(OTHER_SPELLINGS[unit.abbreviation] ?? []),
    ].map(spelling => [spellingOf(spelling), unit] as const),
  ),
);

export const findFileUnit = (text: string) =>
  unitsBySpelling.get(spellingOf(text));

/** I3: an amount in a file's unit as the book keeps it, and whether that lost any of it. */
export function toBookQuantity(
  amount: number,
  unit: RegulatorUnit | undefined,
) {
  const exact = amount * (unit?.size ?? 1);
  // 1.005 is held as 1.00499…, and must still round up.
  const quantity = fromHundredths(toHundredths(exact * (1 + 1e-14)));
  return { quantity, rounded: Math.abs(quantity - exact) > 1e-7 };
}

export const KEPT_BY = { each: 'by the unit', gram: 'by weight' };

export const unitConflict = (
  inFile: UnitOfMeasure | undefined,
  inBook: UnitOfMeasure | undefined,
) =>
  inFile && inBook && inFile !== inBook
    ? `The file has it ${KEPT_BY[inFile]}, and the book ${KEPT_BY[inBook]}. If the book is wrong, change the product’s unit`
    : undefined;

export const toBookUnitCost = (cost: number, unit: RegulatorUnit | undefined) =>
  Math.round((cost / (unit?.size ?? 1)) * 10_000) / 10_000;
