// Builds dist/server and dist/web, or the one that is named, if out of date.
import './install.js';

import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { root, run, whenChanged } from './run.js';

const NOT_SOURCE =
  /^(\.|node_modules$|android$|ios$|vendor$|storybook-static$)|\.test\./;

const filesUnder = folder =>
  readdirSync(join(root, folder), { withFileTypes: true })
    .filter(entry => !NOT_SOURCE.test(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : path;
    });

async function bundleServer() {
  const { build } = await import('esbuild');
  const manifest = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  rmSync(join(root, 'dist/server'), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      cli: 'server/src/cli/main.ts',
      worker: 'server/src/db/embedded/engine.ts',
      fileReader: 'server/src/imports/readerProcess.ts',
    },
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The root's dependencies load binaries or data files of their own.
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

const targets = {
  server: {
    folders: ['domain', 'packages', 'server/src'],
    build: bundleServer,
  },
  web: {
    folders: ['domain', 'app'],
    build: () => run('npm run build -w app', { NODE_ENV: 'production' }),
  },
};

const named = process.argv.slice(2);
for (const [name, { folders, build }] of Object.entries(targets)) {
  if (named.length > 0 && !named.includes(name)) continue;
  const sources = [
    'package-lock.json',
    'scripts/build.js',
    ...folders.flatMap(filesUnder),
  ];
  await whenChanged(sources, `dist/${name}/.built`, build);
}
