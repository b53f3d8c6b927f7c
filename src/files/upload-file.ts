import { URLSearchParams } from 'whatwg-url-minimum';
import { HubError } from '../api/hub-error';
import type { Schemas } from '../api/types';
import type { HttpResponse } from '../services/files';
import { createInterruptedError, isLinkShared } from './transfer-context';
import type { TransferContext, TransferControls } from './transfer-context';

/** The size of one request. It is copied to a temporary file, and iOS holds it in memory. */
const SEGMENT_SIZE = 8 * 1024 * 1024;
/** About one round trip of a mobile uplink, which is the most that a keystroke then waits. */
const SHARED_LINK_SEGMENT_SIZE = 128 * 1024;

export interface UploadRequest {
  deviceId: string;
  /** The same id resumes the upload. */
  uploadId: string;
  directory: string;
  name: string;
  size: number;
  localPath: string;
}

function getResponseError({ status, body }: HttpResponse): HubError {
  if (status === 413) {
    return new HubError('upload_refused', 'A proxy refused the request size');
  }
  // Only the host's own failures are final. The next `files:put` explains any other.
  const code = /"(disk_full|permission_denied|io_error)"/.exec(body)?.[1];
  return code
    ? new HubError(code, body)
    : createInterruptedError(`HTTP status ${status}`);
}

/** Sends natively, from the offset that the host has, and resolves to the stored file. */
export async function uploadFile(
  context: TransferContext,
  { localPath, ...request }: UploadRequest,
  { signal, onProgress }: TransferControls,
): Promise<Schemas['FileEntry']> {
  const { socket, fileSystem, hubUrl, token } = context;
  if ((await fileSystem.getSize(localPath)) !== request.size) {
    throw new HubError('upload_source_lost', `${localPath} was removed`);
  }

  const { deviceId, uploadId, directory } = request;
  const query = new URLSearchParams({ deviceId, uploadId, directory });
  let { offset } = await socket.request('files:put', request);
  onProgress(offset, request.size);
  while (offset < request.size && !signal.aborted) {
    const start = offset;
    const segmentSize = isLinkShared(context)
      ? SHARED_LINK_SEGMENT_SIZE
      : SEGMENT_SIZE;
    const end = Math.min(start + segmentSize, request.size);
    const response = await fileSystem
      .upload({
        url: `${hubUrl}/files/upload?${query}&offset=${start}`,
        headers: { Authorization: `Bearer ${token}` },
        path: localPath,
        start,
        end,
        signal,
        onProgress: sentSize => onProgress(start + sentSize, request.size),
      })
      .catch((error: unknown) => {
        throw createInterruptedError(String(error));
      });
    if (response.status !== 200) {
      throw getResponseError(response);
    }
    offset = end;
    onProgress(offset, request.size);
  }
  if (signal.aborted) {
    throw createInterruptedError('The upload was aborted');
  }
  return socket.request('files:commit', request);
}
