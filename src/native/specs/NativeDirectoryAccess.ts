import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

type Entry = {
  uri: string;
  name: string;
  kind: string;
  size: number;
  modifiedAt: number;
  mime: string;
};

type Grant = {
  bookmarkData: string;
  uri: string;
  name: string;
};

/** `DirectoryAccess` in src/services/phone-share.ts documents each method. */
export interface Spec extends TurboModule {
  pickDirectory(): Promise<Grant | null>;
  openGrant(bookmarkData: string): Promise<Grant>;
  retainGrants(bookmarks: string[]): Promise<void>;
  getEntry(uri: string): Promise<Entry>;
  listEntries(uri: string): Promise<Entry[]>;
  /** Resolves to base64. */
  readRange(uri: string, offset: number, length: number): Promise<string>;
  duplicateFile(uri: string, targetPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDirectoryAccess');
