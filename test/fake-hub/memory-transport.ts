import { EventEmitter } from 'node:events';
import type { NetworkService, SocketTransport } from '../../src/services/core';
import type { FakeClient, FakeHub } from './fake-hub';

/** Runs `callback` after the current call returns, also under fake timers. */
function defer(callback: () => void): void {
  void Promise.resolve().then(callback);
}

/** The Socket.IO client's interface, connected directly to a `FakeHub`. */
class MemoryTransport {
  /** Always false, so `HubSocket` does the retrying. */
  readonly active = false;

  private client?: FakeClient;
  private readonly events = new EventEmitter();

  constructor(
    private readonly hub: FakeHub,
    private readonly token: string,
  ) {}

  get connected(): boolean {
    return this.client !== undefined;
  }

  on(name: string, listener: (...args: unknown[]) => void): void {
    this.events.on(name, listener);
  }

  onAny(listener: (...args: unknown[]) => void): void {
    this.events.on('message', listener);
  }

  connect(): void {
    this.events.once('open', () => this.completeHandshake());
    defer(() => this.events.emit('open'));
  }

  disconnect(): void {
    this.events.removeAllListeners('open');
    if (this.client) {
      this.hub.clients.delete(this.client);
      this.client = undefined;
      this.events.emit('disconnect');
    }
  }

  emit(
    name: string,
    payload: unknown,
    acknowledge?: (reply: unknown) => void,
  ): void {
    const client = this.client!;
    defer(
      () => void this.hub.handleEvent(client, name, payload).then(acknowledge),
    );
  }

  timeout(timeoutMs: number): {
    emitWithAck(name: string, payload: unknown): Promise<unknown>;
  } {
    return {
      emitWithAck: (name, payload) => {
        let fail: () => void;
        let timer: NodeJS.Timeout;
        return new Promise((resolve, reject) => {
          fail = () => reject(new Error(`No acknowledgement for ${name}`));
          timer = setTimeout(fail, timeoutMs);
          this.events.setMaxListeners(0).on('disconnect', fail);
          this.emit(name, payload, resolve);
        }).finally(() => {
          clearTimeout(timer);
          this.events.off('disconnect', fail);
        });
      },
    };
  }

  private completeHandshake(): void {
    const session = this.hub.sessions.get(this.token);
    if (!this.hub.isReachable) {
      this.events.emit('connect_error', new Error('websocket error'));
    } else if (session === undefined) {
      const data = { code: 'unauthorized', message: 'Sign in again' };
      this.events.emit(
        'connect_error',
        Object.assign(new Error(data.message), { data }),
      );
    } else {
      this.client = {
        session,
        emit: (name, payload) =>
          defer(() => this.events.emit('message', name, payload)),
        request: (name, payload) =>
          new Promise(resolve =>
            defer(() => this.events.emit('message', name, payload, resolve)),
          ),
        disconnect: () => defer(() => this.disconnect()),
      };
      this.hub.clients.add(this.client);
      this.events.emit('connect');
    }
  }
}

/** Returns a network on which `hub.url` is the only host. */
export function createMemoryNetwork(hub: FakeHub): NetworkService {
  return {
    async fetch(request) {
      if (!hub.isReachable || new URL(request.url).origin !== hub.url) {
        throw new TypeError('Network request failed');
      }
      return hub.handleRequest(request);
    },
    hasCertificateError: async () => false,
    createSocket: (_hubUrl, auth) =>
      new MemoryTransport(
        hub,
        (auth as { token: string }).token,
      ) as unknown as SocketTransport,
  };
}
