import type {
  DownloadOptions,
  FileSystem,
  HttpResponse,
  UploadOptions,
} from '../../src/services/files';

type Content = Uint8Array<ArrayBuffer>[];

function getContentSize(content: Content): number {
  return content.reduce((size, part) => size + part.length, 0);
}

/** The phone's storage for tests and the preview. Like the real one, it checks no status. */
export class MemoryFileSystem implements FileSystem {
  readonly appDirectory = '/app';
  readonly cacheDirectory = '/cache';
  freeSize = 64_000_000_000;

  private readonly files = new Map<string, Content>();

  constructor(
    private readonly fetch: (request: Request) => Promise<Response>,
  ) {}

  listPaths(directory = ''): string[] {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  readBlob(path: string, type?: string): Blob {
    return new Blob(this.getContent(path), { type });
  }

  /** Copies only the bytes from `start` up to `end`, where slicing `readBlob` copies them all. */
  readSlice(path: string, start: number, end: number): Blob {
    let offset = 0;
    const parts = this.getContent(path).map(part => {
      const slice = part.subarray(
        Math.max(start - offset, 0),
        Math.max(end - offset, 0),
      );
      offset += part.length;
      return slice;
    });
    return new Blob(parts.filter(part => part.length > 0));
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.files.set(path, [new Uint8Array(bytes)]);
  }

  async getSize(path: string): Promise<number | null> {
    const content = this.files.get(path);
    return content ? getContentSize(content) : null;
  }

  async getFreeSize(): Promise<number> {
    return this.freeSize;
  }

  getUri(path: string): string {
    return `file://${path}`;
  }

  async readText(path: string): Promise<string> {
    return this.readBlob(path).text();
  }

  async writeText(path: string, text: string): Promise<void> {
    this.writeBytes(path, new TextEncoder().encode(text));
  }

  /** Directories exist only as the prefixes of paths. */
  async createDirectory(): Promise<void> {}

  async move(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, this.getContent(sourcePath));
    this.files.delete(sourcePath);
  }

  async append(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(
      targetPath,
      this.getContent(targetPath).concat(this.getContent(sourcePath)),
    );
  }

  async remove(path: string): Promise<void> {
    [path, ...this.listPaths(path)].forEach(item => this.files.delete(item));
  }

  async download({
    url,
    headers,
    path,
    signal,
    onStatus,
  }: DownloadOptions): Promise<void> {
    const response = await this.fetch(new Request(url, { headers, signal }));
    const content: Content = [];
    this.files.set(path, content);
    onStatus(response.status);
    const writer = new WritableStream({
      write: part => void content.push(part),
    });
    await response.body?.pipeTo(writer, { signal });
  }

  async upload({
    url,
    headers,
    path,
    start,
    end,
    signal,
  }: UploadOptions): Promise<HttpResponse> {
    const body = this.readSlice(path, start, end);
    const response = await this.fetch(
      new Request(url, { method: 'PUT', headers, body, signal }),
    );
    return { status: response.status, body: await response.text() };
  }

  private getContent(path: string): Content {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`${path} does not exist`);
    }
    return content;
  }
}
