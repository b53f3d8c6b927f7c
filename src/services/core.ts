import type { Socket } from 'socket.io-client';
import type { ReadonlyValue } from '../utils/emitter';

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeychainService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  trigger(kind: HapticKind): void;
}

export interface DeviceInfoService {
  platform: 'ios' | 'android';
  appVersion: string;
  getDeviceName(): Promise<string>;
}

/** Each promise resolves when the sheet closes, also if the user cancelled. */
export interface ShareSheetService {
  shareUrl(url: string): Promise<void>;
  /** `uri` is a `file:` or a base64 `data:` URI. */
  shareFile(file: {
    uri: string;
    name: string;
    mimeType: string;
  }): Promise<void>;
}

export interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

/** The part of a Socket.IO client that `HubSocket` uses. */
export type SocketTransport = Pick<
  Socket,
  | 'active'
  | 'connected'
  | 'on'
  | 'onAny'
  | 'emit'
  | 'timeout'
  | 'connect'
  | 'disconnect'
>;

export interface NetworkService {
  fetch(request: Request): Promise<Response>;
  /** Whether a request to `url` fails on its TLS certificate, where the platform says. */
  hasCertificateError(url: string): Promise<boolean>;
  /** Returns a socket that is not yet connected. */
  createSocket(hubUrl: string, auth: object): SocketTransport;
}

export interface CoreServices {
  /** The hub that a fresh install uses. */
  defaultHubUrl: string;
  network: NetworkService;
  storage: StorageService;
  keychain: KeychainService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  deviceInfo: DeviceInfoService;
  shareSheet: ShareSheetService;
  keepAwake: KeepAwakeService;
  /** The type of the active network ("wifi", "cellular", …), or "none". */
  networkType: ReadonlyValue<string>;
  /** False in the background. iOS's `inactive` state counts as foreground. */
  isForeground: ReadonlyValue<boolean>;
}
