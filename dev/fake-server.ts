import { createServerAdapter } from '@whatwg-node/server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server as SocketServer } from 'socket.io';
import type { FakeClient, FakeHub } from '../test/fake-hub';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
};

export interface FakeServer {
  url: string;
  close(): Promise<void>;
}

function serveSockets(hub: FakeHub, sockets: SocketServer): void {
  sockets.use((socket, next) => {
    const data = { code: 'unauthorized', message: 'Sign in again' };
    next(
      hub.sessions.has(socket.handshake.auth.token)
        ? undefined
        : Object.assign(new Error(data.message), { data }),
    );
  });
  sockets.on('connection', socket => {
    const client: FakeClient = {
      session: hub.sessions.get(socket.handshake.auth.token)!,
      emit: (name: string, payload) => void socket.emit(name, payload),
      request: (name: string, payload) => socket.emitWithAck(name, payload),
      disconnect: () => void socket.disconnect(),
    };
    hub.clients.add(client);
    socket.on('disconnect', () => hub.clients.delete(client));
    socket.onAny((name, payload, acknowledge) =>
      hub.handleEvent(client, name, payload).then(acknowledge),
    );
  });
}

/** Serves `hub` over HTTP and Socket.IO on loopback. Port zero picks a free one. */
export async function startFakeServer(
  hub: FakeHub,
  port = 0,
): Promise<FakeServer> {
  const handleRequest = createServerAdapter(request =>
    request.method === 'OPTIONS'
      ? new Response(null, { status: 204 })
      : hub.handleRequest(request),
  );
  const server = createServer((request, response) => {
    response.setHeaders(new Headers(CORS_HEADERS));
    handleRequest(request, response);
  });
  const sockets = new SocketServer(server, { transports: ['websocket'] });
  serveSockets(hub, sockets);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closing = sockets.close();
      server.closeAllConnections();
      await closing;
    },
  };
}
