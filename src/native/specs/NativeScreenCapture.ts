import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

type Frame = {
  base64: string;
  width: number;
  height: number;
};

/** `ScreenCapture` in src/services/phone-share.ts documents each method. */
export interface Spec extends TurboModule {
  startCapture(): Promise<void>;
  stopCapture(): void;
  captureFrame(maxLength: number, quality: number): Promise<Frame | null>;
  readonly onCaptureStop: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeScreenCapture');
