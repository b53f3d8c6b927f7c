import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../services/files';

/** The picked address is readable only until the app restarts, and a copy can be resumed. */
async function copyDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'content' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  return { name: name ?? 'file', path };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    try {
      const documents = await pick({ allowMultiSelection: true });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
