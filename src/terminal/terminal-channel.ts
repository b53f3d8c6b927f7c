import uuid from 'react-native-uuid';

import type { Schemas } from '../api/types';
import { HubError } from '../api/hub-error';
import type { HubSocket } from '../realtime/hub-socket';
import type { HubStream } from '../realtime/hub-stream';
import { HostClock, MAX_INPUT_AGE_MS } from '../realtime/input-age';
import { toArrayBuffer, toUint8Array } from '../utils/bytes';
import { ObservableValue } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import type { OutputChunk } from './emulator';
import { isSameSize } from './grid';
import type { GridSize } from './grid';
import { InputQueue } from './input-queue';
import { OutputInflater } from './output-inflater';

export type ClosedState =
  /** The computer is away. Its shell may still be running. */
  | { phase: 'offline' }
  | { phase: 'exited'; exitCode: number }
  /** The computer no longer has this terminal. */
  | { phase: 'ended' }
  | { phase: 'failed'; error: unknown };

export type ChannelState =
  { phase: 'connecting' | 'open' | 'reconnecting' } | ClosedState;

export function isClosedState(state: ChannelState): state is ClosedState {
  return !['connecting', 'open', 'reconnecting'].includes(state.phase);
}

export interface TerminalAddress {
  deviceId: string;
  terminalId: string;
  /** Whether to start a shell, as opposed to attaching to one. */
  create: boolean;
  workingDirectory?: string;
}

export interface ChannelListener {
  /** `acknowledge` must be called once the chunk is parsed. */
  onOutput(
    chunk: OutputChunk,
    inputOffset: number,
    acknowledge: () => void,
  ): void;
  onGap(modes: string): void;
  onStatus(status: Omit<Schemas['TerminalStatus'], 'streamId'>): void;
  onInputAcknowledged(offset: number): void;
  onInputDropped(): void;
}

const RETRY_INTERVAL_MS = 500;
/** After a hub restart the computer may reconnect this much later than the phone. */
const OFFLINE_GRACE_MS = 6000;
/** Input that an open stream has not acknowledged in this time is taken to be stalled. */
const INPUT_STALL_MS = 1000;
const RETRIED_ERROR_CODES = [
  'device_offline',
  'hub_unreachable',
  'unavailable',
];

/** An ordered byte channel to one shell. It opens a new stream whenever its stream dies. */
export class TerminalChannel {
  readonly state = new ObservableValue<ChannelState>({ phase: 'connecting' });

