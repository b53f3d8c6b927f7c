import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

/** Shows the system's file picker. Resolves to an empty list if the user cancels. */
export async function pickDocuments(options: {
  allowMultiSelection: boolean;
}): Promise<DocumentPickerResponse[]> {
  try {
    return await pick(options);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

/** Copies a picked document into the cache directory, and resolves to the copy's path. */
export async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'content' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}
