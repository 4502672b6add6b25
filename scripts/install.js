// Runs first in every command, so that each works in a fresh clone.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { root, run, whenChanged } from './run.js';

await whenChanged(['package-lock.json'], 'node_modules/.installed', () => {
  const verb = existsSync(join(root, 'node_modules'))
    ? 'install --no-save'
    : 'ci';
  console.error(
    'Installing the libraries. The first time takes a minute or two.',
  );
  run(`npm ${verb} --include=dev --ignore-scripts --loglevel=error`);
});
