import {
  getDistanceToRect,
  intersectRects,
  type Point,
  type Rect,
} from './geometry';
import { ObservableValue } from '../utils/emitter';
import {
  countImages,
  MAX_IMAGE_COUNT,
  type Scene,
  type SceneImage,
} from './scene';

/** Scenes that decode at once. More than one hides the decoder's delay from the frame rate. */
const MAX_LOADING_SCENE_COUNT = 3;

export interface MountedImage {
  key: string;
  image: SceneImage;
  /** False while the image decodes for a scene that is not shown yet. */
  isVisible: boolean;
}

export interface MountedLayer {
  key: string;
  clip: Rect;
  offset: Point;
  images: MountedImage[];
}

export interface Presentation {
  /** The scene that the visible images form, or null before the first one has decoded. */
  scene: Scene | null;
  layers: MountedLayer[];
}

export function mountScene(scene: Scene, isVisible: boolean): MountedLayer[] {
  return scene.layers.map(({ id, clip, offset, images }) => {
    const key = `${scene.streamId}/${id}`;
    return {
      key,
      clip,
      offset,
      images: images.map(image => ({
        key: `${key}/${image.id}`,
        image,
        isVisible,
      })),
    };
  });
}

/** Keeps the images that show inside `region` of the display. */
function cropLayers(layers: MountedLayer[], region: Rect): MountedLayer[] {
  return layers.flatMap(layer => {
    const area = intersectRects(layer.clip, region);
    if (area === null) {
      return [];
    }
    const layerArea = {
      ...area,
      x: area.x - layer.offset.x,
      y: area.y - layer.offset.y,
    };
    return {
      ...layer,
      images: layer.images.filter(({ image }) =>
        intersectRects(image, layerArea),
      ),
    };
  });
}

/**
 * Returns the magnifier's copies of the images in `region`, as many as the limit admits beside
 * `layers`. Visible images come first, and among them those nearest to the centre of `region`.
 */
export function selectMagnifiedLayers(
  layers: MountedLayer[],
  region: Rect,
): MountedLayer[] {
  const cropped = cropLayers(layers, region);
  const candidates = cropped.flatMap(({ offset, images }) => {
    const center = {
      x: region.x + region.width / 2 - offset.x,
      y: region.y + region.height / 2 - offset.y,
    };
    return images.map(({ key, image, isVisible }) => ({
      key,
      isVisible,
      distance: getDistanceToRect(center, image),
    }));
  });
  const selectedKeys = new Set(
    candidates
      .sort(
        (first, second) =>
          Number(second.isVisible) - Number(first.isVisible) ||
          first.distance - second.distance,
      )
      .slice(0, Math.max(MAX_IMAGE_COUNT - countImages(layers), 0))
      .map(({ key }) => key),
  );
  return cropped.map(layer => ({
    ...layer,
    images: layer.images.filter(({ key }) => selectedKeys.has(key)),
  }));
}

/** Inserts the missing items of `additions` where they will finally be, so that no view has to move. */
function mergeByKey<Item extends { key: string }>(
  items: Item[],
  additions: Item[],
): Item[] {
  const merged = [...items];
  let insertionIndex = merged.length;
  for (const addition of [...additions].reverse()) {
    const index = merged.findIndex(item => item.key === addition.key);
    if (index === -1) {
      merged.splice(insertionIndex, 0, addition);
    } else {
      insertionIndex = index;
    }
  }
  return merged;
}

function mergeLayers(
  layers: MountedLayer[],
  additions: MountedLayer[],
): MountedLayer[] {
  return mergeByKey(layers, additions).map(layer => {
    const addition = additions.find(candidate => candidate.key === layer.key);
    return addition
      ? { ...layer, images: mergeByKey(layer.images, addition.images) }
      : layer;
  });
}

function getImageKeys(layers: MountedLayer[]): string[] {
  return layers.flatMap(layer => layer.images.map(image => image.key));
}

