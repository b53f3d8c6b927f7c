import type { EventPayload, EventResult } from '../api/types';
import { HubError } from '../api/hub-error';
import type { HubSocket } from '../realtime/hub-socket';
import type { HubStream } from '../realtime/hub-stream';
import { ObservableValue, type Unsubscribe } from '../utils/emitter';

export const RETRY_DELAY_MS = 1000;
/** How long a host that went away may take to return, while the hub is reachable. */
export const RESUME_TIMEOUT_MS = 30_000;
/** How long the first picture of a stream, or the first connection to the hub, may take. */
export const PICTURE_TIMEOUT_MS = 20_000;
/** Close reasons and error codes that another attempt can overcome. */
const TRANSIENT_CODES = [
  'disconnected',
  'overflow',
  'device_offline',
  'hub_unreachable',
  'unavailable',
];

/** The spec's four states, and `reconnecting` for a live session that has no stream at present. */
export type SessionStatus =
  | { state: 'requested' | 'live' | 'reconnecting' | 'ended' }
  | { state: 'failed'; error: unknown };

export interface StreamHandler {
  getOpenRequest(): Omit<EventPayload<'screen:open'>, 'streamId'>;
  /** Called before the request is sent, because frames can precede its acknowledgement. */
  subscribe(stream: HubStream): void;
  handleOpened(opened: EventResult<'screen:open'>): void;
}

/** Keeps one screen stream open, and opens another whenever it is lost. */
export class ScreenConnection {
  readonly status = new ObservableValue<SessionStatus>({ state: 'requested' });
  stream: HubStream | null = null;
  /** Whether the host has accepted `stream`. */
  isOpen = false;
  private hasPicture = false;
  private resumeDeadline: number | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly socket: HubSocket,
    private readonly handler: StreamHandler,
  ) {}

  /** Starts, resumes after `suspend`, or tries again after the session ended or failed. */
  start(): void {
    if (this.isFinished()) {
      this.status.set({ state: 'requested' });
    }
    this.resumeDeadline = null;
    this.unsubscribe ??= this.socket.isConnected.subscribe(() => {
      this.resumeDeadline = null;
      this.reopen();
    });
    this.reopen();
  }

  /** Stops streaming until the next `start`. */
  suspend(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.closeStream();
  }

  isFinished(): boolean {
    const { state } = this.status.get();
    return state === 'ended' || state === 'failed';
  }

  /** Replaces the stream. It does nothing while the connection is suspended or finished. */
  reopen(): void {
    if (this.unsubscribe === null) {
      return;
    }
    this.closeStream();
    if (this.socket.isConnected.get()) {
      void this.openStream();
    } else if (this.status.get().state === 'requested') {
      this.failAfterTimeout(
        new HubError('hub_unreachable', 'The hub socket is not connected'),
      );
    }
  }

  /** The session is live once the stream is open and its first picture is drawn. */
  markDrawn(): void {
    this.hasPicture = true;
    this.updateLiveStatus();
  }

  private async openStream(): Promise<void> {
    const stream = this.socket.createStream();
    this.stream = stream;
    this.handler.subscribe(stream);
    stream.on('screen:failure', ({ code, message }) =>
      this.finish({ state: 'failed', error: new HubError(code, message) }),
    );
    stream.onClose(({ reason = 'closed' }) => {
      if (this.stream === stream) {
        this.handleClose(reason);
      }
    });
    this.failAfterTimeout(
      new HubError(
        'no_picture',
        `No frame was drawn within ${PICTURE_TIMEOUT_MS} ms`,
      ),
    );
    try {
      const opened = await stream.open(
        'screen:open',
        this.handler.getOpenRequest(),
      );
      if (this.stream === stream) {
        this.isOpen = true;
        this.handler.handleOpened(opened);
        this.updateLiveStatus();
      }
    } catch (error) {
      if (this.stream === stream) {
        this.handleOpenError(error);
      }
    }
  }

  private updateLiveStatus(): void {
    if (this.isOpen && this.hasPicture && this.status.get().state !== 'live') {
      clearTimeout(this.timer);
      this.resumeDeadline = null;
      this.status.set({ state: 'live' });
    }
  }

  private handleClose(reason: string): void {
    if (TRANSIENT_CODES.includes(reason)) {
      this.retryLater();
    } else {
      this.finish({ state: 'ended' });
    }
  }

  private handleOpenError(error: unknown): void {
    this.resumeDeadline ??= Date.now() + RESUME_TIMEOUT_MS;
    const canRetry =
      error instanceof HubError &&
      TRANSIENT_CODES.includes(error.code) &&
      this.status.get().state === 'reconnecting' &&
      Date.now() < this.resumeDeadline;
    if (canRetry) {
      this.retryLater();
    } else {
      this.finish({ state: 'failed', error });
    }
  }

  private retryLater(): void {
    this.closeStream();
    this.timer = setTimeout(() => this.reopen(), RETRY_DELAY_MS);
  }

  private failAfterTimeout(error: HubError): void {
    this.timer = setTimeout(
      () => this.finish({ state: 'failed', error }),
      PICTURE_TIMEOUT_MS,
    );
  }

  private finish(status: SessionStatus): void {
    this.status.set(status);
    this.suspend();
  }

  private closeStream(): void {
    const { stream } = this;
    clearTimeout(this.timer);
    this.stream = null;
    this.isOpen = false;
    this.hasPicture = false;
    stream?.close();
    if (this.status.get().state === 'live') {
      this.status.set({ state: 'reconnecting' });
    }
  }
}
