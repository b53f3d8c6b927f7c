import uuid from 'react-native-uuid';
import { HubError } from '../api/hub-error';
import type { EventResult } from '../api/types';
import type { HubSocket } from '../realtime/hub-socket';
import type { HubStream } from '../realtime/hub-stream';
import { HostClock, MAX_INPUT_AGE_MS } from '../realtime/input-age';
import { Emitter, ObservableValue, type ReadonlyValue } from '../utils/emitter';
import type { Point } from './geometry';
import { InputQueue } from './input-queue';
import { applyFrame, MalformedFrameError, type Scene } from './scene';
import { ScreenConnection, type SessionStatus } from './screen-connection';
import type {
  ScreenAction,
  ScreenDisplay,
  ScreenFrame,
  ScreenMode,
  ScreenPointerShape,
  ScreenQuality,
  ScreenViewport,
} from './screen-types';
import { StreamMeter, type StreamMetrics } from './stream-meter';

const METRICS_INTERVAL_MS = 500;
/** While no frame reports the latency, it is measured with a ping at this interval. */
const PING_INTERVAL_MS = 3000;

export interface ScreenSettings {
  mode: ScreenMode;
  quality: ScreenQuality;
  viewport: ScreenViewport;
  /** Without it, the host streams its primary display. */
  displayId?: string;
}

/**
 * Views and controls one device's screen. It uses nothing of React or React Native.
 * The host sends more frames only as the caller passes drawn scenes to `acknowledge`.
 */
export class ScreenSession {
  readonly status: ReadonlyValue<SessionStatus>;
  readonly displays = new ObservableValue<ScreenDisplay[]>([]);
  readonly pointerShape = new ObservableValue<ScreenPointerShape | null>(null);
  readonly metrics = new ObservableValue<StreamMetrics>({
    frameRate: 0,
    latencyMs: null,
    isSlow: false,
  });
  readonly scenes = new Emitter<Scene>();
  /** Movements of the host's pointer that this viewer did not cause. */
  readonly pointerMoves = new Emitter<Point>();
  /** Input that the host refused, or that was dropped because it waited too long. */
  readonly inputErrors = new Emitter<HubError>();

