import type { FileToSave, PickedFile } from './types';

const DOWNLOAD_START_MS = 60_000;

export function pickFile() {
  return new Promise<PickedFile | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {
              filename: file.name,
              size: file.size,
              savedAt: new Date(file.lastModified).toISOString(),
              read: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export async function saveFile({ filename, mimeType, bytes }: FileToSave) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.download = filename;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
