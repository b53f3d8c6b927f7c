import { version } from '../../../package.json';
import { createSocketTransport } from '../../../src/realtime/transport';
import type { CoreServices, StorageService } from '../../../src/services/core';
import { ObservableValue } from '../../../src/utils/emitter';
import { exposeControls } from './controls';

const storage: StorageService = {
  getItem: async key => localStorage.getItem(`reachdeck.${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`reachdeck.${key}`, value),
  removeItem: async key => localStorage.removeItem(`reachdeck.${key}`),
};

/** The `hub` query parameter overrides the address that the server put in the page. */
function getDefaultHubUrl(): string {
  const meta = document.querySelector<HTMLMetaElement>('meta[name="hub-url"]')!;
  return new URLSearchParams(window.location.search).get('hub') ?? meta.content;
}

function observeNetworkType(): ObservableValue<string> {
  const networkType = new ObservableValue(navigator.onLine ? 'wifi' : 'none');
  window.addEventListener('online', () => networkType.set('wifi'));
  window.addEventListener('offline', () => networkType.set('none'));
  return networkType;
}

/** A hidden tab stays in the foreground, so that other windows can reach the preview. */
function observeForeground(): ObservableValue<boolean> {
  const isForeground = new ObservableValue(true);
  exposeControls({ setForeground: value => isForeground.set(value) });
  window.addEventListener('pagehide', () => isForeground.set(false));
  window.addEventListener('pageshow', () => isForeground.set(true));
  return isForeground;
}

export function createCoreServices(): CoreServices {
  return {
    defaultHubUrl: getDefaultHubUrl(),
    network: {
      fetch: request => fetch(request),
      // Browsers do not tell a page why a request failed.
      hasCertificateError: async () => false,
      createSocket: createSocketTransport,
    },
    storage,
    keychain: {
      getToken: () => storage.getItem('token'),
      setToken: token => storage.setItem('token', token),
      clearToken: () => storage.removeItem('token'),
    },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => void navigator.clipboard.writeText(text),
    },
    haptics: { trigger: () => {} },
    deviceInfo: {
      platform: 'android',
      appVersion: version,
      getDeviceName: async () => 'Preview phone',
    },
    shareSheet: {
      shareUrl: url => navigator.clipboard.writeText(url),
      async shareFile({ uri, name }) {
        Object.assign(document.createElement('a'), {
          href: uri,
          download: name,
        }).click();
      },
    },
    keepAwake: { setEnabled: () => {} },
    networkType: observeNetworkType(),
    isForeground: observeForeground(),
  };
}
