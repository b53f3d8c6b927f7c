import { toUint8Array } from '../utils/bytes';
import type { Point, Rect, Size } from './geometry';
import type { ScreenFrame } from './screen-types';

/** The protocol's limit for one scene, and the most `Image`s that the viewer mounts ahead. */
export const MAX_IMAGE_COUNT = 48;
/** A decoded image takes four bytes per pixel. This admits a whole 8K display. */
const MAX_IMAGE_PIXEL_COUNT = 8192 * 4352;

/** A JPEG stretched over a rectangle, in display pixels before its layer's offset. */
export interface SceneImage extends Rect {
  id: number;
  pixelWidth: number;
  pixelHeight: number;
  jpeg: Uint8Array;
}

export interface SceneLayer {
  id: number;
  clip: Rect;
  offset: Point;
  /** Bottom to top. */
  images: SceneImage[];
}

/** A complete, immutable picture of a display. Ids are unique only within `streamId`. */
export interface Scene extends Size {
  streamId: string;
  sequence: number;
  /** The last input that the host had applied when it captured this picture. */
  inputSequence: number;
  displayId: string;
  /** Bottom to top. */
  layers: SceneLayer[];
}

export class MalformedFrameError extends Error {}

function requireValid(condition: boolean, message: string): asserts condition {
  if (!condition) {
    throw new MalformedFrameError(message);
  }
}

function hasUniqueValues(values: number[]): boolean {
  return new Set(values).size === values.length;
}

function readImages(frame: ScreenFrame): SceneImage[] {
  const data = toUint8Array(frame.data);
  let offset = 0;
  const images = frame.images.map(({ byteLength, ...image }) => {
    const jpeg = data.subarray(offset, offset + byteLength);
    offset += byteLength;
    requireValid(
      jpeg[0] === 0xff && jpeg[1] === 0xd8,
      `Image ${image.id} is not a JPEG`,
    );
    requireValid(
      image.pixelWidth * image.pixelHeight <= MAX_IMAGE_PIXEL_COUNT,
      `Image ${image.id} has more than ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
    return { ...image, jpeg };
  });
  requireValid(
    offset === data.length,
    `The images' byteLength sum is ${offset}, but data has ${data.length} bytes`,
  );
  return images;
}

export function countImages(layers: { images: unknown[] }[]): number {
  return layers.reduce((count, layer) => count + layer.images.length, 0);
}

/**
 * Returns the scene that `frame` describes. `previous` is the scene of the same stream's last frame.
 * The hub has validated each field; this checks that the fields agree with each other.
 *
 * @throws MalformedFrameError
 */
export function applyFrame(previous: Scene | null, frame: ScreenFrame): Scene {
  const { streamId, sequence, displayId, width, height } = frame;
  const newImages = readImages(frame);
  const oldImages = previous?.layers.flatMap(layer => layer.images) ?? [];
  const imagesById = new Map(
    [...oldImages, ...newImages].map(image => [image.id, image]),
  );
  const frameLayers = frame.layers ?? [
    { id: 0, imageIds: newImages.map(image => image.id) },
  ];
  requireValid(
    hasUniqueValues(frameLayers.map(layer => layer.id)),
    'Two layers have the same id',
  );

  const layers = frameLayers.map(layer => {
    requireValid(
      hasUniqueValues(layer.imageIds),
      `Layer ${layer.id} lists an image twice`,
    );
    return {
      id: layer.id,
      clip: layer.clip ?? { x: 0, y: 0, width, height },
      offset: { x: layer.offsetX ?? 0, y: layer.offsetY ?? 0 },
      images: layer.imageIds.map(imageId => {
        const image = imagesById.get(imageId);
        requireValid(
          image !== undefined,
          `Layer ${layer.id} lists unknown image ${imageId}`,
        );
        return image;
      }),
    };
  });
  const imageCount = countImages(layers);
  requireValid(
    imageCount >= 1 && imageCount <= MAX_IMAGE_COUNT,
    `The scene has ${imageCount} images; expected 1 to ${MAX_IMAGE_COUNT}`,
  );
  return {
    streamId,
    sequence,
    inputSequence: frame.inputSequence ?? 0,
    displayId,
    width,
    height,
    layers,
  };
}
