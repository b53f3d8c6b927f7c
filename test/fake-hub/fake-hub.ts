import { randomUUID } from 'node:crypto';
import { HubError } from '../../src/api/hub-error';
import type {
  Device,
  EventName,
  EventPayload,
  EventResult,
  Schemas,
} from '../../src/api/types';
import type { Acknowledgement } from '../../src/realtime/hub-socket';

const ERROR_STATUSES: Record<string, number> = {
  unauthorized: 401,
  wrong_credentials: 401,
  not_found: 404,
  invalid_request: 422,
};

export interface FakeSession {
  token: string;
  deviceId?: string;
}

/** One connected app. */
export interface FakeClient {
  session: FakeSession;
  emit<Name extends EventName>(name: Name, payload: EventPayload<Name>): void;
  /** Sends a request to the app, as the hub does when it forwards one. */
  request<Name extends EventName>(
    name: Name,
    payload: EventPayload<Name>,
  ): Promise<Acknowledgement>;
  disconnect(): void;
}

export interface RouteContext<Body> {
  params: Record<string, string>;
  query: URLSearchParams;
  body: Body;
  request: Request;
  /** Set on every route that is not public. */
  session: FakeSession;
}

/** Returns the JSON body, a `Response`, or nothing for 204. Throw a `HubError` to refuse. */
type RouteHandler<Body> = (context: RouteContext<Body>) => unknown;

type EventHandler<Name extends EventName> = (
  payload: EventPayload<Name>,
  client: FakeClient,
) => EventResult<Name> | void | Promise<EventResult<Name> | void>;

/** An in-memory hub with one account. A later handler replaces an earlier one. */
export class FakeHub {
  readonly url = 'https://hub.example.com';
  readonly health: Schemas['Health'] = {
    version: '1.0.0',
    protocolVersion: 1,
    signupEnabled: true,
    codesEnabled: true,
  };
  readonly account: Schemas['Account'] = {
    id: randomUUID(),
    email: 'owner@example.com',
    emailConfirmed: true,
    hasPassword: true,
    createdAt: new Date().toISOString(),
  };
  password = 'correct horse battery';
  /** The code that every email would contain. */
  readonly code = '123456';
  readonly sessions = new Map<string, FakeSession>();
  readonly devices = new Map<string, Device>();
  readonly clients = new Set<FakeClient>();
  /** With false, requests and connection attempts fail as if the hub were down. */
  isReachable = true;

  private readonly routes: {
    pattern: RegExp;
    isPublic: boolean;
    handler: RouteHandler<any>;
  }[] = [];
  private readonly eventHandlers = new Map<string, EventHandler<any>>();
  private readonly eventObservers: {
    name: string;
    observer: (payload: any, client: FakeClient) => void;
  }[] = [];
  private readonly receivedEvents: { name: string; payload: unknown }[] = [];

  /** `route` is a method and a path with parameters: `GET /jobs/:jobId`. */
  addRoute<Body = unknown>(
    route: string,
    handler: RouteHandler<Body>,
    { isPublic = false } = {},
  ): void {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ pattern, isPublic, handler });
  }

  /** Sets the handler whose result acknowledges the event. */
  on<Name extends EventName>(name: Name, handler: EventHandler<Name>): void {
    this.eventHandlers.set(name, handler as EventHandler<any>);
  }

  /** Adds a listener beside the handler, for shared events such as `stream:close`. */
  observe<Name extends EventName>(
    name: Name,
    observer: (payload: EventPayload<Name>, client: FakeClient) => void,
  ): void {
    this.eventObservers.push({ name, observer });
  }

  /** Pushes an event to every connected app. */
  emit<Name extends EventName>(name: Name, payload: EventPayload<Name>): void {
    this.clients.forEach(client => client.emit(name, payload));
  }

  /** Returns the payloads of the `name` events that apps have sent, oldest first. */
  getReceived<Name extends EventName>(name: Name): EventPayload<Name>[] {
    return this.receivedEvents
      .filter(event => event.name === name)
      .map(event => event.payload as EventPayload<Name>);
  }

  createSession(): FakeSession {
    const session = { token: randomUUID() };
    this.sessions.set(session.token, session);
    return session;
  }

  revokeSessions(isRevoked: (session: FakeSession) => boolean): void {
    [...this.sessions.values()]
      .filter(isRevoked)
      .forEach(({ token }) => this.sessions.delete(token));
    for (const client of [...this.clients].filter(({ session }) =>
      isRevoked(session),
    )) {
      client.emit('session:revoke', {});
      client.disconnect();
    }
  }

  /** Adds an online computer with every capability, unless `fields` says otherwise. */
  addDevice(fields: Partial<Device> = {}): Device {
    const now = new Date().toISOString();
    const device: Device = {
      id: randomUUID(),
      userId: this.account.id,
      name: 'Work laptop',
      kind: 'computer',
      platform: 'macos',
      capabilities: [
        'files',
        'screenView',
        'screenControl',
        'terminal',
        'agent',
      ],
      unavailableCapabilities: [],
      online: true,
      lastSeenAt: now,
      createdAt: now,
      ...fields,
    };
    this.devices.set(device.id, device);
    this.emit('device:update', device);
    return device;
  }

  getDevice(deviceId: string): Device {
    const device = this.devices.get(deviceId);
    if (device === undefined) {
      throw new HubError('not_found', 'Not found');
    }
    return device;
  }

  updateDevice(deviceId: string, fields: Partial<Device>): Device {
    return this.addDevice({ ...this.getDevice(deviceId), ...fields });
  }

  async handleRequest(request: Request): Promise<Response> {
    try {
      const result = await this.runRoute(request);
      if (result instanceof Response) {
        return result;
      }
      return result === undefined
        ? new Response(null, { status: 204 })
        : Response.json(result);
    } catch (error) {
      if (!(error instanceof HubError)) {
        throw error;
      }
      return Response.json(
        { code: error.code, message: error.message },
        { status: ERROR_STATUSES[error.code] ?? 409 },
      );
    }
  }

  async handleEvent(
    client: FakeClient,
    name: string,
    payload: unknown,
  ): Promise<Acknowledgement> {
    this.receivedEvents.push({ name, payload });
    this.eventObservers
      .filter(item => item.name === name)
      .forEach(item => item.observer(payload, client));
    try {
      return {
        ok: true,
        result: (await this.eventHandlers.get(name)?.(payload, client)) ?? {},
      };
    } catch (error) {
      if (!(error instanceof HubError)) {
        throw error;
      }
      return { ok: false, error: { code: error.code, message: error.message } };
    }
  }

  private async runRoute(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    const route = this.routes.find(({ pattern }) => pattern.test(requestLine));
    if (route === undefined) {
      throw new HubError('not_found', `No route for ${requestLine}`);
    }
    const session = this.sessions.get(
      request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    );
    if (session === undefined && !route.isPublic) {
      throw new HubError('unauthorized', 'Sign in again');
    }
    const isJson = request.headers.get('Content-Type') === 'application/json';
    return route.handler({
      params: route.pattern.exec(requestLine)!.groups ?? {},
      query: url.searchParams,
      body: isJson ? await request.json() : undefined,
      request,
      session: session!,
    });
  }
}
