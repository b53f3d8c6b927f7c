import type { Schemas } from '../../../src/api/types';
import type { FakeHub } from '../fake-hub';

type Handoff = Schemas['Handoff'];

export function installHandoff(hub: FakeHub) {
  const items = new Map<string, Handoff>();
  /** What the app has reported, oldest first. */
  const reports: Schemas['HandoffReport'][] = [];
  let lastTime = 0;

  /** Stores and pushes a device's item, which is newer than every earlier one by default. */
  function report(
    fields: Pick<Handoff, 'fromDeviceId' | 'kind' | 'ref'> & Partial<Handoff>,
  ): Handoff {
    lastTime = Math.max(lastTime + 1, Date.now());
    const handoff = {
      title: '',
      deviceId: null,
      updatedAt: new Date(lastTime).toISOString(),
      ...fields,
    };
    items.set(handoff.fromDeviceId, handoff);
    hub.emit('handoff:update', handoff);
    return handoff;
  }

  hub.addRoute('GET /handoffs', (): Schemas['HandoffPage'] => ({
    items: [...items.values()].filter(item =>
      hub.devices.has(item.fromDeviceId),
    ),
    nextCursor: null,
  }));

  hub.addRoute<Schemas['HandoffReport']>(
    'POST /handoffs',
    ({ body, session }) => {
      reports.push(body);
      report({ ...body, fromDeviceId: session.deviceId! });
    },
  );

  return { report, reports };
}
