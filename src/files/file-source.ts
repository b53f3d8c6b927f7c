import type { MediaSource } from '../services/files';
import { toUint8Array } from '../utils/bytes';
import { downloadFile } from './download-file';
import { moveToUnusedName } from './file-storage';
import type { FileEntry, FilePage, ListQuery } from './file-types';
import type { TransferContext, TransferControls } from './transfer-context';

/** One device's files, as the Files screens use them. Failures are `HubError`s. */
export interface FileSource {
  list(query: ListQuery): Promise<FilePage>;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Resolves to where `VideoPlayer` plays and seeks the file. */
  getMediaSource(entry: FileEntry): Promise<MediaSource>;
  /**
   * Resolves to a local address of the whole file. A copy goes in `directory`, which the caller
   * removes afterwards.
   */
  getFileUri(
    entry: FileEntry,
    directory: string,
    controls: TransferControls,
  ): Promise<string>;
}

export function createRemoteSource(
  context: TransferContext,
  deviceId: string,
): FileSource {
  const { socket, hubUrl, token, fileSystem } = context;
  return {
    list: query => socket.request('files:list', { ...query, deviceId }),
    async read(path, offset, length) {
      const request = { deviceId, path, offset, length };
      return toUint8Array((await socket.request('files:read', request)).data);
    },
    async getMediaSource({ path }) {
      const { url } = await socket.request('files:get', { deviceId, path });
      // With the token, the hub serves the URL after its ticket has expired.
      return {
        uri: hubUrl + url,
        headers: { Authorization: `Bearer ${token}` },
      };
    },
    async getFileUri({ path, name }, directory, controls) {
      const request = { deviceId, path, directory: `${directory}/partial` };
      const contentPath = await downloadFile(context, request, controls);
      const localName = await moveToUnusedName(
        fileSystem,
        contentPath,
        directory,
        name,
      );
      return fileSystem.getUri(`${directory}/${localName}`);
    },
  };
}
