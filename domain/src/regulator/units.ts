import { fromHundredths, toHundredths, type UnitOfMeasure } from '../quantity';

export interface RegulatorUnit {
  name: string;
  abbreviation: string;
  measures: UnitOfMeasure;
  /** How many of our units (grams, or pieces) one of these holds. */
  size: number;
}

const EACH: RegulatorUnit = {
  name: 'Each',
  abbreviation: 'ea',
  measures: 'each',
  size: 1,
};
const GRAMS: RegulatorUnit = {
  name: 'Grams',
  abbreviation: 'g',
  measures: 'gram',
  size: 1,
};

export const defaultRegulatorUnit = (unit: UnitOfMeasure) =>
  unit === 'gram' ? GRAMS : EACH;

export const REGULATOR_UNITS: readonly RegulatorUnit[] = [
  EACH,
  GRAMS,
  { name: 'Milligrams', abbreviation: 'mg', measures: 'gram', size: 0.001 },
  { name: 'Kilograms', abbreviation: 'kg', measures: 'gram', size: 1000 },
  { name: 'Ounces', abbreviation: 'oz', measures: 'gram', size: 28.349523125 },
  { name: 'Pounds', abbreviation: 'lb', measures: 'gram', size: 453.59237 },
];

export function findRegulatorUnit(nameOrAbbreviation: string) {
  const wanted = nameOrAbbreviation.trim().toLowerCase();
  return REGULATOR_UNITS.find(
    unit => unit.name.toLowerCase() === wanted || unit.abbreviation === wanted,
  );
}

/** The regulator keeps four decimals. */
const STEPS_PER_UNIT = 10_000;

export const roundAsRegulator = (quantity: number) =>
  Math.round(quantity * STEPS_PER_UNIT) / STEPS_PER_UNIT + 0;

export const toRegulatorUnit = (quantity: number, unit: RegulatorUnit) =>
  roundAsRegulator(quantity / unit.size);

export const fromRegulatorUnit = (quantity: number, unit: RegulatorUnit) =>
  fromHundredths(toHundredths(quantity * unit.size));

/**
 * How far two equal quantities can look apart after conversion: the fourth
 * decimal of a pound is 0.045 g. Zero for units, grams and milligrams.
 */
export const conversionTolerance = (unit: RegulatorUnit) =>
  fromRegulatorUnit(2 / STEPS_PER_UNIT, unit);
