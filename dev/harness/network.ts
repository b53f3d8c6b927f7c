import { once } from 'node:events';
import net from 'node:net';

import { waitUntil } from './wait';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on loopback and resolves to the port. Port 0 lets the system choose one. */
export async function listenOnLoopback(
  server: net.Server,
  port = 0,
): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as net.AddressInfo).port;
}

/** Resolves to a port that nothing listens on. Rejects if the given `port` is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = net.createServer();
  const freePort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return freePort;
}

/** Waits until `server`, a process that the caller started, accepts connections. */
export async function waitForPort(
  port: number,
  server: { assertRunning(): void },
): Promise<void> {
  await waitUntil(`port ${port} to open`, async () => {
    server.assertRunning();
    const socket = net.connect(port, LOOPBACK_ADDRESS);
    const isOpen = await once(socket, 'connect').then(
      () => true,
      () => false,
    );
    socket.destroy();
    return isOpen;
  });
}
