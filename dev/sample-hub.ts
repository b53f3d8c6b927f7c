import { createFakeHub } from '../test/fake-hub';
import { addSampleFiles } from './sample-files';

const HOUR_MS = 3_600_000;

/** Returns a fake hub whose account has three sample computers. */
export function createSampleHub(): ReturnType<typeof createFakeHub> {
  const hub = createFakeHub();
  hub.addDevice({ name: 'Work laptop', platform: 'macos' });
  hub.addDevice({
    name: 'Home server',
    platform: 'linux',
    capabilities: ['files', 'terminal', 'agent'],
    unavailableCapabilities: [
      { capability: 'screenView', reason: 'This computer has no display' },
    ],
  });
  hub.addDevice({
    name: 'Studio PC',
    platform: 'windows',
    online: false,
    lastSeenAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
  });
  addSampleFiles(hub.files);
  return hub;
}
