import { io } from 'socket.io-client';
import { URL } from 'whatwg-url-minimum';
import type { SocketTransport } from '../services/core';

/** Returns an unconnected Socket.IO client for a hub, which may have a path prefix. */
export function createSocketTransport(
  hubUrl: string,
  auth: object,
): SocketTransport {
  const { origin, pathname } = new URL(hubUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth,
    autoConnect: false,
    forceNew: true,
    timeout: 10_000,
    reconnectionDelay: 250,
    reconnectionDelayMax: 5000,
  });
}
