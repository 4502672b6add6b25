#!/usr/bin/env node
import { join, resolve } from 'node:path';

import { Command } from 'commander';
import dayjs from 'dayjs';

import { description, name, version } from '../../../package.json';
import { restoreBackup } from '../backup/restoreBackup';
import { openPool } from '../db/connect';
import { createLog } from '../log';
import { explainFailure } from './explainFailure';
import { defineImport } from './importCommand';
import { runTask } from './runTask';
import { backupsFolder, demo, serve } from './serve';
import { readConfig, settingsHelp } from './settings';

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.')
  .addHelpText('after', `\nSettings, from the environment:\n${settingsHelp}`);

const dataCommand = (usage: string, summary: string) =>
  program
    .command(usage)
    .description(summary)
    .option('--demo', "work on the demo's data");

program
  .command('demo')
  .description('run a demo chain with the regulator stand-in')
  .action(demo);

program.command('serve').description('run the real server').action(serve);

defineImport(dataCommand('import <file>', 'preview or import a stock export'));

dataCommand('backup [file]', 'copy the database, also while serving').action(
  async (given, options) => {
    const config = readConfig(options);
    const file = resolve(
      given ??
        join(
          backupsFolder(config),
          `${dayjs().format('YYYY-MM-DD-HHmmss')}.jsonl.gz`,
        ),
    );
    console.log(await runTask(config, { name: 'backup', file }));
  },
);

dataCommand('restore <file>', 'load a backup into an empty database').action(
  async (file, options) => {
    const config = readConfig(options);
    const { pool, close } = await openPool(config, createLog(config.logLevel));
    const createdAt = await restoreBackup(
      pool,
      file,
      config.migrationsDir,
    ).finally(close);
    console.log(`Restored the backup of ${createdAt}. Everyone must sign in again.
Saved regulator keys need the secret.key or SECRET_KEY of the old server.`);
  },
);

dataCommand('verify', 'check every balance against its ledger').action(
  async options =>
    console.log(await runTask(readConfig(options), { name: 'verify' })),
);

dataCommand(
  'reset-password <email>',
  'print a one-time code for a new password',
).action(async (email, options) =>
  console.log(
    await runTask(readConfig(options), { name: 'reset-password', email }),
  ),
);

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`${explainFailure(error)}\n`, () => process.exit(1));
}
