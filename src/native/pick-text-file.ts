import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { PickedTextFile } from '../services/browser';

const { fs } = ReactNativeBlobUtil;

/** A provider may omit the size or serve the file from the network, so a local copy is read. */
async function readLocalCopy(
  uri: string,
  maxByteCount: number,
): Promise<PickedTextFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    const { size } = await fs.stat(path);
    return size > maxByteCount
      ? { isTooLarge: true }
      : { isTooLarge: false, text: await fs.readFile(path, 'utf8') };
  } finally {
    await fs.unlink(path);
  }
}

export async function pickTextFile(
  maxByteCount: number,
): Promise<PickedTextFile | null> {
  try {
    const [{ uri, size }] = await pick();
    return size !== null && size > maxByteCount
      ? { isTooLarge: true }
      : await readLocalCopy(uri, maxByteCount);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
