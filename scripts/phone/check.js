// All that can be checked of the phone projects without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { root } from '../run.js';

const app = join(root, 'app');
const modules = join(root, 'node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'dispensary-phone-'));
after(() => rmSync(scratch, { recursive: true }));

const read = path => readFileSync(join(app, path), 'utf8');
const call = (program, ...args) =>
  execFileSync(program, args, {
    cwd: app,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
const reactNative = (...args) =>
  call(process.execPath, join(modules, 'react-native/cli.js'), ...args);

const system = { darwin: 'osx', linux: 'linux64', win32: 'win64' }[
  process.platform
];
const hermesc = join(modules, `hermes-compiler/hermesc/${system}-bin/hermesc`);
const noHermesc =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  'hermesc has no build for Linux on Arm';

for (const platform of ['android', 'ios']) {
  const bundle = join(scratch, `${platform}.js`);

  test(`the ${platform} release bundle builds, without browser code`, () => {
    reactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${scratch}`,
    );
    const forBrowsers =
      /\.web\.[jt]sx?$|node_modules\/(react-dom|react-native-web|zxing-wasm)\//;
    assert.deepEqual(
      sourcesOf(bundle).filter(path => forBrowsers.test(path)),
      [],
    );
  });

  test(
    `the ${platform} bundle compiles for Hermes`,
    { skip: noHermesc },
    () => {
      call(hermesc, '-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle);
      assert.ok(statSync(`${bundle}.hbc`).size > 0);
    },
  );

  test(`every native module in the ${platform} bundle autolinks`, () => {
    const { dependencies, project } = JSON.parse(reactNative('config'));
    assert.ok(project[platform], 'The native project was not found');

    const bundled = sourcesOf(bundle).flatMap(
      path => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
    );
    const declared = Object.keys(JSON.parse(read('package.json')).dependencies);
    const native = [...new Set([...bundled, ...declared])].filter(
      hasNativeCode,
    );
    assert.ok(native.includes('react-native-vision-camera'));
    assert.deepEqual(
      native.filter(name => !dependencies[name]?.platforms[platform]),
      [],
    );
  });
}

function sourcesOf(bundle) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return sources.map(path => path.replaceAll('\\', '/'));
}

function hasNativeCode(name) {
  const folder = [join(app, 'node_modules', name), join(modules, name)].find(
    existsSync,
  );
  return (
    name !== 'react-native' &&
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
}

test('codegen accepts every native module', () => {
  const output = join(scratch, 'codegen');
  reactNative('codegen', '--platform=all', `--outputPath=${output}`);
  const files = readdirSync(output, { recursive: true });
  assert.ok(files.some(file => file.endsWith('Spec.java')));
  assert.ok(files.some(file => file.endsWith('-generated.mm')));
});

test('the paths that Gradle is given exist', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle']
    .map(name => read(`android/${name}`))
    .join();
  const paths = [
    ...scripts.matchAll(/(?:node_modules|\$nodeModules)\/([^"'%]+)/g),
  ].map(([, path]) => join(modules, path));
  assert.ok(paths.length > 0);
  assert.deepEqual(
    paths.filter(path => !existsSync(path)),
    [],
  );
});

const releasePlist = read('ios/DispensaryInventory/Info.plist');

test('iOS bundles and registers every font', () => {
  const project = read('ios/DispensaryInventory.xcodeproj/project.pbxproj');
  for (const font of readdirSync(join(app, 'assets/fonts'))) {
    assert.ok(releasePlist.includes(`>${font}<`), font);
    assert.ok(project.includes(`${font} in Resources`), font);
  }
});

test('iOS debug settings differ only by allowing local HTTP', () => {
  assert.equal(
    read('ios/DispensaryInventory/Info-Debug.plist').replace(
      /(NSAllowsLocalNetworking<\/key>\s*)<true\/>/,
      '$1<false/>',
    ),
    releasePlist,
  );
});
