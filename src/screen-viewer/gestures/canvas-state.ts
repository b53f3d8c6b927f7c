import { clamp } from '../../utils/math';
import { clampPoint, getDistance, scalePoint, type Point } from '../geometry';
import {
  revealPoint,
  toDisplayPoint,
  toggleZoom,
  transformViewport,
  type Viewport,
} from '../viewport';
import type { ButtonAction, GestureAction } from './gesture-types';

/** Points outside the picture within which a tap still hits its edge, where docks and panels are. */
const EDGE_TOLERANCE = 12;
/** The pointer's travel per finger travel: slow movements are precise, and fast ones go far. */
const MIN_POINTER_GAIN = 0.5;
const MAX_POINTER_GAIN = 2.5;
/** Gain added per point per millisecond of finger speed. */
const POINTER_ACCELERATION = 1.2;

/** What the UI thread draws without waiting for the network. */
export interface CanvasState {
  viewport: Viewport;
  /** In display pixels. */
  pointer: Point;
  /** The last touch was beside the picture, so it clicks nothing. */
  isTouchOutside: boolean;
  isDragging: boolean;
  isMagnifying: boolean;
}

/** Pointer input for the computer, in display pixels. Deltas and velocities follow the finger. */
export type PointerCommand = { point: Point } & (
  | { type: 'move' }
  | ButtonAction
  | { type: 'scroll'; delta: Point }
  | { type: 'fling'; velocity: Point }
);

export interface CanvasStep {
  canvas: CanvasState;
  command?: PointerCommand;
}

function movePointer(
  canvas: CanvasState,
  pointer: Point,
  isFollowed: boolean,
): CanvasStep {
  'worklet';
  const viewport = isFollowed
    ? revealPoint(canvas.viewport, pointer)
    : canvas.viewport;
  return {
    canvas: { ...canvas, viewport, pointer, isTouchOutside: false },
    command: { type: 'move', point: pointer },
  };
}

/** Applies `action` to the viewport and the local pointer, and returns the input that it stands for. */
export function applyGestureAction(
  canvas: CanvasState,
  action: GestureAction,
): CanvasStep {
  'worklet';
  const { viewport } = canvas;
  const point = clampPoint(canvas.pointer, viewport.display);
  switch (action.type) {
    case 'movePointerTo': {
      const target = toDisplayPoint(viewport, action.point);
      const pointer = clampPoint(target, viewport.display);
      const isOutside =
        getDistance(target, pointer) * viewport.scale > EDGE_TOLERANCE;
      return isOutside && !canvas.isDragging
        ? { canvas: { ...canvas, isTouchOutside: true } }
        : movePointer(canvas, pointer, canvas.isDragging);
    }
    case 'movePointerBy': {
      const gain = clamp(
        MIN_POINTER_GAIN + action.speed * POINTER_ACCELERATION,
        MIN_POINTER_GAIN,
        MAX_POINTER_GAIN,
      );
      const delta = scalePoint(action.delta, gain / viewport.scale);
      return movePointer(
        canvas,
        clampPoint(
          { x: point.x + delta.x, y: point.y + delta.y },
          viewport.display,
        ),
        true,
      );
    }
    case 'button':
      return canvas.isTouchOutside
        ? { canvas }
        : {
            canvas: { ...canvas, isDragging: action.state === 'down' },
            command: { ...action, point },
          };
    case 'scroll':
      return {
        canvas,
        command: {
          type: 'scroll',
          point,
          delta: scalePoint(action.delta, 1 / viewport.scale),
        },
      };
    case 'fling':
      return {
        canvas,
        command: {
          type: 'fling',
          point,
          velocity: scalePoint(action.velocity, 1 / viewport.scale),
        },
      };
    case 'transform':
      return {
        canvas: {
          ...canvas,
          viewport: transformViewport(
            viewport,
            action.focus,
            action.delta,
            action.factor,
          ),
        },
      };
    case 'toggleZoom':
      return {
        canvas: { ...canvas, viewport: toggleZoom(viewport, action.focus) },
      };
    case 'magnifier':
      return {
        canvas: {
          ...canvas,
          isMagnifying: action.isVisible && !canvas.isTouchOutside,
        },
      };
  }
}
