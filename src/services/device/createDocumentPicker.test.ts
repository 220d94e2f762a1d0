import { createFakeFsLibrary } from '../../../test/fakes/createFakeFsLibrary';
import { createFileSystem } from './createFileSystem';
import {
  createDocumentPicker,
  type DocumentPickerLibrary,
} from './createDocumentPicker';

const DOCUMENT = {
  uri: 'content://downloads/12',
  name: 'colección.csv',
  type: 'text/csv',
};

function setUpPicker() {
  const fs = createFakeFsLibrary({ '/cache/copy 1/spreadsheet': 'a;b' });
  const library = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
    types: {
      csv: ['csv', 'csv-alias'],
      plainText: 'text',
      xls: 'xls',
      xlsx: 'xlsx',
    },
    pick: jest.fn().mockResolvedValue([DOCUMENT]),
    keepLocalCopy: jest
      .fn()
      .mockResolvedValue([
        { status: 'success', localUri: 'file:///cache/copy%201/spreadsheet' },
      ]),
  };
  const picker = createDocumentPicker(
    library as unknown as DocumentPickerLibrary,
    createFileSystem(fs.library),
  );
  return { library, picker, getFiles: fs.getFiles };
}

it('returns a local copy under the original name', async () => {
  const { picker, getFiles } = setUpPicker();

  const file = await picker.pickSpreadsheet();

  expect(file).toMatchObject({ name: 'colección.csv', mimeType: 'text/csv' });
  expect(getFiles()).toEqual({ [file!.path]: 'a;b' });
});

it('supplies a name and MIME type when the provider has none', async () => {
  const { library, picker } = setUpPicker();
  library.pick.mockResolvedValue([{ ...DOCUMENT, name: null, type: null }]);

  expect(await picker.pickSpreadsheet()).toMatchObject({
    name: 'spreadsheet',
    mimeType: 'application/octet-stream',
  });
});

it('returns null when the user cancels', async () => {
  const { library, picker } = setUpPicker();
  library.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickSpreadsheet()).toBeNull();
});

it('rejects when the picker fails', async () => {
  const { library, picker } = setUpPicker();
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  library.pick.mockRejectedValue(error);

  await expect(picker.pickSpreadsheet()).rejects.toBe(error);
});

it('rejects when the copy resolves with an error status', async () => {
  const { library, picker } = setUpPicker();
  library.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);

  await expect(picker.pickSpreadsheet()).rejects.toThrow('No space left');
});
