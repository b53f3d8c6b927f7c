import type { DocumentPickerResponse } from '@react-native-documents/picker';
import uuid from 'react-native-uuid';
import type { FilePicker } from '../services/files';
import { copyToCache, pickDocuments } from './document-picker';
import { fileSystem } from './file-system';

/** On Android, the library reports the copy of an empty file as a failure. */
async function copyDocument({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  try {
    return await copyToCache(uri);
  } catch (error) {
    if (size !== 0 || !String(error).includes('No data was copied')) {
      throw error;
    }
    const path = `${fileSystem.cacheDirectory}/${uuid.v4()}`;
    await fileSystem.writeText(path, '');
    return path;
  }
}

export const filePicker: FilePicker = {
  async pickFiles() {
    const documents = await pickDocuments({ allowMultiSelection: true });
    // A picked URI is readable only until the app restarts, and a copy can be resumed.
    return Promise.all(
      documents.map(async picked => ({
        name: picked.name ?? 'file',
        path: await copyDocument(picked),
      })),
    );
  },
};
