import { HubError } from '../../../src/api/hub-error';
import type { Schemas } from '../../../src/api/types';
import type { FakeHub } from '../fake-hub';

const DEFAULT_PAGE_SIZE = 50;

export function installDevices(hub: FakeHub): void {
  hub.addRoute('GET /devices', ({ query }): Schemas['DevicePage'] => {
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      items: [...hub.devices.values()].slice(start, end),
      nextCursor: end < hub.devices.size ? String(end) : null,
    };
  });
  hub.addRoute<Schemas['DeviceRename']>(
    'PATCH /devices/:deviceId',
    ({ params, body }) => hub.updateDevice(params.deviceId, body),
  );
  hub.addRoute('DELETE /devices/:deviceId', ({ params }) => {
    const deviceId = hub.getDevice(params.deviceId).id;
    hub.devices.delete(deviceId);
    hub.revokeSessions(session => session.deviceId === deviceId);
    hub.emit('device:remove', { deviceId });
  });

  hub.on(
    'device:register',
    ({ deviceId, name, reachable = true, ...fields }, { session }) => {
      const existing = hub.devices.get(session.deviceId ?? deviceId ?? '');
      const device = hub.addDevice({
        name,
        ...existing,
        ...fields,
        online: reachable,
      });
      session.deviceId = device.id;
      return device;
    },
  );
  hub.on('device:leave', (_payload, { session }) => {
    if (hub.devices.has(session.deviceId ?? '')) {
      hub.updateDevice(session.deviceId!, { online: false });
    }
  });
  hub.on('device:ping', ({ deviceId }) => {
    if (!hub.getDevice(deviceId).online) {
      throw new HubError('device_offline', 'Device went offline');
    }
  });
}