  private readonly viewerId = uuid.v4();
  private readonly input = new InputQueue();
  private create: boolean;
  private stream: HubStream | null = null;
  private outputOffset = 0;
  private hostClock = new HostClock(Date.now());
  private firstFailureAtMs: number | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  /** Replaces a stream that looks open but acknowledges no input. */
  private inputTimer?: ReturnType<typeof setTimeout>;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly socket: HubSocket,
    readonly address: TerminalAddress,
    private size: GridSize,
    private readonly listener: ChannelListener,
  ) {
    this.create = address.create;
  }

  get acceptsInput(): boolean {
    return !isClosedState(this.state.get());
  }

  /** Whether input for a running shell is held up by a lost or stalled connection. */
  get hasStalledInput(): boolean {
    const { phase } = this.state.get();
    if (this.input.isEmpty || phase === 'exited' || phase === 'ended') {
      return false;
    }
    return phase !== 'open' || this.input.getWaitTime() >= INPUT_STALL_MS;
  }

  /** Opens the channel, or tries again after it went offline or failed. */
  attach(): void {
    const { phase } = this.state.get();
    if (this.unsubscribe || phase === 'exited' || phase === 'ended') {
      return;
    }
    const resume = (): void => {
      this.firstFailureAtMs = null;
      void this.openStream();
    };
    this.unsubscribe = this.socket.isConnected.subscribe(resume);
    this.state.set({ phase: 'connecting' });
    resume();
  }

  /** Stops receiving output. The shell keeps running. */
  detach(): void {
    this.stop(this.acceptsInput ? { phase: 'connecting' } : this.state.get());
  }

  /** Ends the shell and its processes. */
  async closeTerminal(): Promise<void> {
    const { deviceId, terminalId } = this.address;
    await this.socket.request('term:close', { deviceId, terminalId });
  }

  /** Queues `data`, and returns the input offset just past it. */
  sendInput(data: Uint8Array): number {
    if (this.acceptsInput) {
      this.input.push(data);
      this.flushInput();
    }
    return this.input.endOffset;
  }

  sendReply(data: Uint8Array): void {
    this.stream?.emit('term:reply', { data: toArrayBuffer(data) });
  }

  resize(size: GridSize): void {
    this.size = size;
    if (this.state.get().phase === 'open') {
      this.stream?.emit('term:resize', size);
    }
  }

  private stop(state: ChannelState): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.closeStream();
    this.state.set(state);
  }

  private closeStream(): void {
    clearTimeout(this.retryTimer);
    this.clearInputTimer();
    const { stream } = this;
    this.stream = null;
    stream?.close();
    if (this.state.get().phase === 'open') {
      this.state.set({ phase: 'reconnecting' });
    }
  }

  private async openStream(): Promise<void> {
    this.closeStream();
    if (!this.socket.isConnected.get()) {
      return;
    }
    const stream = this.socket.createStream();
    const { size } = this;
    this.stream = stream;
    this.subscribeToStream(stream);
    try {
      const opened = await stream.open('term:open', {
        ...this.address,
        ...size,
        create: this.create,
        viewerId: this.viewerId,
        outputOffset: this.outputOffset,
      });
      if (this.stream === stream) {
        this.handleOpened(opened, size);
      }
    } catch (error) {
      if (this.stream === stream) {
        this.handleOpenError(error);
      }
    }
  }

  private subscribeToStream(stream: HubStream): void {
    const inflater = new OutputInflater();
    stream.on('term:data', message =>
      this.handleData(stream, inflater, message),
    );
    stream.on('term:gap', ({ offset, modes }) => {
      this.outputOffset = offset;
      this.listener.onGap(modes);
    });
    stream.on('term:inputAck', ({ offset }) => {
      this.input.acknowledge(offset);
      this.clearInputTimer();
      this.flushInput();
      this.listener.onInputAcknowledged(offset);
    });
    stream.on('term:status', status => {
      this.listener.onStatus(status);
      const { exitCode } = status.session;
      if (typeof exitCode === 'number') {
        this.stop({ phase: 'exited', exitCode });
      }
    });
    stream.onClose(({ reason }) => {
      // A refusal's error follows, as the answer to the opening request.
      if (this.stream !== stream || reason === 'refused') {
        return;
      }
      if (reason === 'terminal_closed') {
        this.stop({ phase: 'ended' });
      } else {
        this.scheduleRetry();
      }
    });
  }

  private handleOpened(
    opened: Schemas['TerminalOpened'],
    requestedSize: GridSize,
  ): void {
    this.create = false;
    this.firstFailureAtMs = null;
    this.hostClock = new HostClock(opened.hostTimeMs);
    if (this.input.resumeAt(opened.inputOffset)) {
      this.listener.onInputDropped();
    }
    this.state.set({ phase: 'open' });
    if (!isSameSize(requestedSize, this.size)) {
      this.resize(this.size);
    }
    this.flushInput();
  }

  private handleOpenError(error: unknown): void {
    const code = error instanceof HubError ? error.code : '';
    if (RETRIED_ERROR_CODES.includes(code)) {
      this.scheduleRetry();
    } else {
      this.stop(
        code === 'not_found' ? { phase: 'ended' } : { phase: 'failed', error },
      );
    }
  }

  private scheduleRetry(): void {
    this.closeStream();
    this.firstFailureAtMs ??= Date.now();
    if (Date.now() - this.firstFailureAtMs >= OFFLINE_GRACE_MS) {
      this.stop({ phase: 'offline' });
    } else {
      this.retryTimer = setTimeout(() => this.openStream(), RETRY_INTERVAL_MS);
    }
  }

  private handleData(
    stream: HubStream,
    inflater: OutputInflater,
    message: Schemas['TerminalData'],
  ): void {
    const { offset, inflatedSize, cols, rows, isReplay, inputOffset } = message;
    if (offset !== this.outputOffset) {
      this.scheduleRetry();
      return;
    }
    const received = toUint8Array(message.data);
    const data = inflatedSize
      ? inflater.inflateOutput(received, inflatedSize)
      : received;
    const endOffset = offset + data.length;
    this.create = false;
    this.outputOffset = endOffset;
    this.listener.onOutput(
      { data, size: { cols, rows }, isReplay },
      inputOffset,
      () => stream.emit('term:ack', { offset: endOffset }),
    );
  }

  private flushInput(): void {
    if (this.state.get().phase !== 'open') {
      return;
    }
    for (const { offset, data, waitingSinceMs } of this.input.takeSendable()) {
      this.stream?.emit('term:input', {
        offset,
        data: toArrayBuffer(data),
        sentAtMs: this.hostClock.toHostTime(waitingSinceMs),
      });
    }
    if (!this.input.isEmpty) {
      this.inputTimer ??= setTimeout(
        () => this.scheduleRetry(),
        MAX_INPUT_AGE_MS,
      );
    }
  }

  private clearInputTimer(): void {
    clearTimeout(this.inputTimer);
    this.inputTimer = undefined;
  }
}
