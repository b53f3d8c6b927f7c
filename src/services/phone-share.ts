import type { Unsubscribe } from '../utils/emitter';

export interface LocalEntry {
  /** An opaque address. Only addresses that the platform returned are ever passed back to it. */
  uri: string;
  name: string;
  /** `link` describes the link itself, never its target. `special` cannot be read. */
  kind: 'file' | 'directory' | 'link' | 'special';
  size: number;
  /** Epoch milliseconds, or 0 if unknown. */
  modifiedAt: number;
  mime: string;
}

export interface OpenGrant {
  /** An Android tree URI or an iOS bookmark. iOS may renew it when the grant is opened. */
  bookmarkData: string;
  uri: string;
  name: string;
}

/**
 * Reads the app's directory and the directories that the user picked. Failures have the `code`
 * `permission_lost`, `permission_denied`, `file_not_found` or `read_failed`.
 */
export interface DirectoryAccess {
  /** Creates the app's directory if it is missing. */
  openAppDirectory(): Promise<string>;
  /** Shows the system's picker. Resolves to null if the user cancels. */
  pickDirectory(): Promise<OpenGrant | null>;
  openGrant(bookmarkData: string): Promise<OpenGrant>;
  /** Releases every grant that is not in `bookmarks`. */
  retainGrants(bookmarks: string[]): Promise<void>;
  getEntry(uri: string): Promise<LocalEntry>;
  listEntries(uri: string): Promise<LocalEntry[]>;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the missing parents of `targetPath`, and replaces an existing file. */
  duplicateFile(uri: string, targetPath: string): Promise<void>;
}

export interface CapturedFrame {
  /** A JPEG. */
  base64: string;
  width: number;
  height: number;
}

/** Captures the app's own views. */
export interface ScreenCapture {
  /** Asks for the system's consent. Failures have the `code` `consent_refused` or `capture_failed`. */
  startCapture(): Promise<void>;
  stopCapture(): void;
  /**
   * Encodes the current picture with sides of at most `maxLength` pixels, at a `quality` from 0
   * to 1. Resolves to null if there is no picture that is newer than the last result.
   */
  captureFrame(
    maxLength: number,
    quality: number,
  ): Promise<CapturedFrame | null>;
  /** Reports that the system ended the capture. */
  onCaptureStop(listener: () => void): Unsubscribe;
}

export interface PhoneShareServices {
  directoryAccess: DirectoryAccess;
  screenCapture: ScreenCapture;
}
