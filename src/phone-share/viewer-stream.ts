import type { HubStream } from '../realtime/hub-stream';

export const DISPLAY_ID = 'app';
/** One frame in transit and one being drawn. More would only add delay. */
const MAX_UNACKNOWLEDGED_COUNT = 2;

export interface Picture {
  data: ArrayBuffer;
  width: number;
  height: number;
}

/** One viewer's stream. A slow viewer skips pictures, and never delays another. */
export class ViewerStream {
  private lastPicture?: Picture;
  private sequence = 0;
  private latencyMs?: number;
  private unacknowledged: { sequence: number; sentAt: number }[] = [];

  constructor(readonly stream: HubStream) {
    stream.on('screen:ack', ({ sequence }) => this.acknowledge(sequence));
    stream.on('screen:refresh', () => (this.lastPicture = undefined));
    // The hub refuses input too, but the phone does not rely on it.
    stream.on('screen:input', ({ sequence }) =>
      stream.emit('screen:inputAck', { sequence, errorCode: 'view_only' }),
    );
  }

  get hasCredit(): boolean {
    return this.unacknowledged.length < MAX_UNACKNOWLEDGED_COUNT;
  }

  /** Sends `picture`, unless the viewer has it already or has no credit. */
  offerPicture(picture: Picture): void {
    if (picture === this.lastPicture || !this.hasCredit) {
      return;
    }
    const { data, width, height } = picture;
    const sequence = ++this.sequence;
    this.lastPicture = picture;
    this.unacknowledged.push({ sequence, sentAt: Date.now() });
    this.stream.emit('screen:frame', {
      sequence,
      displayId: DISPLAY_ID,
      width,
      height,
      images: [
        {
          id: sequence,
          x: 0,
          y: 0,
          width,
          height,
          pixelWidth: width,
          pixelHeight: height,
          byteLength: data.byteLength,
        },
      ],
      data,
      latencyMs: this.latencyMs,
    });
  }

  private acknowledge(sequence: number): void {
    const frame = this.unacknowledged.find(item => item.sequence === sequence);
    if (frame) {
      this.latencyMs = Math.max(Date.now() - frame.sentAt, 0);
    }
    this.unacknowledged = this.unacknowledged.filter(
      item => item.sequence > sequence,
    );
  }
}
