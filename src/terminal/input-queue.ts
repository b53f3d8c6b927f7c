import { MAX_INPUT_AGE_MS } from '../realtime/input-age';

export interface InputChunk {
  offset: number;
  data: Uint8Array;
  /** When the chunk was queued, or when the queue last advanced if that is later. */
  waitingSinceMs: number;
}

const MAX_CHUNK_SIZE = 8 * 1024;
/** Small enough that a paste cannot make its own tail stale on a slow uplink. */
const MAX_UNACKNOWLEDGED_SIZE = 32 * 1024;

/** Numbers input by byte offset, and keeps it until the host has acknowledged it. */
export class InputQueue {
  endOffset = 0;
  private chunks: InputChunk[] = [];
  private sentOffset = 0;

  get isEmpty(): boolean {
    return this.chunks.length === 0;
  }

  /** Returns the milliseconds that the oldest unacknowledged input has waited, or 0. */
  getWaitTime(): number {
    return this.isEmpty ? 0 : Date.now() - this.chunks[0].waitingSinceMs;
  }

  push(data: Uint8Array): void {
    for (let start = 0; start < data.length; start += MAX_CHUNK_SIZE) {
      const chunk = data.subarray(start, start + MAX_CHUNK_SIZE);
      this.chunks.push({
        offset: this.endOffset,
        data: chunk,
        waitingSinceMs: Date.now(),
      });
      this.endOffset += chunk.length;
    }
  }

  /** Returns the unsent chunks that fit the window, and counts them as sent. */
  takeSendable(): InputChunk[] {
    const limit = (this.chunks[0]?.offset ?? 0) + MAX_UNACKNOWLEDGED_SIZE;
    const sendable = this.chunks.filter(
      ({ offset }) => offset >= this.sentOffset && offset < limit,
    );
    for (const { offset, data } of sendable) {
      this.sentOffset = offset + data.length;
    }
    return sendable;
  }

  /** Handles a timely acknowledgement, which shows that the link is moving the queue. */
  acknowledge(offset: number): void {
    this.removeBefore(offset);
    for (const chunk of this.chunks) {
      chunk.waitingSinceMs = Date.now();
    }
  }

  /**
   * Continues on a new stream, whose host has everything before `offset`. If the oldest remaining
   * input is stale, drops all of it, since the rest of a command is no safer. Returns whether it did.
   */
  resumeAt(offset: number): boolean {
    this.removeBefore(offset);
    this.sentOffset = offset;
    const isStale = this.chunks.some(
      chunk => Date.now() - chunk.waitingSinceMs >= MAX_INPUT_AGE_MS,
    );
    if (isStale) {
      this.chunks = [];
      this.endOffset = offset;
    }
    return isStale;
  }

  private removeBefore(offset: number): void {
    this.chunks = this.chunks.filter(chunk => chunk.offset >= offset);
  }
}
