import type { PhoneShareServices } from '../../../src/services/phone-share';
import { MemoryDirectoryAccess } from '../../../test/services/memory-directory-access';
import { exposeControls } from './controls';
import { fileSystem } from './files';
import { PageCapture } from './page-capture';

declare global {
  interface PreviewControls {
    /** Acts as the system's file browser. The app's directory is `/app`. */
    directories: MemoryDirectoryAccess;
  }
}

export function createPhoneShareServices(): PhoneShareServices {
  const directoryAccess = new MemoryDirectoryAccess(fileSystem);
  directoryAccess.pickPath = () =>
    // eslint-disable-next-line no-alert
    prompt('Choose a folder', '/storage/Documents') || null;
  exposeControls({ directories: directoryAccess });
  return { directoryAccess, screenCapture: new PageCapture() };
}
