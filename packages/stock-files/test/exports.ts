import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';

export const tagOf = (number, series = 1) =>
  `1A405030${String(series).padStart(7, '0')}${String(number).padStart(9, '0')}`;

export const csvOf = (rows, options?) =>
  Buffer.from(Papa.unparse(rows, options));

export const xlsxOf = rows =>
  writeWorkbook(rows, { dateFormat: 'mm/dd/yyyy hh:mm' }).toBuffer();

const STRAINS = [
  'Blue Dream',
  'Sour Diesel',
  'Piña Colada',
  'Gelato',
  'Northern Lights',
];
const FORMS = [
  ['Gummies, 10 pack', 'Infused Edible', 'ea'],
  ['Cartridge 0.5 g', 'Vape Cart', 'ea'],
  ['Pre-roll 1 g', 'Raw Pre-Rolls', 'ea'],
  ['Bulk Flower', 'Buds', 'g'],
];

/** Rows of a Metrc Packages export with its 22 columns. `describe` overrides a package's cells by header. */
export function metrcExport(
  size,
  { series = 1, describe = _number => ({}) } = {},
) {
  const packages = Array.from({ length: size }, (_, index) => {
    const number = index + 1;
    const strain = STRAINS[index % STRAINS.length];
    const [form, category, unit] = FORMS[index % FORMS.length];
    const lot = Math.floor(index / 100) + 1;
    return {
      Tag: tagOf(number, series),
      'Source Harvest(s)': `${strain} H${lot}, ${strain} H${lot + 1}`,
      'Source Package(s)': `${tagOf(number, 9001)}, ${tagOf(lot, 9002)}`,
      'Original Source Package Label': tagOf(lot, 9002),
      'Source Processing Job(s)': '',
      Location: ['Vault', 'Floor', 'Back Stock'][index % 3],
      Sublocation: '',
      Item: `${strain} ${form} No. ${lot}`,
      Category: category,
      'Item Strain': strain,
      Quantity:
        unit === 'g'
          ? (2000 + ((index * 37) % 40_000)) / 100
          : 5 + (index % 60),
      'Unit Of Measure': unit,
      'Production Batch Number': `PB-${lot}`,
      'Source Production Batch': '',
      'Lab Test Status': 'TestPassed',
      'Finished Goods': 'Yes',
      'Administrative Hold': 'No',
      'Administrative Recall': 'No',
      'Packaged Date': '09/14/2026',
      Received: '09/21/2026',
      'Expiration Date': '09/14/2027',
      'Lab Test Expiration': '09/01/2027',
      ...describe(number),
    };
  });
  return [Object.keys(packages[0]), ...packages.map(Object.values)];
}
