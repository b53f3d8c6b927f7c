import type {
  DirectoryAccess,
  LocalEntry,
  OpenGrant,
} from '../../src/services/phone-share';
import type { MemoryFileSystem } from './memory-file-system';

export function createPlatformError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

/**
 * Directory access on a `MemoryFileSystem`, where an address and a bookmark are both a path. Like
 * a real file system, it resolves `..` and links in any address, and enforces no scope.
 */
export class MemoryDirectoryAccess implements DirectoryAccess {
  readonly grantedPaths = new Set<string>();
  /** What the picker returns. Null cancels it. */
  pickPath: () => string | null = () => null;

  private readonly linkTargets = new Map<string, string>();
  private readonly modificationTimes = new Map<string, number>();

  constructor(private readonly fileSystem: MemoryFileSystem) {}

  writeFile(
    path: string,
    content: string | Uint8Array,
    modifiedAt = Date.now(),
  ): void {
    this.fileSystem.writeBytes(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    );
    this.modificationTimes.set(path, modifiedAt);
  }

  /** Replaces whatever is at `path`. */
  createLink(path: string, targetPath: string): void {
    void this.fileSystem.remove(path);
    this.writeFile(path, '');
    this.linkTargets.set(path, targetPath);
  }

  async openAppDirectory(): Promise<string> {
    return this.fileSystem.appDirectory;
  }

  async pickDirectory(): Promise<OpenGrant | null> {
    const path = this.pickPath();
    if (path === null) {
      return null;
    }
    this.grantedPaths.add(path);
    return this.openGrant(path);
  }

  async openGrant(path: string): Promise<OpenGrant> {
    if (!this.grantedPaths.has(path)) {
      throw createPlatformError('permission_lost');
    }
    return { bookmarkData: path, uri: path, name: path.split('/').pop()! };
  }

  async retainGrants(paths: string[]): Promise<void> {
    [...this.grantedPaths]
      .filter(path => !paths.includes(path))
      .forEach(path => this.grantedPaths.delete(path));
  }

  async getEntry(uri: string): Promise<LocalEntry> {
    const isLink = this.linkTargets.has(uri);
    const path = isLink ? uri : this.resolvePath(uri);
    const size = await this.fileSystem.getSize(path);
    if (size === null && !this.isDirectory(path)) {
      throw createPlatformError('file_not_found', `${path} does not exist`);
    }
    const kind = size === null ? 'directory' : 'file';
    return {
      uri,
      name: uri.split('/').pop()!,
      kind: isLink ? 'link' : kind,
      size: size ?? 0,
      modifiedAt: this.modificationTimes.get(path) ?? 0,
      mime: '',
    };
  }

  async listEntries(uri: string): Promise<LocalEntry[]> {
    const directory = this.resolvePath(uri);
    const names = this.fileSystem
      .listPaths(directory)
      .map(path => path.slice(directory.length + 1).split('/')[0]);
    return Promise.all(
      [...new Set(names)].map(name => this.getEntry(`${uri}/${name}`)),
    );
  }

  async readRange(
    uri: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const blob = this.fileSystem.readSlice(
      this.resolvePath(uri),
      offset,
      offset + length,
    );
    return new Uint8Array(await blob.arrayBuffer());
  }

  async duplicateFile(uri: string, targetPath: string): Promise<void> {
    const { size } = await this.getEntry(uri);
    this.writeFile(targetPath, await this.readRange(uri, 0, size));
  }

  private isDirectory(path: string): boolean {
    return (
      path === this.fileSystem.appDirectory ||
      this.grantedPaths.has(path) ||
      this.fileSystem.listPaths(path).length > 0
    );
  }

  private resolvePath(uri: string): string {
    return uri
      .split('/')
      .filter(name => name !== '' && name !== '.')
      .reduce(
        (path, name) =>
          name === '..'
            ? path.replace(/\/[^/]*$/, '')
            : (this.linkTargets.get(`${path}/${name}`) ?? `${path}/${name}`),
        '',
      );
  }
}
