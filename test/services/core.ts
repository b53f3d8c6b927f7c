import type { CoreServices, StorageService } from '../../src/services/core';
import { ObservableValue } from '../../src/utils/emitter';
import type { FakeHub } from '../fake-hub';
import { createMemoryNetwork } from '../fake-hub/memory-transport';

function createMemoryStorage(): StorageService & {
  items: Map<string, string>;
} {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

export function createCoreServices(hub: FakeHub) {
  const secrets = createMemoryStorage();
  const clipboardText = new ObservableValue('');
  return {
    defaultHubUrl: hub.url,
    network: createMemoryNetwork(hub),
    storage: createMemoryStorage(),
    keychain: {
      getToken: () => secrets.getItem('token'),
      setToken: (token: string) => secrets.setItem('token', token),
      clearToken: () => secrets.removeItem('token'),
    },
    clipboard: {
      getText: async () => clipboardText.get(),
      setText: (text: string) => clipboardText.set(text),
    },
    haptics: { trigger: jest.fn() },
    deviceInfo: {
      platform: 'ios',
      appVersion: '1.0.0',
      getDeviceName: async () => 'Test phone',
    },
    shareSheet: {
      shareUrl: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    keepAwake: { setEnabled: jest.fn() },
    networkType: new ObservableValue('wifi'),
    isForeground: new ObservableValue(true),
  } satisfies CoreServices;
}
