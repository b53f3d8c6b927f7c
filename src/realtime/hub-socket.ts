import { HubError } from '../api/hub-error';
import type { ErrorBody } from '../api/hub-error';
import type { EventName, EventPayload, EventResult } from '../api/types';
import type { NetworkService, SocketTransport } from '../services/core';
import { Emitter, ObservableValue } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { HubStream } from './hub-stream';

export const PROTOCOL_VERSION = 1;
const REQUEST_TIMEOUT_MS = 10_000;
/** Socket.IO does not retry by itself after the hub refuses or closes a socket. */
const REFUSAL_RETRY_DELAY_MS = 3000;

export type Acknowledgement =
  { ok: true; result: unknown } | { ok: false; error: ErrorBody };

export type RequestHandler<Name extends EventName> = (
  payload: EventPayload<Name>,
) => EventResult<Name> | Promise<EventResult<Name>>;

/** A typed connection to the hub. Listeners outlive each reconnect. */
export class HubSocket {
  /** True once the socket is open and `prepare` has finished. */
  readonly isConnected = new ObservableValue(false);
  /** Reports each failed connection attempt. */
  readonly failures = new Emitter<ErrorBody>();

  private transport?: SocketTransport;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly emitters = new Map<string, Emitter<any>>();
  private readonly handlers = new Map<string, RequestHandler<any>>();
  private readonly streams = new Set<HubStream>();

  constructor(
    private readonly createTransport: NetworkService['createSocket'],
  ) {}

  get openStreamCount(): number {
    return this.streams.size;
  }

  /** Connects and keeps reconnecting. `prepare` runs first on each connection. */
  connect(hubUrl: string, token: string, prepare?: () => Promise<void>): void {
    this.disconnect();
    const transport = this.createTransport(hubUrl, {
      token,
      protocolVersion: PROTOCOL_VERSION,
    });
    this.transport = transport;

    const retryIfInactive = (): void => {
      if (this.transport === transport && !transport.active) {
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(
          () => transport.connect(),
          REFUSAL_RETRY_DELAY_MS,
        );
      }
    };
    transport.on('connect', async () => {
      try {
        await prepare?.();
        if (transport.connected) {
          this.isConnected.set(true);
        }
      } catch (error) {
        if (transport.connected) {
          transport.disconnect();
          this.failures.emit(error as HubError);
        }
      }
    });
    transport.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      retryIfInactive();
      this.failures.emit(
        error.data ?? { code: 'hub_unreachable', message: error.message },
      );
    });
    transport.on('disconnect', () => {
      retryIfInactive();
      this.handleDisconnect();
    });
    transport.onAny((name, payload, acknowledge) => {
      this.emitters.get(name)?.emit(payload);
      if (typeof acknowledge === 'function') {
        void this.answerRequest(name, payload).then(acknowledge);
      }
    });
    transport.connect();
  }

  disconnect(): void {
    const transport = this.transport;
    this.transport = undefined;
    clearTimeout(this.retryTimer);
    transport?.disconnect();
  }

  on<Name extends EventName>(
    name: Name,
    listener: (payload: EventPayload<Name>) => void,
  ): Unsubscribe {
    const emitter = this.emitters.get(name) ?? new Emitter();
    this.emitters.set(name, emitter);
    return emitter.subscribe(listener);
  }

  /** Answers requests from other devices. Throw a `HubError` to refuse one. */
  handle<Name extends EventName>(
    name: Name,
    handler: RequestHandler<Name>,
  ): Unsubscribe {
    this.handlers.set(name, handler as RequestHandler<any>);
    return () => void this.handlers.delete(name);
  }

  /** Sends without an acknowledgement. Nothing is queued while disconnected. */
  emit<Name extends EventName>(name: Name, payload: EventPayload<Name>): void {
    if (this.transport?.connected) {
      this.transport.emit(name, payload);
    }
  }

  /** Resolves to the acknowledgement's result, or rejects with a `HubError`. */
  async request<Name extends EventName>(
    name: Name,
    payload: EventPayload<Name>,
  ): Promise<EventResult<Name>> {
    const transport = this.transport;
    if (!transport?.connected) {
      throw new HubError(
        'hub_unreachable',
        `Cannot send ${name}: not connected`,
      );
    }
    const acknowledgement: Acknowledgement = await transport
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name as string, payload)
      .catch(() => {
        throw new HubError(
          transport.connected ? 'device_offline' : 'hub_unreachable',
          `No acknowledgement for ${name}`,
        );
      });
    if (!acknowledgement.ok) {
      throw new HubError(
        acknowledgement.error.code,
        acknowledgement.error.message,
      );
    }
    return acknowledgement.result as EventResult<Name>;
  }

  /** A viewer omits `streamId`. A host passes the one from the opening request. */
  createStream(streamId?: string): HubStream {
    const stream = new HubStream(this, streamId, () =>
      this.streams.delete(stream),
    );
    this.streams.add(stream);
    return stream;
  }

  private handleDisconnect(): void {
    const streams = [...this.streams];
    this.isConnected.set(false);
    streams.forEach(stream => stream.handleClose({ reason: 'disconnected' }));
  }

  private async answerRequest(
    name: string,
    payload: unknown,
  ): Promise<Acknowledgement> {
    try {
      const handler = this.handlers.get(name);
      if (handler === undefined) {
        throw new HubError(
          'capability_unavailable',
          `This phone does not serve ${name}`,
        );
      }
      return { ok: true, result: await handler(payload) };
    } catch (error) {
      const { code, message } =
        error instanceof HubError
          ? error
          : { code: 'internal_error', message: `${name} failed on the phone` };
      return { ok: false, error: { code, message } };
    }
  }
}
