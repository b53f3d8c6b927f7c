import type { FilePicker } from '../services/files';
import { copyToCache, pickDocuments } from './document-picker';

export const filePicker: FilePicker = {
  async pickFiles() {
    const documents = await pickDocuments({ allowMultiSelection: true });
    // A picked URI is readable only until the app restarts, and a copy can be resumed.
    return Promise.all(
      documents.map(async ({ uri, name }) => ({
        name: name ?? 'file',
        path: await copyToCache(uri),
      })),
    );
  },
};
