import { isWorkletFunction } from 'react-native-worklets';
import { getPlacement } from '../geometry';
import {
  createViewport,
  fitRegion,
  getVisibleRegion,
  resizeView,
} from '../viewport';
import { applyGestureAction } from './canvas-state';
import { recognizeGesture } from './gesture-recognizer';

/** Returns the functions that `value` captures, at any depth, which the UI thread cannot call. */
function findPlainFunctions(value: unknown): string[] {
  if (typeof value !== 'function') {
    return value === undefined ? ['a value that is defined later'] : [];
  }
  const { __closure: closure = [] } = value as { __closure?: unknown[] };
  return isWorkletFunction(value)
    ? closure.flatMap(findPlainFunctions)
    : [value.name];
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
)('%s calls only worklets that are defined before it', (_name, worklet) => {
  expect(findPlainFunctions(worklet)).toEqual([]);
});
