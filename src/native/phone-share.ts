import type {
  DirectoryAccess,
  LocalEntry,
  PhoneShareServices,
  ScreenCapture,
} from '../services/phone-share';
import { decodeBase64 } from '../utils/bytes';
import { fileSystem } from './file-system';
import NativeDirectoryAccess from './specs/NativeDirectoryAccess';
import NativeScreenCapture from './specs/NativeScreenCapture';

const directoryAccess: DirectoryAccess = {
  async openAppDirectory() {
    await fileSystem.createDirectory(fileSystem.appDirectory);
    return fileSystem.getUri(fileSystem.appDirectory);
  },
  // iOS resolves nil as undefined.
  pickDirectory: async () =>
    (await NativeDirectoryAccess.pickDirectory()) ?? null,
  openGrant: bookmarkData => NativeDirectoryAccess.openGrant(bookmarkData),
  retainGrants: bookmarks => NativeDirectoryAccess.retainGrants(bookmarks),
  getEntry: uri => NativeDirectoryAccess.getEntry(uri) as Promise<LocalEntry>,
  listEntries: uri =>
    NativeDirectoryAccess.listEntries(uri) as Promise<LocalEntry[]>,
  readRange: async (uri, offset, length) =>
    decodeBase64(await NativeDirectoryAccess.readRange(uri, offset, length)),
  duplicateFile: (uri, targetPath) =>
    NativeDirectoryAccess.duplicateFile(uri, targetPath),
};

const screenCapture: ScreenCapture = {
  startCapture: () => NativeScreenCapture.startCapture(),
  stopCapture: () => NativeScreenCapture.stopCapture(),
  captureFrame: async (maxLength, quality) =>
    (await NativeScreenCapture.captureFrame(maxLength, quality)) ?? null,
  onCaptureStop(listener) {
    const subscription = NativeScreenCapture.onCaptureStop(listener);
    return () => subscription.remove();
  },
};

export function createPhoneShareServices(): PhoneShareServices {
  return { directoryAccess, screenCapture };
}
