import type { ScreenFrame } from '../../src/screen-viewer/screen-types';

const JPEG_MARKERS = [0xff, 0xd8, 0xff, 0xd9];

/** Returns a frame that adds `imageIds`, each a 100 px square with an empty JPEG. */
export function createFrame(
  sequence: number,
  imageIds: number[],
  overrides: Partial<ScreenFrame> = {},
): ScreenFrame {
  return {
    streamId: 'stream',
    sequence,
    displayId: 'main',
    width: 1920,
    height: 1080,
    images: imageIds.map((id, index) => ({
      id,
      x: index * 100,
      y: 0,
      width: 100,
      height: 100,
      pixelWidth: 50,
      pixelHeight: 50,
      byteLength: JPEG_MARKERS.length,
    })),
    data: new Uint8Array(imageIds.flatMap(() => JPEG_MARKERS)).buffer,
    ...overrides,
  };
}
