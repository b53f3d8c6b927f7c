import { startTestRuntime } from '../../test/test-runtime';
import { HubError } from '../api/hub-error';
import { reachabilityChanged } from '../devices/this-phone-slice';

let runtime;
let hub;
let services;

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function getPhone() {
  return hub.getDevice(runtime.store.getState().thisPhone.deviceId);
}

beforeEach(async () => {
  runtime = await startTestRuntime();
  ({ hub, services } = runtime);
  jest.useFakeTimers();
  // Reconnects, so that the heartbeat runs on the fake timers.
  services.networkType.set('cellular');
  await advanceTime();
});

afterEach(() => jest.useRealTimers());

test('registers this phone as online', () => {
  expect(getPhone()).toMatchObject({
    name: 'Test phone',
    kind: 'phone',
    online: true,
  });
});

test('sends a heartbeat every 10 seconds', async () => {
  await advanceTime(30_000);
  expect(hub.getReceived('device:heartbeat')).toHaveLength(3);
});

test('replaces a socket whose heartbeat is not acknowledged', async () => {
  const [firstClient] = hub.clients;
  hub.on('device:heartbeat', () => new Promise(() => {}));
  await advanceTime(20_000);
  expect(hub.clients.size).toBe(1);
  expect(hub.clients.has(firstClient)).toBe(false);
});

test('leaves in the background without waiting for a timer', async () => {
  services.isForeground.set(false);
  await Promise.resolve();
  expect(getPhone().online).toBe(false);
  expect(hub.clients.size).toBe(0);
});

test('registers the same device again in the foreground', async () => {
  services.isForeground.set(false);
  await advanceTime(40_000);
  services.isForeground.set(true);
  await advanceTime();
  expect(getPhone().online).toBe(true);
  expect(hub.devices.size).toBe(1);
});

test("on Android, stays connected behind the app's own system dialog", async () => {
  services.deviceInfo.platform = 'android';
  await runtime.activity.runSystemDialog(async () =>
    services.isForeground.set(false),
  );
  await advanceTime(100);
  services.isForeground.set(true);
  await advanceTime(5000);
  expect(hub.getReceived('device:leave')).toHaveLength(0);
});

test('on iOS, leaves in the background although a system dialog is open', async () => {
  services.deviceInfo.platform = 'ios';
  void runtime.activity.runSystemDialog(() => new Promise(() => {}));
  services.isForeground.set(false);
  await advanceTime();
  expect(hub.getReceived('device:leave')).toHaveLength(1);
});

test('on Android, leaves when a system dialog ends and the app does not return', async () => {
  services.deviceInfo.platform = 'android';
  await runtime.activity.runSystemDialog(async () =>
    services.isForeground.set(false),
  );
  await advanceTime(5000);
  expect(getPhone().online).toBe(false);
});

test('an unreachable phone is listed offline but stays connected', async () => {
  runtime.store.dispatch(reachabilityChanged(false));
  await advanceTime();
  expect(getPhone().online).toBe(false);
  expect(runtime.connection.status.get()).toBe('online');
});

test('registers capabilities and the reasons for missing ones', async () => {
  runtime.connection.setCapability('files');
  runtime.connection.setCapability('screenView', 'Not sharing');
  await advanceTime();
  expect(getPhone()).toMatchObject({
    capabilities: ['files'],
    unavailableCapabilities: [
      { capability: 'screenView', reason: 'Not sharing' },
    ],
  });
});

test('is offline at once without a network', () => {
  services.networkType.set('none');
  expect(runtime.connection.status.get()).toBe('offline');
});

test('is offline while the hub is down, and recovers by itself', async () => {
  hub.isReachable = false;
  hub.clients.forEach(client => client.disconnect());
  await advanceTime(5000);
  expect(runtime.connection.status.get()).toBe('offline');

  hub.isReachable = true;
  await advanceTime(5000);
  expect(runtime.connection.status.get()).toBe('online');
});

test('reports why the hub refused the registration', async () => {
  hub.on('device:register', () => {
    throw new HubError('limit_exceeded', 'Too many devices');
  });
  services.networkType.set('wifi');
  await advanceTime();
  expect(runtime.connection.status.get()).toBe('offline');
  expect(runtime.connection.refusal.get()).toBe('Too many devices');
});
