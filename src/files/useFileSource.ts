import { createContext, useContext, useMemo } from 'react';
import type { ComponentType } from 'react';
import { selectThisDeviceId } from '../devices/device-selectors';
import { useUnavailableReason } from '../devices/useDevice';
import { useAppSelector, useRuntime } from '../store/hooks';
import { createRemoteSource } from './file-source';
import type { FileSource } from './file-source';
import type { FileEntry } from './file-types';
import { getTransferContext } from './transfer-actions';

/** This phone's own folders, which are read without the hub. */
export interface LocalFiles {
  source: FileSource;
  /** Resolves to an address that the share sheet can read. */
  getShareUri(entry: FileEntry): Promise<string>;
  /** The content of this phone's first Files screen. */
  Roots: ComponentType;
}

export const LocalFilesContext = createContext<LocalFiles | null>(null);

export interface DeviceFiles {
  source: FileSource;
  /** Set if the device is this phone. */
  localFiles: LocalFiles | null;
  /** Why `source` can't be used now. */
  unavailableReason: string | undefined;
}

export function useFileSource(deviceId: string): DeviceFiles {
  const runtime = useRuntime();
  const localFiles = useContext(LocalFilesContext);
  const isThisPhone = useAppSelector(selectThisDeviceId) === deviceId;
  const unavailableReason = useUnavailableReason(deviceId, 'files');
  const remoteSource = useMemo(
    () =>
      createRemoteSource(
        getTransferContext(runtime, runtime.store.getState()),
        deviceId,
      ),
    [runtime, deviceId],
  );
  return isThisPhone && localFiles
    ? { source: localFiles.source, localFiles, unavailableReason: undefined }
    : { source: remoteSource, localFiles: null, unavailableReason };
}
