import { waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../test/fake-hub';
import { createFakeServices } from '../../test/services';
import { startTestRuntime } from '../../test/test-runtime';
import {
  changeHub,
  signInWithPassword,
  signOut,
} from '../auth/session-actions';
import { selectComputers } from '../devices/device-selectors';
import { refreshDevices } from '../devices/device-sync';
import { appearanceChanged } from '../theme/appearance-slice';

let hub;
let laptop;

function getStoredText(services) {
  return [...services.storage.items.values()].join();
}

beforeEach(() => {
  hub = createFakeHub();
  laptop = hub.addDevice({ name: 'Work laptop' });
});

describe('a restart', () => {
  test('restores the devices without a network', async () => {
    const { services, stop } = await startTestRuntime({ hub });
    stop();
    services.networkType.set('none');
    const { store } = await startTestRuntime({ hub, services });
    expect(selectComputers(store.getState())).toEqual([laptop]);
  });

  test('ignores a slice that cannot be parsed', async () => {
    const services = createFakeServices(hub);
    services.storage.items.set('state.devices', '{"byId":');
    const { store } = await startTestRuntime({ hub, services });
    expect(selectComputers(store.getState())).toEqual([laptop]);
  });

  test('ignores a slice in another format', async () => {
    const services = createFakeServices(hub);
    services.storage.items.set('state.appearance', '{"version":2,"value":{}}');
    const { store } = await startTestRuntime({ hub, services });
    expect(store.getState().appearance).toBe('system');
  });

  test("forgets the token when its hub's address is unreadable", async () => {
    const services = createFakeServices(hub);
    services.storage.items.set('state.hub', '{"version":');
    const { store } = await startTestRuntime({ hub, services });
    expect(store.getState().session.token).toBeNull();
    expect(await services.keychain.getToken()).toBeNull();
  });

  test('signs out when the session was revoked meanwhile', async () => {
    const { services, stop } = await startTestRuntime({ hub });
    stop();
    hub.revokeSessions(() => true);
    const { store } = await startTestRuntime({ hub, services });
    expect(store.getState().session).toEqual({ token: null, wasRevoked: true });
  });
});

test('the token is never written to storage', async () => {
  const { services, store, stop } = await startTestRuntime({ hub });
  stop();
  expect(getStoredText(services)).toContain('Work laptop');
  expect(getStoredText(services)).not.toContain(store.getState().session.token);
});

describe('signing out', () => {
  test("deletes the token and the account's stored data", async () => {
    const { services, store } = await startTestRuntime({ hub });
    services.isForeground.set(false);
    store.dispatch(signOut());
    expect(await services.keychain.getToken()).toBeNull();
    expect(getStoredText(services)).not.toMatch(/Work laptop|owner@example/);
  });

  test('ends the session on the hub', async () => {
    const { store } = await startTestRuntime({ hub });
    store.dispatch(signOut());
    await waitFor(() => expect(hub.sessions.size).toBe(0));
  });

  test('keeps the appearance', async () => {
    const { store } = await startTestRuntime({ hub });
    store.dispatch(appearanceChanged('dark'));
    store.dispatch(signOut());
    expect(store.getState().appearance).toBe('dark');
  });

  test('discards a reply that arrives afterwards', async () => {
    const { store } = await startTestRuntime({ hub });
    hub.addRoute('GET /devices', () => {
      store.dispatch(signOut());
      return { items: [laptop], nextCursor: null };
    });
    await store.dispatch(refreshDevices());
    expect(store.getState().devices.byId).toEqual({});
  });

  test('and in again reuses the device record', async () => {
    const { store, connection } = await startTestRuntime({ hub });
    store.dispatch(signOut());
    await store.dispatch(
      signInWithPassword({ email: hub.account.email, password: hub.password }),
    );
    await waitFor(() => expect(connection.status.get()).toBe('online'));
    expect(hub.devices.size).toBe(2);
  });
});

test('changing the hub signs out and forgets the devices', async () => {
  const { store } = await startTestRuntime({ hub });
  await store.dispatch(changeHub('https://other.example.com'));
  const state = store.getState();
  expect(state.hub).toMatchObject({
    url: 'https://other.example.com',
    isDefault: false,
  });
  expect(state.session.token).toBeNull();
  expect(state.devices.byId).toEqual({});
  expect(state.thisPhone.deviceId).toBeNull();
});

describe('the device list', () => {
  test('includes every page', async () => {
    Array.from({ length: 120 }, () => hub.addDevice());
    const { store } = await startTestRuntime({ hub });
    expect(selectComputers(store.getState())).toHaveLength(121);
  });

  test('keeps a change that overtook the reply', async () => {
    const { store } = await startTestRuntime({ hub });
    hub.addRoute('GET /devices', () => {
      hub.updateDevice(laptop.id, { online: false });
      return { items: [laptop], nextCursor: null };
    });
    await store.dispatch(refreshDevices());
    expect(selectComputers(store.getState())[0].online).toBe(false);
  });
});
