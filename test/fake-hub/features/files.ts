import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { HubError } from '../../../src/api/hub-error';
import type { EventPayload } from '../../../src/api/types';
import type { FileEntry, FilePage } from '../../../src/files/file-types';
import { toArrayBuffer } from '../../../src/utils/bytes';
import type { FakeHub } from '../fake-hub';

export const HOME_DIRECTORY = '/home/me';

interface FakeFile {
  content: Uint8Array;
  version: string;
  fields: Partial<FileEntry>;
}

/** One tree of files, which every online device of the fake hub serves. */
export class FakeFiles {
  /** The error code with which each of these paths is refused. */
  readonly refusals = new Map<string, string>();
  /** The bytes so far of each upload. */
  readonly uploads = new Map<string, Uint8Array>();
  /** The offset at which each download request started. */
  readonly downloadOffsets: number[] = [];
  /** Downloads send nothing past this offset, until `cutDownloads` ends them. */
  stallOffset = Infinity;

  private readonly files = new Map<string, FakeFile>();
  private readonly stalledBodies = new Set<ReadableStreamDefaultController>();

  constructor(private readonly hub: FakeHub) {
    this.addDirectory('/');
    this.addDirectory('.');
  }

  /** Adds or replaces a file. A relative `path` starts at the home directory. */
  addFile(
    path: string,
    content: string | Uint8Array = '',
    fields: Partial<FileEntry> = {},
  ): string {
    const absolutePath = posix.resolve(HOME_DIRECTORY, path);
    if (absolutePath !== '/' && !this.files.has(posix.dirname(absolutePath))) {
      this.addDirectory(posix.dirname(absolutePath));
    }
    this.files.set(absolutePath, {
      content: Buffer.from(content),
      version: randomUUID(),
      fields: { modifiedAt: new Date().toISOString(), ...fields },
    });
    return absolutePath;
  }

  addDirectory(path: string, fields: Partial<FileEntry> = {}): string {
    return this.addFile(path, '', { isDir: true, ...fields });
  }

  remove(path: string): void {
    this.files.delete(posix.resolve(HOME_DIRECTORY, path));
  }

  getFile(path: string): FakeFile {
    const absolutePath = posix.resolve(HOME_DIRECTORY, path);
    const file = this.files.get(absolutePath);
    const code = this.refusals.get(absolutePath);
    if (code !== undefined || file === undefined) {
      throw new HubError(
        code ?? 'file_not_found',
        code === 'permission_denied' ? 'Permission denied' : path,
      );
    }
    return file;
  }

  getEntry(deviceId: string, path: string): FileEntry {
    if (!this.hub.getDevice(deviceId).online) {
      throw new HubError('device_offline', 'Device went offline');
    }
    this.getFile(path);
    return this.describe(deviceId, posix.resolve(HOME_DIRECTORY, path));
  }

  cutDownloads(): void {
    this.stallOffset = Infinity;
    this.stalledBodies.forEach(body =>
      body.error(new Error('Connection lost')),
    );
    this.stalledBodies.clear();
  }

  list(request: EventPayload<'files:list'>): FilePage {
    const { deviceId, path, basePath, cursor, limit = 200 } = request;
    if (!path) {
      const items = this.listRoots(deviceId);
      return {
        entry: null,
        breadcrumbs: [],
        items,
        nextCursor: null,
        totalCount: items.length,
      };
    }
    const entry = this.getEntry(
      deviceId,
      posix.resolve(basePath ?? HOME_DIRECTORY, path),
    );
    const children = this.listChildren(entry.path, request);
    const start = Number(cursor ?? 0);
    return {
      entry,
      breadcrumbs: this.getBreadcrumbs(
        entry.isDir ? entry.path : posix.dirname(entry.path),
      ),
      items: children.slice(start, start + limit),
      nextCursor:
        start + limit < children.length ? String(start + limit) : null,
      totalCount: children.length,
    };
  }

  download(path: string, rangeHeader: string | null): Response {
    const { content } = this.getFile(path);
    const [, first = '0', last] = /(\d+)-(\d*)/.exec(rangeHeader ?? '') ?? [];
    const start = Number(first);
    const end = Math.min(last ? Number(last) + 1 : Infinity, content.length);
    this.downloadOffsets.push(start);
    const body = new ReadableStream({
      start: controller => {
        controller.enqueue(
          content.subarray(start, Math.min(end, this.stallOffset)),
        );
        if (end > this.stallOffset) {
          this.stalledBodies.add(controller);
        } else {
          controller.close();
        }
      },
    });
    const headers = {
      'Content-Range': `bytes ${start}-${end - 1}/${content.length}`,
    };
    return new Response(body, rangeHeader ? { status: 206, headers } : {});
  }