  private readonly sessionId = uuid.v4();
  private readonly connection: ScreenConnection;
  private readonly meter = new StreamMeter();
  private readonly inputQueue = new InputQueue(({ queuedAtMs, ...input }) => {
    if (this.connection.isOpen) {
      this.connection.stream?.emit('screen:input', {
        ...input,
        sentAtMs: this.hostClock?.toHostTime(queuedAtMs),
      });
    }
  });
  /** Null for a host that does not report its clock. */
  private hostClock: HostClock | null = null;
  private scene: Scene | null = null;
  private acknowledgedSequence = 0;
  private pingStartTime: number | null = null;
  private metricsTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly socket: HubSocket,
    private readonly deviceId: string,
    private settings: ScreenSettings,
  ) {
    let requestedSettings = settings;
    this.connection = new ScreenConnection(socket, {
      getOpenRequest: () => {
        requestedSettings = this.settings;
        return { deviceId, sessionId: this.sessionId, ...this.settings };
      },
      subscribe: stream => this.subscribe(stream),
      handleOpened: opened => {
        const { displays, displayId } = opened;
        const hasChanged = this.settings !== requestedSettings;
        this.settings = {
          ...this.settings,
          displayId: this.settings.displayId ?? displayId,
        };
        this.displays.set(displays);
        this.resumeInput(opened);
        if (hasChanged) {
          this.sendConfiguration();
        }
      },
    });
    this.status = this.connection.status;
    this.status.subscribe(({ state }) => {
      clearInterval(this.metricsTimer);
      if (state === 'live') {
        this.metricsTimer = setInterval(
          () => this.updateMetrics(),
          METRICS_INTERVAL_MS,
        );
      }
    });
  }

  /** Starts streaming, or tries again after the session ended or failed. */
  start(): void {
    this.connection.start();
  }

  /** Stops streaming and releases every timer and listener. `resume` carries on. */
  suspend(): void {
    this.connection.suspend();
  }

  /** Like `start`, except that a session which ended or failed stays so. */
  resume(): void {
    if (!this.connection.isFinished()) {
      this.start();
    }
  }

  configure(changes: Partial<ScreenSettings>): void {
    const previous = this.settings;
    this.settings = { ...previous, ...changes };
    if (this.settings.mode !== previous.mode) {
      // The hub grants a mode for the life of a stream.
      this.inputQueue.clear();
      this.connection.reopen();
    } else if (JSON.stringify(this.settings) !== JSON.stringify(previous)) {
      this.sendConfiguration();
    }
  }

  /** Returns the credit of `scene` and of the scenes before it. Call it after drawing. */
  acknowledge(scene: Scene): void {
    if (this.isCurrent(scene) && scene.sequence > this.acknowledgedSequence) {
      this.sendAcknowledgement(scene.sequence);
      this.meter.recordFrame();
      this.connection.markDrawn();
    }
  }

  /** Reports a scene that could not be decoded, and asks for a whole new picture. */
  reject(scene: Scene): void {
    if (this.isCurrent(scene)) {
      this.scene = null;
      this.refuseFrame(scene.sequence);
    }
  }

  /** Input is off unless the session is live, except for a release, whose press may still be resent. */
  sendInput(action: ScreenAction): void {
    const isRelease = 'state' in action && action.state === 'up';
    if (
      this.settings.mode === 'control' &&
      (this.status.get().state === 'live' || isRelease)
    ) {
      this.inputQueue.push(action);
    }
  }

  /** Returns whether closing the stream now would cut off text that the host has yet to type. */
  hasUnfinishedText(): boolean {
    return !this.connection.isFinished() && this.inputQueue.hasUnfinishedText();
  }

  /** Returns the stream for a request such as `screen:windows`. @throws HubError without one. */
  getStream(): HubStream {
    const { stream, isOpen } = this.connection;
    if (stream === null || !isOpen) {
      throw new HubError('device_offline', 'The screen stream is not open');
    }
    return stream;
  }

  private subscribe(stream: HubStream): void {
    this.scene = null;
    this.acknowledgedSequence = 0;
    stream.on('screen:frame', frame => this.handleFrame(frame));
    stream.on('screen:displays', ({ displays }) => this.displays.set(displays));
    stream.on('screen:pointerShape', shape => this.pointerShape.set(shape));
    stream.on('screen:pointerPosition', ({ x, y, inputSequence = 0 }) => {
      if (this.inputQueue.isCurrent(inputSequence)) {
        this.pointerMoves.emit({ x, y });
      }
    });
    stream.on('screen:inputAck', ({ sequence, errorCode, isPending }) => {
      if (errorCode === 'input_expired') {
        // This stream takes no more input. A new one also reads the host's clock again.
        this.dropExpiredInput();
        this.connection.reopen();
        return;
      }
      this.inputQueue.acknowledge(sequence, isPending);
      if (errorCode) {
        this.inputErrors.emit(
          new HubError(
            errorCode,
            `The host refused input ${sequence}: ${errorCode}`,
          ),
        );
      }
    });
  }

  private handleFrame(frame: ScreenFrame): void {
    try {
      this.scene = applyFrame(this.scene, frame);
    } catch (error) {
      if (!(error instanceof MalformedFrameError)) {
        throw error;
      }
      this.refuseFrame(frame.sequence);
      return;
    }
    if (typeof frame.latencyMs === 'number') {
      this.meter.recordLatency(frame.latencyMs);
    }
    this.scenes.emit(this.scene);
  }

  private isCurrent(scene: Scene): boolean {
    return scene.streamId === this.connection.stream?.streamId;
  }

  private sendAcknowledgement(sequence: number): void {
    this.acknowledgedSequence = Math.max(this.acknowledgedSequence, sequence);
    this.connection.stream?.emit('screen:ack', { sequence });
  }

  private refuseFrame(sequence: number): void {
    this.sendAcknowledgement(sequence);
    this.connection.stream?.emit('screen:refresh', {});
  }

  private sendConfiguration(): void {
    const { viewport, quality, displayId } = this.settings;
    if (this.connection.isOpen && displayId !== undefined) {
      this.getStream().emit('screen:configure', {
        viewport,
        quality,
        displayId,
      });
    }
  }

  private resumeInput({
    inputSequence = 0,
    hostTimeMs,
    wasInputInterrupted,
  }: EventResult<'screen:open'>): void {
    this.hostClock =
      typeof hostTimeMs === 'number' ? new HostClock(hostTimeMs) : null;
    this.inputQueue.acknowledge(inputSequence);
    if (wasInputInterrupted) {
      // Later input, such as Enter, must not follow half a text.
      this.inputQueue.clear();
      this.inputErrors.emit(
        new HubError(
          'input_interrupted',
          'The previous stream closed with input unapplied',
        ),
      );
    } else if (this.inputQueue.getWaitTime() > MAX_INPUT_AGE_MS) {
      this.dropExpiredInput();
    }
    this.inputQueue.resend();
  }

  private dropExpiredInput(): void {
    if (this.inputQueue.clear()) {
      this.inputErrors.emit(
        new HubError(
          'input_expired',
          `Input waited for more than ${MAX_INPUT_AGE_MS} ms`,
        ),
      );
    }
  }

  private updateMetrics(): void {
    const inputWaitTime = this.inputQueue.getWaitTime();
    if (inputWaitTime > MAX_INPUT_AGE_MS) {
      // The link has stalled. A new stream turns input off until the host answers again.
      this.connection.reopen();
      return;
    }
    const pingWaitTime =
      this.pingStartTime === null ? 0 : Date.now() - this.pingStartTime;
    this.metrics.set(this.meter.sample(Math.max(inputWaitTime, pingWaitTime)));
    if (
      this.pingStartTime === null &&
      this.meter.getLatencyAge() >= PING_INTERVAL_MS
    ) {
      void this.measureLatency();
    }
  }

  private async measureLatency(): Promise<void> {
    const { stream } = this.connection;
    const startTime = Date.now();
    this.pingStartTime = startTime;
    try {
      await this.socket.request('device:ping', { deviceId: this.deviceId });
      this.meter.recordLatency(Date.now() - startTime);
    } catch (error) {
      // A ping needs the hub's database, but an open stream does not.
      const isDatabaseDown =
        error instanceof HubError && error.code === 'unavailable';
      if (!isDatabaseDown && this.connection.stream === stream) {
        this.connection.reopen();
      }
    } finally {
      this.pingStartTime = null;
    }
  }
}
