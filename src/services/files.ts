import type { ComponentType } from 'react';

export interface DownloadOptions {
  url: string;
  headers: Record<string, string>;
  /** Receives the response body as it arrives, whatever the status. */
  path: string;
  signal: AbortSignal;
  onStatus(status: number): void;
}

export interface UploadOptions {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** The request body is the bytes of `path` from `start` up to, and excluding, `end`. */
  start: number;
  end: number;
  signal: AbortSignal;
  onProgress(sentSize: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** The phone's own storage. File content moves natively and never enters JavaScript. */
export interface FileSystem {
  /** The "App folder", which the system's file browser shows. */
  readonly appDirectory: string;
  readonly cacheDirectory: string;
  /** Resolves to null if nothing exists at `path`. */
  getSize(path: string): Promise<number | null>;
  getFreeSize(): Promise<number>;
  /** Returns an address for `Image`, `PdfView`, `VideoPlayer` and the share sheet. */
  getUri(path: string): string;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  createDirectory(path: string): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  append(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is no error. */
  remove(path: string): Promise<void>;
  download(options: DownloadOptions): Promise<void>;
  upload(options: UploadOptions): Promise<HttpResponse>;
}

export interface PickedFile {
  name: string;
  /** A copy in the cache directory, which the caller now owns. */
  path: string;
}

export interface FilePicker {
  /** Resolves to no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface PdfViewProps {
  uri: string;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

export interface MediaSource {
  uri: string;
  /** Sent with every request for `uri`. */
  headers?: Record<string, string>;
}

export interface VideoPlayerProps extends MediaSource {
  startSeconds: number;
  onProgress(seconds: number): void;
  onError(): void;
}

export interface FilesServices {
  fileSystem: FileSystem;
  filePicker: FilePicker;
  PdfView: ComponentType<PdfViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
