import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';

import type { FileToSave, PickedFile } from './types';

// fetch reads file:// addresses, but not the content:// ones that Android gives.
async function readCopy(uri: string, fileName: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const response = await fetch(copy.localUri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Opens the system's picker; null if the person closes it. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    // No filter by type: mail and drive apps label CSV files in many ways.
    const [{ uri, name, size }] = await pick();
    const filename = name ?? 'file';
    return { filename, size, read: () => readCopy(uri, filename) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}

/** Offers the file in the share sheet, from which it is sent, printed or kept. */
export async function saveFile({ filename, mimeType, bytes }: FileToSave) {
  const [type] = mimeType.split(';');
  await Share.open({
    // With `url` in place of `urls`, Android adds a second extension to the name.
    urls: [`data:${type};base64,${fromByteArray(bytes)}`],
    filenames: [filename.replace(/[/\\]/g, '-')],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
