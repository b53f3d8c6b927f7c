import uuid from 'react-native-uuid';
import { HubError } from '../api/hub-error';
import type { AppThunk, RootState, ThunkExtra } from '../store/types';
import { requireFreeSpace } from './download-file';
import { getLocalName } from './file-names';
import { getTransferDirectory } from './file-storage';
import type { FileEntry } from './file-types';
import { getTargetDirectory, getUploadSourcePath } from './run-transfer';
import type { TransferContext } from './transfer-context';
import { transferAdded, transferChanged } from './transfers-slice';
import type { Transfer } from './transfers-slice';

/** A larger download needs the user's confirmation. */
export const LARGE_FILE_SIZE = 2_000_000_000;

export function getTransferContext(
  { socket, services }: Pick<ThunkExtra, 'socket' | 'services'>,
  { hub, session }: RootState,
): TransferContext {
  return {
    socket,
    fileSystem: services.fileSystem,
    hubUrl: hub.url,
    token: session.token ?? '',
  };
}

/** Rejects with `phone_full` before anything is queued. */
export function startDownload(
  entry: FileEntry,
  kind: 'save' | 'share',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { deviceId, path, name, mime, size } = entry;
    await requireFreeSpace(services, size);
    dispatch(
      transferAdded({ id: uuid.v4(), kind, deviceId, path, name, mime, size }),
    );
  };
}

/** Lets the user pick files, and queues them for the directory `path`. */
export function sendFiles(
  deviceId: string,
  path: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, activity }) => {
    const { fileSystem, filePicker } = services;
    for (const file of await activity.runSystemDialog(filePicker.pickFiles)) {
      const id = uuid.v4();
      const size = (await fileSystem.getSize(file.path)) ?? 0;
      await fileSystem.createDirectory(getTransferDirectory(fileSystem, id));
      await fileSystem.move(file.path, getUploadSourcePath(fileSystem, id));
      dispatch(
        transferAdded({
          id,
          kind: 'send',
          deviceId,
          path,
          name: file.name,
          mime: '',
          size,
        }),
      );
    }
  };
}

export function shareUri(
  uri: string,
  { name, mime }: Pick<FileEntry, 'name' | 'mime'>,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services, activity }) =>
    activity.runSystemDialog(() =>
      services.shareSheet.shareFile({
        uri,
        name: getLocalName(name),
        mimeType: mime,
      }),
    );
}

export function shareDownload(transfer: Transfer): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileSystem } }) => {
    const name = transfer.finalName ?? transfer.name;
    const path = `${getTargetDirectory(fileSystem, transfer)}/${name}`;
    if ((await fileSystem.getSize(path)) === null) {
      throw new HubError('file_not_found', `${path} was removed`);
    }
    await dispatch(
      shareUri(fileSystem.getUri(path), { name, mime: transfer.mime }),
    );
  };
}

export function retryTransfer(id: string): ReturnType<typeof transferChanged> {
  return transferChanged({ id, status: 'queued' });
}

/** Cancels an unfinished transfer, or takes a finished one off the list. */
export function removeTransfer(id: string): ReturnType<typeof transferChanged> {
  return transferChanged({ id, status: 'removed' });
}
