import type { FileBreadcrumb, FileEntry } from '../../files/file-types';
import { DeviceTransfers } from '../../screens/files/DeviceTransfers';
import { FilePreviewScreen } from '../../screens/files/FilePreviewScreen';
import { FilesScreen } from '../../screens/files/FilesScreen';
import { TransferNotices } from '../../screens/files/TransferNotices';
import { TransfersScreen } from '../../screens/files/TransfersScreen';
import type { FeatureUi } from '../types';

export type FilesParams = {
  Files: {
    deviceId: string;
    /** A directory or a file. Without it, the device's roots. */
    path?: string;
    /** Where a relative `path` starts. */
    basePath?: string;
    /** Shown until the device has answered. */
    breadcrumbs?: FileBreadcrumb[];
  };
  FilePreview: { entry: FileEntry };
  Transfers: undefined;
};

export const filesUi: FeatureUi = {
  routes: [
    { name: 'Files', getComponent: () => FilesScreen },
    { name: 'Transfers', getComponent: () => TransfersScreen },
  ],
  fullScreenRoutes: [
    {
      name: 'FilePreview',
      getComponent: () => FilePreviewScreen,
      // From iOS 26, a swipe anywhere would go back instead of panning an image or scrubbing.
      options: { fullScreenGestureEnabled: false },
    },
  ],
  Provider: TransferNotices,
  DeviceSection: DeviceTransfers,
};
