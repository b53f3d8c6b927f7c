import { ObservableValue } from '../utils/emitter';
import type { Scene } from './scene';

export interface LastPicture {
  scene: Scene;
  displayCount: number;
}

/** Each device's picture from when its viewer closed, by device id. It is never written to storage. */
export const lastPictures = new ObservableValue<
  Record<string, LastPicture | undefined>
>({});