  private describe(deviceId: string, path: string): FileEntry {
    const { content, fields } = this.files.get(path)!;
    const name = posix.basename(path) || '/';
    const defaults = {
      isDir: false,
      modifiedAt: null,
      mime: 'application/octet-stream',
    };
    return {
      ...defaults,
      deviceId,
      path,
      name,
      size: content.length,
      ...fields,
    };
  }

  private listRoots(deviceId: string): FileEntry[] {
    const roots = (['documents', 'downloads', 'pictures'] as const).flatMap(
      rootKind => {
        const path = `${HOME_DIRECTORY}/${rootKind[0].toUpperCase()}${rootKind.slice(1)}`;
        return this.files.has(path)
          ? { ...this.describe(deviceId, path), rootKind }
          : [];
      },
    );
    const volume = {
      name: 'System',
      rootKind: 'volume',
      size: 494e9,
      freeSize: 222e9,
    } as const;
    return [
      { ...this.getEntry(deviceId, HOME_DIRECTORY), rootKind: 'home' },
      ...roots,
      { ...this.describe(deviceId, '/'), ...volume },
    ];
  }

  private listChildren(
    directory: string,
    request: EventPayload<'files:list'>,
  ): FileEntry[] {
    const { deviceId, sortKey = 'name', descending, query = '' } = request;
    const collator = new Intl.Collator('en', { numeric: true });
    const compare = (first: FileEntry, second: FileEntry): number =>
      collator.compare(String(first[sortKey]), String(second[sortKey])) *
      (descending ? -1 : 1);
    return [...this.files.keys()]
      .filter(path => path !== '/' && posix.dirname(path) === directory)
      .map(path => this.describe(deviceId, path))
      .filter(({ name }) => request.includeHidden || !name.startsWith('.'))
      .filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()))
      .filter(({ isDir }) => isDir || !request.directoriesOnly)
      .sort(
        (first, second) =>
          Number(second.isDir) - Number(first.isDir) || compare(first, second),
      );
  }

  private getBreadcrumbs(path: string): FilePage['breadcrumbs'] {
    const isRoot = path === '/' || path === HOME_DIRECTORY;
    const ancestors = isRoot ? [] : this.getBreadcrumbs(posix.dirname(path));
    return [...ancestors, { name: posix.basename(path) || '/', path }];
  }
}

function installUploads(hub: FakeHub, files: FakeFiles): void {
  hub.on('files:put', ({ deviceId, directory, uploadId }) => {
    files.getEntry(deviceId, directory);
    const content = files.uploads.get(uploadId) ?? new Uint8Array();
    files.uploads.set(uploadId, content);
    return { offset: content.length };
  });
  hub.addRoute('PUT /files/upload', async ({ query, request }) => {
    const uploadId = query.get('uploadId')!;
    const stored = files.uploads.get(uploadId)!;
    if (stored.length !== Number(query.get('offset'))) {
      throw new HubError('conflict', `The upload holds ${stored.length} bytes`);
    }
    const content = Buffer.concat([
      stored,
      new Uint8Array(await request.arrayBuffer()),
    ]);
    files.uploads.set(uploadId, content);
    return { offset: content.length };
  });
  hub.on('files:commit', ({ deviceId, directory, name, uploadId }) => {
    const path = files.addFile(
      posix.join(directory, name),
      files.uploads.get(uploadId),
    );
    files.uploads.delete(uploadId);
    return files.getEntry(deviceId, path);
  });
  hub.on(
    'files:discard',
    ({ uploadId }) => void files.uploads.delete(uploadId),
  );
}

export function installFiles(hub: FakeHub): FakeFiles {
  const files = new FakeFiles(hub);
  hub.on('files:list', request => files.list(request));
  hub.on('files:read', ({ deviceId, path, offset, length }) => {
    const { content } = files.getFile(files.getEntry(deviceId, path).path);
    return { data: toArrayBuffer(content.subarray(offset, offset + length)) };
  });
  hub.on('files:get', ({ deviceId, path }) => ({
    entry: files.getEntry(deviceId, path),
    version: files.getFile(path).version,
    downloadId: randomUUID(),
    url: `/files/download?ticket=${encodeURIComponent(path)}`,
    expiresAt: new Date(Date.now() + 300_000).toISOString(),
  }));
  hub.addRoute(
    'GET /files/download',
    ({ query, request }) =>
      files.download(query.get('ticket')!, request.headers.get('Range')),
    { isPublic: true },
  );
  installUploads(hub, files);
  return files;
}
