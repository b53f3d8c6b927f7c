import {
  getPreviewsDirectory,
  getWorkingDirectory,
} from '../../files/file-storage';
import { filePreferencesSlice } from '../../files/preferences-slice';
import { getTransferContext } from '../../files/transfer-actions';
import { TransferScheduler } from '../../files/transfer-scheduler';
import { transfersSlice } from '../../files/transfers-slice';
import type { StoreFeature } from '../types';

export const filesReducers = {
  transfers: transfersSlice.reducer,
  filePreferences: filePreferencesSlice.reducer,
};

export const filesFeature: StoreFeature = {
  persistedKeys: ['transfers', 'filePreferences'],
  retainedKeys: ['filePreferences'],
  start(runtime) {
    const { fileSystem } = runtime.services;
    // Previews are left behind when the system ends the app.
    void Promise.allSettled([
      fileSystem.remove(getPreviewsDirectory(fileSystem)),
    ]);
    const context = getTransferContext(runtime, runtime.store.getState());
    return new TransferScheduler(runtime, context).start();
  },
  clear: ({ services: { fileSystem } }) =>
    fileSystem.remove(getWorkingDirectory(fileSystem)),
};
