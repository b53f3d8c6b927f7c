import type { FileSystem } from '../services/files';
import { downloadFile } from './download-file';
import { getTransferDirectory, moveToUnusedName } from './file-storage';
import type { TransferContext, TransferControls } from './transfer-context';
import type { Transfer, TransferRequest } from './transfers-slice';
import { uploadFile } from './upload-file';

/** Where the copy of a picked file waits until it has been sent. */
export function getUploadSourcePath(
  fileSystem: FileSystem,
  transferId: string,
): string {
  return `${getTransferDirectory(fileSystem, transferId)}/source`;
}

/** Where a download's file ends up. */
export function getTargetDirectory(
  fileSystem: FileSystem,
  { id, kind }: TransferRequest,
): string {
  return kind === 'save'
    ? fileSystem.appDirectory
    : getTransferDirectory(fileSystem, id);
}

/** Carries a transfer on from where it stopped, and resolves to the file's final name. */
export async function runTransfer(
  context: TransferContext,
  transfer: TransferRequest,
  controls: TransferControls,
): Promise<string> {
  const { fileSystem } = context;
  const { id, deviceId, path, name, size } = transfer;
  if (transfer.kind === 'send') {
    const localPath = getUploadSourcePath(fileSystem, id);
    const request = {
      deviceId,
      uploadId: id,
      directory: path,
      name,
      size,
      localPath,
    };
    const entry = await uploadFile(context, request, controls);
    await fileSystem.remove(localPath);
    return entry.name;
  }
  const directory = `${getTransferDirectory(fileSystem, id)}/partial`;
  const contentPath = await downloadFile(
    context,
    { deviceId, path, directory },
    controls,
  );
  return moveToUnusedName(
    fileSystem,
    contentPath,
    getTargetDirectory(fileSystem, transfer),
    name,
  );
}

export function hasRemotePartialFile({ kind, finalName }: Transfer): boolean {
  return kind === 'send' && finalName === undefined;
}

/** Deletes a transfer's temporary files on both devices. A saved or sent file stays. */
export async function discardTransfer(
  { socket, fileSystem }: TransferContext,
  transfer: Transfer,
): Promise<void> {
  const { id, deviceId, path } = transfer;
  await fileSystem.remove(getTransferDirectory(fileSystem, id));
  if (hasRemotePartialFile(transfer)) {
    await socket.request('files:discard', {
      deviceId,
      uploadId: id,
      directory: path,
    });
  }
}
