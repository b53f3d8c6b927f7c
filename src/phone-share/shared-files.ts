import { HubError } from '../api/hub-error';
import type { Schemas } from '../api/types';
import type { FileSource } from '../files/file-source';
import type { FileEntry, FilePage, ListQuery } from '../files/file-types';
import { getErrorCode } from '../i18n/error-message';
import type { MediaSource } from '../services/files';
import type { LocalEntry } from '../services/phone-share';
import type { Runtime } from '../store/types';
import { openAllGrants } from './grant-actions';
import { PathResolver } from './path-resolver';
import { APP_ROOT_NAME, parseSharedPath } from './shared-path';

/** The platform's own messages hold local paths, so they never leave the phone. */
const PLATFORM_ERROR_MESSAGES: Record<string, string> = {
  permission_denied: 'The phone denied access',
  file_not_found: 'No such file or folder',
  read_failed: 'The phone couldn’t read this',
};

async function translateErrors<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof HubError) {
      throw error;
    }
    const platformCode = getErrorCode(error) ?? '';
    const code =
      platformCode in PLATFORM_ERROR_MESSAGES ? platformCode : 'read_failed';
    throw new HubError(code, PLATFORM_ERROR_MESSAGES[code]!);
  }
}

function getVersion({ size, modifiedAt }: LocalEntry): string {
  return `${size}-${modifiedAt}`;
}

/** This phone's shared directories, for its own Files screens and for other devices. */
export class SharedFiles implements FileSource {
  private readonly resolver: PathResolver;

  constructor(private readonly runtime: Runtime) {
    this.resolver = new PathResolver(runtime);
  }

  list(query: ListQuery): Promise<FilePage> {
    const { path, basePath } = query;
    return translateErrors(() =>
      path
        ? this.listPath(parseSharedPath(path, basePath), query)
        : this.listRoots(),
    );
  }

  getStatus(path: string): Promise<Schemas['FileStatus']> {
    return this.withFile(path, async file => ({
      entry: this.toFileEntry(file, parseSharedPath(path)),
      version: getVersion(file),
    }));
  }

  read(
    path: string,
    offset: number,
    length: number,
    version?: string | null,
  ): Promise<Uint8Array> {
    const access = this.runtime.services.directoryAccess;
    return this.withFile(path, async ({ uri }) => {
      const bytes = await access.readRange(uri, offset, length);
      // Checked afterwards, to cover a write during the read.
      if (version && version !== getVersion(await access.getEntry(uri))) {
        throw new HubError('file_changed', 'The file has changed');
      }
      return bytes;
    });
  }

  getMediaSource({ path }: FileEntry): Promise<MediaSource> {
    return this.withFile(path, async ({ uri }) => ({ uri }));
  }

  /** Copies the file, because the PDF view and the share sheet cannot read a granted address. */
  getFileUri({ path }: FileEntry, directory: string): Promise<string> {
    const { directoryAccess, fileSystem } = this.runtime.services;
    return this.withFile(path, async ({ uri, name }) => {
      await directoryAccess.duplicateFile(uri, `${directory}/${name}`);
      return fileSystem.getUri(`${directory}/${name}`);
    });
  }

  private withFile<Result>(
    path: string,
    operation: (file: LocalEntry) => Promise<Result>,
  ): Promise<Result> {
    return translateErrors(async () => {
      const entry = await this.resolver.resolvePath(parseSharedPath(path));
      if (entry.kind !== 'file') {
        throw new HubError('not_regular_file', 'This is not a regular file');
      }
      return operation(entry);
    });
  }

  private async listRoots(): Promise<FilePage> {
    const { store } = this.runtime;
    await store.dispatch(openAllGrants());
    const roots = [
      { displayName: APP_ROOT_NAME, isBroken: false },
      ...store.getState().folderGrants,
    ];
    const items = roots.map(({ displayName: name, isBroken }): FileEntry => ({
      ...this.toFileEntry(
        { uri: '', name, kind: 'directory', size: 0, modifiedAt: 0, mime: '' },
        [name],
      ),
      rootKind: name === APP_ROOT_NAME ? 'appDirectory' : 'sharedDirectory',
      isBroken,
    }));
    const totalCount = items.length;
    return {
      entry: null,
      breadcrumbs: [],
      items,
      nextCursor: null,
      totalCount,
    };
  }

  private async listPath(names: string[], query: ListQuery): Promise<FilePage> {
    const target = await this.resolver.resolvePath(names);
    const entry = this.toFileEntry(target, names);
    const breadcrumbs = (entry.isDir ? names : names.slice(0, -1)).map(
      (name, index) => ({ name, path: names.slice(0, index + 1).join('/') }),
    );
    if (!entry.isDir) {
      return { entry, breadcrumbs, items: [], nextCursor: null, totalCount: 0 };
    }
    const listing = await (query.cursor
      ? this.resolver.getCachedListing(target.uri)
      : this.resolver.loadListing(target.uri));
    const { entries, ...counts } = listing.getPage(query);
    const items = entries.map(child =>
      this.toFileEntry(child, [...names, child.name]),
    );
    return { entry, breadcrumbs, items, ...counts };
  }

  private toFileEntry(entry: LocalEntry, names: string[]): FileEntry {
    const { name, kind, size, modifiedAt, mime } = entry;
    const isDir = kind === 'directory';
    return {
      deviceId: this.runtime.store.getState().thisPhone.deviceId ?? '',
      path: names.join('/'),
      name,
      isDir,
      size: kind === 'file' ? size : 0,
      modifiedAt: modifiedAt > 0 ? new Date(modifiedAt).toISOString() : null,
      mime: isDir ? 'inode/directory' : mime || 'application/octet-stream',
      isLink: kind === 'link',
      isSpecial: kind === 'special' || kind === 'link',
    };
  }
}
