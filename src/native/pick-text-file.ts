import ReactNativeBlobUtil from 'react-native-blob-util';
import type { PickedTextFile } from '../services/browser';
import { copyToCache, pickDocuments } from './document-picker';

const { fs } = ReactNativeBlobUtil;

/** react-native-fs would decode the file in JavaScript, and block the UI meanwhile. */
async function readText(path: string): Promise<string> {
  const text: unknown = await fs.readFile(path, 'utf8');
  // On iOS, invalid UTF-8 resolves to no value.
  if (typeof text !== 'string') {
    throw new Error('The picked file is not valid UTF-8');
  }
  return text;
}

export async function pickTextFile(
  maxByteCount: number,
): Promise<PickedTextFile | null> {
  const [document] = await pickDocuments({ allowMultiSelection: false });
  if (document === undefined) {
    return null;
  }
  if (document.size !== null && document.size > maxByteCount) {
    return { isTooLarge: true };
  }
  // A provider may omit the size or serve the file from the network, so a local copy is read.
  const path = await copyToCache(document.uri);
  try {
    const { size } = await fs.stat(path);
    return size > maxByteCount
      ? { isTooLarge: true }
      : { isTooLarge: false, text: await readText(path) };
  } finally {
    await fs.unlink(path);
  }
}
