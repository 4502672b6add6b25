import { readFile } from 'node:fs/promises';

import { press } from './forms';

export async function chooseFile(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose file');
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Presses a button, and gives the file that it downloads. */
export async function download(page, label) {
  const started = page.waitForEvent('download');
  await press(page, label);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}
