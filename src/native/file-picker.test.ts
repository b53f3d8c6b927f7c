import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('./file-system', () => ({
  fileSystem: { cacheDirectory: '/cache', writeText: jest.fn() },
}));

/** What FileOperations.kt in the library reports after it has copied 0 bytes. */
const EMPTY_COPY = {
  status: 'error',
  copyError: 'No data was copied to the destination file',
};

function setPickedFile(size, copy) {
  pick.mockResolvedValue([{ uri: 'content://picked', name: 'a.txt', size }]);
  keepLocalCopy.mockResolvedValue([copy]);
}

test('a picked file keeps its name, and has the path of its copy', async () => {
  setPickedFile(5, { status: 'success', localUri: 'file:///a%20b/content' });

  expect(await filePicker.pickFiles()).toEqual([
    { name: 'a.txt', path: '/a b/content' },
  ]);
});

test('an empty file is picked although Android refuses to copy it', async () => {
  setPickedFile(0, EMPTY_COPY);

  const [{ path }] = await filePicker.pickFiles();

  expect(fileSystem.writeText).toHaveBeenCalledWith(path, '');
});

test('a file whose content did not arrive is not replaced by an empty one', async () => {
  setPickedFile(5, EMPTY_COPY);

  await expect(filePicker.pickFiles()).rejects.toThrow(EMPTY_COPY.copyError);
});
