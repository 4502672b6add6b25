import {
  type DocumentPickerResponse,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import { pickFile, saveFile } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const picked: DocumentPickerResponse = {
  uri: 'content://downloads/7',
  name: 'stock.csv',
  size: 3,
  error: null,
  type: 'text/csv',
  nativeType: 'text/csv',
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

test('a picked file is read from a local copy', async () => {
  jest.mocked(pick).mockResolvedValue([picked]);
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: picked.uri,
      localUri: 'file:///stock.csv',
    },
  ]);
  const read = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('Tag'));

  const file = await pickFile();

  expect(file).toMatchObject({ filename: 'stock.csv', size: 3 });
  expect(read).not.toHaveBeenCalled();
  expect([...(await file!.read())]).toEqual([84, 97, 103]);
  expect(read).toHaveBeenCalledWith('file:///stock.csv');
});

test('a copy that fails gives its cause', async () => {
  jest.mocked(pick).mockResolvedValue([picked]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: picked.uri, copyError: 'No space left' },
    ]);
  await expect((await pickFile())!.read()).rejects.toThrow('No space left');
});

test('closing the picker is no error, and other failures are', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
  jest.mocked(pick).mockRejectedValueOnce(new Error('No picker'));
  await expect(pickFile()).rejects.toThrow('No picker');
});

test('a file is shared under a name that is no path', async () => {
  await saveFile({
    filename: 'Front/Back.csv',
    mimeType: 'text/csv; charset=utf-8',
    bytes: new Uint8Array([84, 97, 103]),
  });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,VGFn'],
      filenames: ['Front-Back.csv'],
      failOnCancel: false,
    }),
  );
});
