import fc from 'fast-check';
import { createFrame } from '../../test/screen-viewer/frames';
import { applyFrame, MAX_IMAGE_COUNT, type Scene } from './scene';
import {
  mountScene,
  ScenePresenter,
  selectMagnifiedLayers,
} from './scene-presenter';

function createPresenter() {
  const onDecodeError = jest.fn();
  const presenter = new ScenePresenter(onDecodeError);
  let scene: Scene | null = null;
  const knownIds = new Set<number>();
  const getImages = () =>
    presenter.presentation.get().layers.flatMap(layer => layer.images);
  return {
    presenter,
    onDecodeError,
    /** Presents a scene of one layer. Ids that were not used before are new images. */
    present(imageIds: number[], offsetY = 0) {
      const newIds = imageIds.filter(id => !knownIds.has(id));
      newIds.forEach(id => knownIds.add(id));
      scene = applyFrame(
        scene,
        createFrame((scene?.sequence ?? 0) + 1, newIds, {
          layers: [{ id: 0, offsetY, imageIds }],
        }),
      );
      presenter.present(scene);
    },
    load: (...ids: number[]) =>
      ids.forEach(id => presenter.markLoaded(`stream/0/${id}`)),
    getMountedIds: () => getImages().map(({ image }) => image.id),
    getVisibleIds: () =>
      getImages()
        .filter(({ isVisible }) => isVisible)
        .map(({ image }) => image.id),
  };
}

test("a frame's images appear together, and the old ones stay until then", () => {
  const { present, load, getVisibleIds } = createPresenter();
  present([1]);
  load(1);
  present([2, 3]);
  load(2);
  expect(getVisibleIds()).toEqual([1]);
  load(3);
  expect(getVisibleIds()).toEqual([2, 3]);
});

test('a scroll waits for the strip that it exposes', () => {
  const { presenter, present, load } = createPresenter();
  const getOffset = () => presenter.presentation.get().layers[0].offset.y;
  present([1]);
  load(1);
  present([1, 2], -30);
  expect(getOffset()).toBe(0);
  load(2);
  expect(getOffset()).toBe(-30);
});

test('a frame without new images shows at once', () => {
  const { present, load, getMountedIds } = createPresenter();
  present([1, 2]);
  load(1, 2);
  present([2]);
  expect(getMountedIds()).toEqual([2]);
});

test('a hidden image is mounted at its final depth', () => {
  const { present, load, getMountedIds } = createPresenter();
  present([1, 2]);
  load(1, 2);
  present([3, 2]);
  expect(getMountedIds()).toEqual([1, 3, 2]);
});

test('a late image cannot bring back an older picture', () => {
  const { present, load, getMountedIds } = createPresenter();
  present([1]);
  present([2]);
  load(2, 1);
  expect(getMountedIds()).toEqual([2]);
});

test('a slow decoder skips to the newest picture', () => {
  const { present, load, getMountedIds } = createPresenter();
  [1, 2, 3, 4, 5, 6].forEach(id => present([id]));
  load(3);
  expect(getMountedIds()).toEqual([3, 6]);
});

test('an image that cannot be decoded keeps the last picture and is reported', () => {
  const { presenter, present, load, getMountedIds, onDecodeError } =
    createPresenter();
  present([1]);
  load(1);
  present([2]);
  presenter.markFailed('stream/0/2');
  expect(getMountedIds()).toEqual([1]);
  expect(onDecodeError).toHaveBeenCalledWith(
    expect.objectContaining({ sequence: 2 }),
  );
});

test('the magnifier copies the images that a scrolled layer shows in its region', () => {
  const scene = applyFrame(
    null,
    createFrame(1, [1, 2, 3], {
      layers: [{ id: 0, offsetX: -100, imageIds: [1, 2, 3] }],
    }),
  );
  const [layer] = selectMagnifiedLayers(mountScene(scene, true), {
    x: 10,
    y: 10,
    width: 50,
    height: 50,
  });
  expect(layer.images.map(({ image }) => image.id)).toEqual([2]);
});

test('in a crowded scene, the magnifier copies only the nearest images that fit in the limit', () => {
  const imageIds = Array.from({ length: MAX_IMAGE_COUNT - 3 }, (_, id) => id);
  const scene = applyFrame(null, createFrame(1, imageIds));
  const [layer] = selectMagnifiedLayers(mountScene(scene, true), {
    x: 100,
    y: 0,
    width: 900,
    height: 100,
  });
  expect(layer.images.map(({ image }) => image.id)).toEqual([4, 5, 6]);
});

test("the magnifier's copies leave less room for decoding ahead", () => {
  const { presenter, present, getMountedIds } = createPresenter();
  const createIds = (firstId: number) =>
    Array.from({ length: MAX_IMAGE_COUNT / 2 }, (_, index) => firstId + index);
  presenter.magnifiedRegion = { x: 0, y: 0, width: 500, height: 500 };
  present(createIds(0));
  present(createIds(100));
  expect(getMountedIds()).toEqual(createIds(0));
});

test('in any order of frames and loads, only whole decoded scenes show, within the image limit', () => {
  const steps = fc.array(
    fc.oneof(
      fc.record({
        addCount: fc.integer({ min: 1, max: 18 }),
        removeCount: fc.nat(30),
      }),
      fc.record({ loadCount: fc.nat(30), isReversed: fc.boolean() }),
    ),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(steps, stepList => {
      const { presenter, present, load, getMountedIds, getVisibleIds } =
        createPresenter();
      const decodedIds = new Set<number>();
      const getPendingIds = () =>
        getMountedIds().filter(id => !decodedIds.has(id));
      const decode = (ids: number[]) =>
        ids.forEach(id => {
          decodedIds.add(id);
          load(id);
        });
      let sceneIds: number[] = [];
      let nextId = 0;
      for (const step of stepList) {
        if ('addCount' in step) {
          const newIds = Array.from({ length: step.addCount }, () => nextId++);
          sceneIds = [...sceneIds.slice(step.removeCount), ...newIds].slice(
            -30,
          );
          present(sceneIds);
        } else {
          decode(
            (step.isReversed
              ? getPendingIds().reverse()
              : getPendingIds()
            ).slice(0, step.loadCount),
          );
        }
        const shownIds =
          presenter.presentation
            .get()
            .scene?.layers[0].images.map(image => image.id) ?? [];
        expect(getVisibleIds()).toEqual(shownIds);
        expect(shownIds.every(id => decodedIds.has(id))).toBe(true);
        expect(getMountedIds().length).toBeLessThanOrEqual(MAX_IMAGE_COUNT);
      }
      while (getPendingIds().length > 0) {
        decode(getPendingIds());
      }
      expect(getMountedIds()).toEqual(sceneIds);
    }),
    { seed: 4, numRuns: 200 },
  );
});
