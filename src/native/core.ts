import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import { DEFAULT_HUB_URL } from '../config';
import { createSocketTransport } from '../realtime/transport';
import type {
  CoreServices,
  KeychainService,
  ShareSheetService,
  StorageService,
} from '../services/core';
import { ObservableValue } from '../utils/emitter';
import { clipboard } from './clipboard';

const KEYCHAIN_SERVICE = 'app.reachdeck.session';
const HAS_STORED_TOKEN_KEY = 'hasStoredToken';
const CERTIFICATE_ERROR_PATTERN = /certifica|chain validation|not verified/i;
const CERTIFICATE_PROBE_TIMEOUT_MS = 3000;

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

function createKeychain(storage: StorageService): KeychainService {
  const options = { service: KEYCHAIN_SERVICE };
  return {
    async getToken() {
      // The iOS keychain outlives an uninstall, and app storage does not.
      if ((await storage.getItem(HAS_STORED_TOKEN_KEY)) === null) {
        await Keychain.resetGenericPassword(options);
        return null;
      }
      const credentials = await Keychain.getGenericPassword(options);
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await Keychain.setGenericPassword('token', token, {
        ...options,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await storage.setItem(HAS_STORED_TOKEN_KEY, 'true');
    },
    async clearToken() {
      await Keychain.resetGenericPassword(options);
    },
  };
}

const shareSheet: ShareSheetService = {
  async shareUrl(url) {
    await Share.open({ url, failOnCancel: false });
  },
  async shareFile({ uri, name, mimeType }) {
    await Share.open({
      url: uri,
      // For a `data:` URI, Android appends the extension of `type`.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      type: mimeType,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },
};

/** `fetch` hides why a request failed, but XMLHttpRequest puts it in `responseText`. */
function hasCertificateError(url: string): Promise<boolean> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onloadend = () =>
      resolve(
        request.status === 0 &&
          CERTIFICATE_ERROR_PATTERN.test(request.responseText),
      );
    request.open('GET', url);
    request.timeout = CERTIFICATE_PROBE_TIMEOUT_MS;
    request.send();
  });
}

function observeNetworkType(): ObservableValue<string> {
  const networkType = new ObservableValue('unknown');
  // The reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => networkType.set(state.type));
  return networkType;
}

function observeForeground(): ObservableValue<boolean> {
  const isForeground = new ObservableValue(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', state =>
    isForeground.set(state !== 'background'),
  );
  return isForeground;
}

export function createCoreServices(): CoreServices {
  const storage = createAsyncStorage('reachdeck');
  return {
    defaultHubUrl: DEFAULT_HUB_URL,
    network: {
      fetch: request => fetch(request),
      hasCertificateError,
      createSocket: createSocketTransport,
    },
    storage,
    keychain: createKeychain(storage),
    clipboard,
    haptics: { trigger: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]) },
    deviceInfo: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      appVersion: DeviceInfo.getVersion(),
      getDeviceName: () => DeviceInfo.getDeviceName(),
    },
    shareSheet,
    keepAwake: {
      setEnabled: isEnabled =>
        isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    },
    networkType: observeNetworkType(),
    isForeground: observeForeground(),
  };
}
