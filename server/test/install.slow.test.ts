import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { createStore, signIn } from '../../scripts/apiClient.js';
import { root } from '../../scripts/run.js';
import { runCommand, startServerProcess } from '../../scripts/serverProcess.js';
import { scratchFolder, serve, setUpStore } from './realServer';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

async function pack() {
  const folder = scratchFolder();
  await npm(root, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

test.for([
  ['a packed file', pack],
  ['a git URL', () => `git+file://${root}`],
])(
  'installed from %s, one command runs the demo and the real server',
  async ([, source]) => {
    const cwd = scratchFolder();
    writeFileSync(join(cwd, 'package.json'), '{}');
    await npm(cwd, 'install', await source());
    const installed = {
      cwd,
      command: [join(cwd, 'node_modules/.bin/dispensary-inventory')],
    };

    const { output } = await runCommand(['--help'], installed);
    for (const command of [
      'demo',
      'serve',
      'import',
      'backup',
      'restore',
      'verify',
      'reset-password',
    ])
      expect(output).toContain(`\n  ${command} `);

    const demo = await startServerProcess(['demo'], installed);
    onTestFinished(() => demo.stop());
    expect(await (await fetch(`${demo.url}/approvals`)).text()).toContain(
      'id="root"',
    );
    const admin = await signIn(demo.url, 'admin@demo.test');
    const { packages } = await createStore(admin, 20_000);
    const report = await admin.get(`/packages/${packages[0].id}/report`);
    expect(report.toString('latin1', 0, 4)).toBe('%PDF');

    const store = await setUpStore(await serve({}, installed));
    await store.tills[0].expectEverySaleOnce(store.admin);
    expect((await store.admin.request('GET', '/demo/regulator')).status).toBe(
      404,
    );
    expect(await runCommand(['verify'], installed)).toMatchObject({ code: 0 });
  },
);
