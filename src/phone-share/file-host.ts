import { HubError } from '../api/hub-error';
import type { Runtime } from '../store/types';
import { toArrayBuffer } from '../utils/bytes';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { SharedFiles } from './shared-files';

const WRITE_EVENTS = [
  'files:put',
  'files:write',
  'files:commit',
  'files:discard',
] as const;

/** Answers other devices' `files:*` requests while this phone is reachable. */
export function startFileHost(runtime: Runtime): Unsubscribe {
  const { socket, connection, store } = runtime;
  const files = new SharedFiles(runtime);

  function requireFiles(): SharedFiles {
    if (!store.getState().thisPhone.isReachable) {
      throw new HubError('device_offline', 'Device went offline');
    }
    return files;
  }

  function refuseWrite(): never {
    throw new HubError('permission_denied', 'A phone’s folders are read-only');
  }

  connection.setCapability('files');
  return combineSubscriptions(
    socket.handle('files:list', query => requireFiles().list(query)),
    socket.handle('files:stat', ({ path }) => requireFiles().getStatus(path)),
    socket.handle('files:read', async ({ path, offset, length, version }) => ({
      data: toArrayBuffer(
        await requireFiles().read(path, offset, length, version),
      ),
    })),
    ...WRITE_EVENTS.map(event => socket.handle(event, refuseWrite)),
  );
}
