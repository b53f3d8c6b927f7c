import type { ScreenCapture } from '../services/phone-share';
import { decodeBase64, toArrayBuffer } from '../utils/bytes';
import type { Picture, ViewerStream } from './viewer-stream';

/** At most 15 pictures a second. */
export const FRAME_INTERVAL_MS = 66;
/** Keeps text legible, at about two thirds of a phone's resolution. */
const MAX_PICTURE_LENGTH = 1600;
const JPEG_QUALITY = 0.7;

/** Captures pictures for one share, and only while a viewer can take one. */
export class FrameBroadcaster {
  readonly viewers = new Map<string, ViewerStream>();
  picture?: Picture;

  private lastBase64?: string;
  private isRunning = false;

  constructor(
    private readonly capture: ScreenCapture,
    private readonly onFailure: () => void,
  ) {}

  addViewer(viewer: ViewerStream): void {
    this.viewers.set(viewer.stream.streamId, viewer);
    if (!this.isRunning) {
      void this.broadcastWhileWatched();
    }
  }

  closeViewers(): void {
    this.viewers.forEach(({ stream }) => stream.close());
    this.viewers.clear();
  }

  private async broadcastWhileWatched(): Promise<void> {
    this.isRunning = true;
    try {
      while (this.viewers.size > 0) {
        await Promise.all([
          this.broadcastPicture(),
          new Promise<void>(resolve => setTimeout(resolve, FRAME_INTERVAL_MS)),
        ]);
      }
    } catch {
      // A capture that was under way when the share ended may fail harmlessly.
      if (this.viewers.size > 0) {
        this.onFailure();
      }
    }
    this.isRunning = false;
  }

  private async broadcastPicture(): Promise<void> {
    if (![...this.viewers.values()].some(viewer => viewer.hasCredit)) {
      return;
    }
    const frame = await this.capture.captureFrame(
      MAX_PICTURE_LENGTH,
      JPEG_QUALITY,
    );
    if (frame && frame.base64 !== this.lastBase64) {
      const { base64, width, height } = frame;
      const data = toArrayBuffer(decodeBase64(base64));
      this.lastBase64 = base64;
      this.picture = { data, width, height };
    }
    const { picture } = this;
    if (picture) {
      this.viewers.forEach(viewer => viewer.offerPicture(picture));
    }
  }
}
