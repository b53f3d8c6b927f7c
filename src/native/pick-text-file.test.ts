import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { pickTextFile } from './pick-text-file';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn() },
}));

const { fs } = ReactNativeBlobUtil;
const MAX_BYTE_COUNT = 100;
const COPY_PATH = '/App Caches/content';

function setPickedFile({ size = MAX_BYTE_COUNT, reportedSize = size } = {}) {
  pick.mockResolvedValue([{ uri: 'content://picked', size: reportedSize }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///App%20Caches/content' },
  ]);
  fs.stat.mockResolvedValue({ size });
  fs.readFile.mockResolvedValue('<DL>');
}

afterEach(() => jest.resetAllMocks());

test('a file at the limit is read from its local copy', async () => {
  setPickedFile();
  expect(await pickTextFile(MAX_BYTE_COUNT)).toEqual({
    isTooLarge: false,
    text: '<DL>',
  });
  expect(fs.readFile).toHaveBeenCalledWith(COPY_PATH, 'utf8');
});

test('a file over the limit is not copied', async () => {
  setPickedFile({ size: MAX_BYTE_COUNT + 1 });
  expect(await pickTextFile(MAX_BYTE_COUNT)).toEqual({ isTooLarge: true });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a file over the limit is not read when its provider omits the size', async () => {
  setPickedFile({ size: MAX_BYTE_COUNT + 1, reportedSize: null });
  expect(await pickTextFile(MAX_BYTE_COUNT)).toEqual({ isTooLarge: true });
  expect(fs.readFile).not.toHaveBeenCalled();
});

test('a file that is not UTF-8 is refused, and its copy is deleted', async () => {
  setPickedFile();
  fs.readFile.mockResolvedValue(null);
  await expect(pickTextFile(MAX_BYTE_COUNT)).rejects.toThrow('UTF-8');
  expect(fs.unlink).toHaveBeenCalledWith(COPY_PATH);
});

test('a failed copy rejects with its reason', async () => {
  setPickedFile();
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);
  await expect(pickTextFile(MAX_BYTE_COUNT)).rejects.toThrow('No space');
});

test('a cancelled picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickTextFile(MAX_BYTE_COUNT)).toBeNull();
});

test('any other failure of the picker rejects', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(pickTextFile(MAX_BYTE_COUNT)).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
