import { MAX_INPUT_AGE_MS } from '../realtime/input-age';

export interface InputChunk {
  offset: number;
  data: Uint8Array;
  /** When the chunk was queued, or when the queue last advanced if that is later. */
  waitingSinceMs: number;
  /** When the chunk was last sent. */
  sentAtMs?: number;
}

const MAX_CHUNK_SIZE = 8 * 1024;
/** Small enough that a paste cannot make its own tail stale on a slow uplink. */
const INITIAL_WINDOW_SIZE = 32 * 1024;
const MAX_WINDOW_SIZE = 256 * 1024;
/** An acknowledgement within this time grows the window, and a later one resets it. */
const MAX_GROWTH_DELAY_MS = 500;

/** Numbers input by byte offset, and keeps it until the host has acknowledged it. */
export class InputQueue {
  endOffset = 0;
  private chunks: InputChunk[] = [];
  private sentOffset = 0;
  /** The limit on unacknowledged bytes. */
  private windowSize = INITIAL_WINDOW_SIZE;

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
    const limit = (this.chunks[0]?.offset ?? 0) + this.windowSize;
    const sendable = this.chunks.filter(
      ({ offset }) => offset >= this.sentOffset && offset < limit,
    );
    for (const chunk of sendable) {
      chunk.sentAtMs = Date.now();
      this.sentOffset = chunk.offset + chunk.data.length;
    }
    return sendable;
  }

  /** Handles a timely acknowledgement, which shows that the link is moving the queue. */
  acknowledge(offset: number): void {
    const { offset: startOffset = offset, sentAtMs = 0 } = this.chunks[0] ?? {};
    this.removeBefore(offset);
    this.windowSize =
      !this.isEmpty && Date.now() - sentAtMs <= MAX_GROWTH_DELAY_MS
        ? Math.min(this.windowSize + offset - startOffset, MAX_WINDOW_SIZE)
        : INITIAL_WINDOW_SIZE;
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
    this.windowSize = INITIAL_WINDOW_SIZE;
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
