import { encode } from 'jpeg-js';
import type { Rect, Size } from '../../../src/screen-viewer/geometry';
import { toArrayBuffer } from '../../../src/utils/bytes';

type Color = [red: number, green: number, blue: number];

const JPEG_QUALITY = 85;
const BAR_COUNT = 6;
export const PICTURE_SIZE = { width: 640, height: 360 };
/** The chart window, in the picture's pixels. */
export const CHART_WINDOW: Rect = { x: 48, y: 40, width: 400, height: 272 };

function encodePixels(
  size: Size,
  getColor: (x: number, y: number) => Color,
): ArrayBuffer {
  const data = new Uint8Array(size.width * size.height * 4);
  for (let index = 0; index < size.width * size.height; index += 1) {
    data.set(
      getColor(index % size.width, Math.floor(index / size.width)),
      index * 4,
    );
  }
  return toArrayBuffer(encode({ ...size, data }, JPEG_QUALITY).data);
}

let wallpaper: ArrayBuffer | undefined;

export function drawWallpaper(): ArrayBuffer {
  wallpaper ??= encodePixels(PICTURE_SIZE, (x, y) => {
    const progress = (x + y) / (PICTURE_SIZE.width + PICTURE_SIZE.height);
    return [40 + 190 * progress, 60 + 70 * progress, 170 - 50 * progress];
  });
  return wallpaper;
}

const charts: ArrayBuffer[] = [];

/** Draws a window with a bar chart. Each `step` shifts the bars. */
export function drawChart(step: number): ArrayBuffer {
  const shift = step % BAR_COUNT;
  charts[shift] ??= encodePixels(CHART_WINDOW, (x, y) => {
    const barIndex = Math.floor((x - 16) / 64);
    const barHeight = 64 + 24 * ((barIndex + shift) % BAR_COUNT);
    const isBar =
      barIndex >= 0 && (x - 16) % 64 < 48 && y < 248 && y >= 248 - barHeight;
    if (y < 24) {
      return [225, 225, 232];
    }
    return isBar ? [10, 111, 230] : [250, 250, 250];
  });
  return charts[shift];
}
