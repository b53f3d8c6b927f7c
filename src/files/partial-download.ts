import type { FileSystem } from '../services/files';

/**
 * The bytes of a download so far, kept in a directory so that they survive a restart.
 *
 * The native downloader writes any response body, an error page included. So each response goes
 * to a segment file, which joins the content only if it was marked as the range at that offset.
 */
export class PartialDownload {
  readonly contentPath: string;
  readonly segmentPath: string;
  private readonly segmentOffsetPath: string;
  private readonly versionPath: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {
    this.contentPath = `${directory}/content.part`;
    this.segmentPath = `${directory}/segment.part`;
    this.segmentOffsetPath = `${directory}/segment-offset`;
    this.versionPath = `${directory}/version`;
  }

  /** Returns the offset to resume at, after discarding the bytes of any other `version`. */
  async open(version: string, totalSize: number): Promise<number> {
    if (
      (await this.readOptionalText(this.versionPath)) !== version ||
      (await this.getContentSize()) > totalSize
    ) {
      await this.fileSystem.remove(this.directory);
      await this.fileSystem.createDirectory(this.directory);
      await this.fileSystem.writeText(this.versionPath, version);
      await this.fileSystem.writeText(this.contentPath, '');
    }
    return this.commitSegment();
  }

  markSegment(offset: number): Promise<void> {
    return this.fileSystem.writeText(this.segmentOffsetPath, String(offset));
  }

  async getSegmentSize(): Promise<number> {
    return (await this.fileSystem.getSize(this.segmentPath)) ?? 0;
  }

  /** Adds a marked segment to the content, and returns the content's size. */
  async commitSegment(): Promise<number> {
    const size = await this.getContentSize();
    const markedOffset = await this.readOptionalText(this.segmentOffsetPath);
    if (markedOffset === String(size) && (await this.getSegmentSize()) > 0) {
      if (size === 0) {
        await this.fileSystem.remove(this.contentPath);
        await this.fileSystem.move(this.segmentPath, this.contentPath);
      } else {
        await this.fileSystem.append(this.segmentPath, this.contentPath);
      }
    }
    await this.fileSystem.remove(this.segmentOffsetPath);
    await this.fileSystem.remove(this.segmentPath);
    return this.getContentSize();
  }

  private async getContentSize(): Promise<number> {
    return (await this.fileSystem.getSize(this.contentPath)) ?? 0;
  }

  private async readOptionalText(path: string): Promise<string | null> {
    const size = await this.fileSystem.getSize(path);
    return size === null ? null : this.fileSystem.readText(path);
  }
}
