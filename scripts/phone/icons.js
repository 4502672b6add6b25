// Draws the phones' icons from app/public/icon.svg. Run it when that changes.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { root } from '../run.js';

const svg = readFileSync(join(root, 'app/public/icon.svg'), 'utf8');
const [, background] = /fill="([^"]+)"/.exec(svg);
const [, bars] = / d="([^"]+)"/.exec(svg);

const draw = size => sharp(Buffer.from(svg)).resize(size);
const iosImage = name =>
  join(root, 'app/ios/DispensaryInventory/Images.xcassets', name, 'icon.png');

// The App Store refuses an icon with an alpha channel.
await draw(1024).flatten({ background }).toFile(iosImage('AppIcon.appiconset'));
await draw(288).toFile(iosImage('LaunchIcon.imageset'));

writeFileSync(
  join(root, 'app/android/app/src/main/res/drawable/icon_bars.xml'),
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="#000000" android:pathData="${bars}" />
    </group>
</vector>
`,
);
