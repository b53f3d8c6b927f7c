import { getPlacement } from '../geometry';
import {
  createViewport,
  fitRegion,
  getVisibleRegion,
  resizeView,
} from '../viewport';
import { applyGestureAction } from './canvas-state';
import { recognizeGesture } from './gesture-recognizer';

/** Returns the names that `value` captures, at any depth, which do not exist on the UI thread. */
function findUnavailableNames(name: string, value: unknown): string[] {
  if (typeof value !== 'function') {
    return value === undefined ? [name] : [];
  }
  const { __closure: closure } = value as { __closure?: object };
  return closure
    ? Object.entries(closure).flatMap(([key, item]) =>
        findUnavailableNames(key, item),
      )
    : [name];
}

// Jest and the preview have one thread, so they would run a plain function that crashes a phone.
test.each(
  Object.entries({
    applyGestureAction,
    createViewport,
    fitRegion,
    getPlacement,
    getVisibleRegion,
    recognizeGesture,
    resizeView,
  }),
)('%s calls only worklets that are defined before it', (name, worklet) => {
  expect(findUnavailableNames(name, worklet)).toEqual([]);
});
