import uuid from 'react-native-uuid';
import { HubError } from '../api/hub-error';
import type { EventName, EventPayload, EventResult } from '../api/types';
import { Emitter } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import type { HubSocket } from './hub-socket';

export type StreamEventName = {
  [Name in EventName]: EventPayload<Name> extends { streamId: string }
    ? Name
    : never;
}[EventName];

export type StreamPayload<Name extends StreamEventName> = Omit<
  EventPayload<Name>,
  'streamId'
>;
export type StreamCloseEvent = StreamPayload<'stream:close'>;

/** One relayed stream. It ends with either socket; to resume, create another. */
export class HubStream {
  isClosed = false;

  private readonly closeEvents = new Emitter<StreamCloseEvent>();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly socket: HubSocket,
    readonly streamId: string = uuid.v4(),
    onRelease: () => void,
  ) {
    this.subscriptions = [onRelease];
    this.on('stream:close', event => this.handleClose(event));
  }

  /** Reports a close by the peer, the hub or a lost socket, but not by `close()`. */
  readonly onClose = this.closeEvents.subscribe;

  /** Listens until the stream closes. Subscribe before calling `open`. */
  on<Name extends StreamEventName>(
    name: Name,
    listener: (payload: EventPayload<Name>) => void,
  ): void {
    this.subscriptions.push(
      this.socket.on(name, payload => {
        if (
          !this.isClosed &&
          (payload as { streamId: string }).streamId === this.streamId
        ) {
          listener(payload);
        }
      }),
    );
  }

  /** Sends the opening request. A failure closes the stream. */
  async open<Name extends StreamEventName>(
    name: Name,
    payload: StreamPayload<Name>,
  ): Promise<EventResult<Name>> {
    try {
      return await this.request(name, payload);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  emit<Name extends StreamEventName>(
    name: Name,
    payload: StreamPayload<Name>,
  ): void {
    if (!this.isClosed) {
      this.socket.emit(name, this.addStreamId(payload));
    }
  }

  async request<Name extends StreamEventName>(
    name: Name,
    payload: StreamPayload<Name>,
  ): Promise<EventResult<Name>> {
    if (this.isClosed) {
      throw new HubError(
        'device_offline',
        `Cannot send ${name}: stream closed`,
      );
    }
    return this.socket.request(name, this.addStreamId(payload));
  }

  close(reason: StreamCloseEvent['reason'] = 'closed', message?: string): void {
    this.emit('stream:close', { reason, message });
    this.release();
  }

  /** Ends the stream on behalf of the peer or the socket. */
  handleClose(event: StreamCloseEvent): void {
    if (!this.isClosed) {
      this.release();
      this.closeEvents.emit(event);
    }
  }

  private release(): void {
    this.isClosed = true;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  private addStreamId<Name extends StreamEventName>(
    payload: StreamPayload<Name>,
  ): EventPayload<Name> {
    return {
      ...payload,
      streamId: this.streamId,
    } as unknown as EventPayload<Name>;
  }
}
