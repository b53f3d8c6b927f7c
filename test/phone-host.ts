import { randomUUID } from 'node:crypto';
import { HubError } from '../src/api/hub-error';
import { addDirectory } from '../src/phone-share/grant-actions';

const ORIGIN = {
  deviceId: randomUUID(),
  name: 'Work laptop',
  kind: 'computer',
};

/** Sends a request to the phone as the hub forwards it, whatever the hub would have checked. */
export async function requestFromPhone({ hub }, name, payload) {
  const [client] = hub.clients;
  const answer = await client.request(name, {
    deviceId: client.session.deviceId,
    origin: ORIGIN,
    ...payload,
  });
  if (!answer.ok) {
    throw new HubError(answer.error.code, answer.error.message);
  }
  return answer.result;
}

export function shareDirectory({ store, services }, path) {
  services.directoryAccess.pickPath = () => path;
  return store.dispatch(addDirectory());
}

/** Opens a screen stream, and resolves to its id. */
export async function openViewer(runtime, mode = 'view') {
  const streamId = randomUUID();
  await requestFromPhone(runtime, 'screen:open', {
    streamId,
    sessionId: randomUUID(),
    mode,
    viewport: { pixelWidth: 100, pixelHeight: 100 },
  });
  return streamId;
}
