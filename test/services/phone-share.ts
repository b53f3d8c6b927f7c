import type {
  CapturedFrame,
  PhoneShareServices,
  ScreenCapture,
} from '../../src/services/phone-share';
import { Emitter } from '../../src/utils/emitter';
import { MemoryDirectoryAccess } from './memory-directory-access';
import { MemoryFileSystem } from './memory-file-system';

class FakeScreenCapture implements ScreenCapture {
  isCapturing = false;
  /** The content of the next frames. */
  pictureText = 'first';
  readonly requestConsent = jest.fn(async () => {});
  readonly captureFrame = jest.fn(async (): Promise<CapturedFrame | null> => ({
    base64: btoa(this.pictureText),
    width: 720,
    height: 1600,
  }));

  private readonly stops = new Emitter();
  readonly onCaptureStop = this.stops.subscribe;

  async startCapture(): Promise<void> {
    await this.requestConsent();
    this.isCapturing = true;
  }

  stopCapture(): void {
    this.isCapturing = false;
  }

  stopFromSystem(): void {
    this.stopCapture();
    this.stops.emit();
  }
}

export function createPhoneShareServices() {
  return {
    directoryAccess: new MemoryDirectoryAccess(new MemoryFileSystem(fetch)),
    screenCapture: new FakeScreenCapture(),
  } satisfies PhoneShareServices;
}
