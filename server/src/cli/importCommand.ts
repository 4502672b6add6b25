import { resolve } from 'node:path';

import { type Command, InvalidArgumentError, Option } from 'commander';

import {
  columnMappingSchema,
  FILE_FIELDS,
  movedSchema,
  sourceHasSchema,
  unitOfMeasureSchema,
} from '@dispensary/domain';

import { runTask } from './runTask';
import { readConfig } from './settings';

const FIELDS: string[] = Object.values(FILE_FIELDS.stock).flat();

function addColumn(pair: string, columns = {}) {
  const [, field = '', header] = /^(\w+)=(.+)$/.exec(pair) ?? [];
  if (!FIELDS.includes(field))
    throw new InvalidArgumentError(
      `Write field=Header, where the field is one of ${FIELDS.join(', ')}.`,
    );
  return { ...columns, [field]: header };
}

const choice = (
  flags: string,
  description: string,
  { options }: { options: string[] },
) => new Option(flags, description).choices(options);

export const defineImport = (command: Command) =>
  command
    .requiredOption('--as <email>', 'the manager who goes on record')
    .option('--location <name>', 'the store, if that user has several')
    .option('--apply', 'import, in place of showing a preview')
    .option(
      '--exported-at <time>',
      `as "2027-01-31 09:00" on the store's clock (default: when the file was saved)`,
    )
    .option(
      '--leave-out-problems',
      'go on without the rows that cannot be used',
    )
    .option(
      '--keep-book',
      "leave quantities that differ; otherwise an approver takes the file's",
    )
    .addOption(
      choice(
        '--source-has <adjustments>',
        'which of those approved here the file includes',
        sourceHasSchema,
      ),
    )
    .addOption(
      choice(
        '--moved <when>',
        'for changes that an approved count may have found too; unknown opens a recount',
        movedSchema,
      ),
    )
    .option(
      '--column <field=header>',
      'match a column of an unknown layout; repeat for each',
      addColumn,
    )
    .addOption(
      choice(
        '--decimal-mark <mark>',
        'if the file leaves it open',
        columnMappingSchema.shape.decimalMark.unwrap(),
      ),
    )
    .addOption(
      choice(
        '--default-unit <unit>',
        'for rows without one',
        unitOfMeasureSchema,
      ),
    )
    .action(
      async (file, { demo, column, decimalMark, defaultUnit, ...options }) => {
        const mapping = (column ?? decimalMark ?? defaultUnit) && {
          columns: column ?? {},
          decimalMark,
          defaultUnit,
        };
        console.log(
          await runTask(readConfig({ demo }), {
            ...options,
            name: 'import',
            file: resolve(file),
            mapping,
          }),
        );
      },
    );
