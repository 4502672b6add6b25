import { stripVTControlCharacters } from 'node:util';

import {
  countOf,
  formatCount,
  formatQuantity,
  type ImportLine,
  type ImportPreview,
  localDateTime,
  type Location,
} from '@dispensary/domain';

const SHOWN = 20;

function section<Item>(
  title: string,
  { count, items }: { count: number; items: Item[] },
  describe: (item: Item) => string,
) {
  if (count === 0) return [];
  return [
    `\n${title}: ${formatCount(count)}`,
    ...items.slice(0, SHOWN).map(item => `  ${describe(item)}`),
    ...(count > SHOWN ? [`  and ${count - SHOWN} more`] : []),
  ];
}

const amount = (line: ImportLine, quantity = line.quantity) =>
  formatQuantity(quantity, line.unitOfMeasure);
const describeLine = (line: ImportLine) =>
  `${line.tag} ${line.productName}: ${amount(line)}`;

export function describeImport(
  preview: ImportPreview,
  { name, timeZone }: Pick<Location, 'name' | 'timeZone'>,
) {
  const { summary } = preview;
  const applied = preview.status === 'applied';
  const outcome = preview.acceptedChanges
    ? ', taken from the file'
    : ', left as in the book';
  const lines = [
    `${preview.layout}, ${countOf(preview.rowCount, 'row')}, for ${name} as of ${localDateTime(preview.exportedAt, timeZone)} (${timeZone})`,
    ...preview.notes,
    `New: ${countOf(summary.newPackages.count, 'package')}, ${countOf(summary.newProductCount, 'product')}, ${countOf(summary.newRooms.count, 'room')}. Matching the book: ${countOf(summary.matchingCount, 'package')}.`,
    ...section(
      'Rows that cannot be used',
      summary.problems,
      ({ row, message }) => `Row ${row}: ${message}`,
    ),
    ...section(
      `Quantities that differ${applied ? outcome : ''}`,
      summary.differences,
      line =>
        `${line.tag} ${line.productName}: book ${amount(line, line.bookQuantity)}, file ${amount(line, line.fileQuantity)}`,
    ),
    ...section(
      'Adjustments approved here, which the file may lack',
      summary.adjusted,
      describeLine,
    ),
    ...section(
      'Changes that an approved count may have found too',
      summary.alsoCounted,
      describeLine,
    ),
    ...section(
      'No unit in the file, so read as',
      summary.assumedUnits,
      describeLine,
    ),
    ...section(
      'Rounded to 0.01 g',
      summary.rounded,
      line => `${describeLine(line)}, from ${line.roundedFrom}`,
    ),
    ...section(
      'In the book but not in the file, and left as they are',
      summary.absent,
      describeLine,
    ),
    applied
      ? '\nImported.'
      : '\nNothing has changed. Add --apply to import, and --exported-at if the time above is not that of the export.',
  ];
  // A file's text must not steer the terminal.
  return stripVTControlCharacters(lines.join('\n'));
}