/**
 * Makes frames atomic, although `Image`s decode one by one and are blank until they have.
 * A scene's new images are mounted invisibly, and the scene replaces the shown one in a single
 * render when the last of them has loaded. Scenes that a slow phone cannot keep up with are skipped.
 */
export class ScenePresenter {
  readonly presentation = new ObservableValue<Presentation>({
    scene: null,
    layers: [],
  });
  /** The magnifier mounts a second copy of the images in this region, so fewer scenes decode ahead. */
  magnifiedRegion: Rect | null = null;
  private shown: Scene | null = null;
  private loading: { scene: Scene; layers: MountedLayer[] }[] = [];
  /** Oldest first. The host's credit window bounds its length. */
  private queued: Scene[] = [];
  private loadedKeys = new Set<string>();

  /** `onDecodeError` is told the newest scene that was discarded. */
  constructor(private readonly onDecodeError: (scene: Scene) => void) {}

  present = (scene: Scene): void => {
    // What an earlier stream left undecoded must not delay the new one.
    this.loading = this.loading.filter(
      item => item.scene.streamId === scene.streamId,
    );
    this.queued = [
      ...this.queued.filter(item => item.streamId === scene.streamId),
      scene,
    ];
    this.advance();
  };

  markLoaded = (key: string): void => {
    this.loadedKeys.add(key);
    this.advance();
  };

  markFailed = (key: string): void => {
    if (
      !this.loading.some(({ layers }) => getImageKeys(layers).includes(key))
    ) {
      return;
    }
    const discarded = [
      ...this.loading.map(({ scene }) => scene),
      ...this.queued,
    ];
    this.loading = [];
    this.queued = [];
    this.publish();
    this.onDecodeError(discarded[discarded.length - 1]);
  };

  private advance(): void {
    let hasChanged = false;
    while (this.showLoadedScene() || this.startQueuedScene()) {
      hasChanged = true;
    }
    if (hasChanged) {
      this.publish();
    }
  }

  private showLoadedScene(): boolean {
    const index = this.loading
      .map(({ layers }) =>
        getImageKeys(layers).every(key => this.loadedKeys.has(key)),
      )
      .lastIndexOf(true);
    if (index === -1) {
      return false;
    }
    this.shown = this.loading[index].scene;
    this.loading = this.loading.slice(index + 1);
    return true;
  }

  /** Starts the newest scene that fits in the image limit, and skips the older ones. */
  private startQueuedScene(): boolean {
    if (
      this.queued.length === 0 ||
      this.loading.length >= MAX_LOADING_SCENE_COUNT
    ) {
      return false;
    }
    const mountedLayers = this.getMountedLayers();
    for (let index = this.queued.length - 1; index >= 0; index -= 1) {
      const scene = this.queued[index];
      const layers = mountScene(scene, false);
      const isLastResort = index === 0 && this.loading.length === 0;
      if (
        isLastResort ||
        this.countMountedImages(mergeLayers(mountedLayers, layers)) <=
          MAX_IMAGE_COUNT
      ) {
        this.loading.push({ scene, layers });
        this.queued = this.queued.slice(index + 1);
        return true;
      }
    }
    return false;
  }

  private countMountedImages(layers: MountedLayer[]): number {
    const region = this.magnifiedRegion;
    return countImages([
      ...layers,
      ...(region ? cropLayers(layers, region) : []),
    ]);
  }

  private getMountedLayers(): MountedLayer[] {
    return this.loading.reduce(
      (merged, { layers }) => mergeLayers(merged, layers),
      this.shown ? mountScene(this.shown, true) : [],
    );
  }

  private publish(): void {
    const layers = this.getMountedLayers();
    this.loadedKeys = new Set(
      getImageKeys(layers).filter(key => this.loadedKeys.has(key)),
    );
    this.presentation.set({ scene: this.shown, layers });
  }
}
