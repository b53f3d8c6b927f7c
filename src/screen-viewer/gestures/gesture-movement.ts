import {
  getDistance,
  getMidpoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '../geometry';
import { enterPhase, LEFT_DOWN } from './gesture-steps';
import {
  PINCH_SLOP,
  TOUCH_SLOP,
  TWO_FINGER_SCROLL_SLOP,
} from './gesture-thresholds';
import type {
  GestureAction,
  GestureMode,
  GesturePhase,
  GestureState,
  GestureStep,
} from './gesture-types';

function getCentroid(points: Point[]): Point {
  'worklet';
  return getMidpoint(points[0], points[points.length - 1]);
}

function getSpread(points: Point[]): number {
  'worklet';
  return getDistance(points[0], points[points.length - 1]);
}

/** Returns the phase that the fingers' travel since `startPoints` selects. */
function classifyMovement(
  state: GestureState,
  points: Point[],
  mode: GestureMode,
): GesturePhase {
  'worklet';
  const travel = getDistance(
    getCentroid(points),
    getCentroid(state.startPoints),
  );
  const spreadChange = Math.abs(
    getSpread(points) - getSpread(state.startPoints),
  );
  switch (state.phase) {
    case 'pressed':
      return travel > TOUCH_SLOP ? 'moving' : state.phase;
    case 'holding':
    case 'pressedAgain':
      return travel > TOUCH_SLOP ? 'dragging' : state.phase;
    case 'twoPressed':
      if (mode !== 'trackpad') {
        return Math.max(travel, spreadChange) > TOUCH_SLOP
          ? 'pinching'
          : state.phase;
      }
      if (spreadChange > Math.max(PINCH_SLOP, travel)) {
        return 'pinching';
      }
      return travel > TWO_FINGER_SCROLL_SLOP && travel > spreadChange
        ? 'twoScrolling'
        : state.phase;
    default:
      return state.phase;
  }
}

/** Returns the actions that precede the first movement of `phase` in touch mode. */
function getStartActions(
  state: GestureState,
  phase: GesturePhase,
  mode: GestureMode,
): GestureAction[] {
  'worklet';
  if (mode !== 'touch' || phase === state.phase) {
    return [];
  }
  if (phase === 'moving') {
    return [{ type: 'movePointerTo', point: state.startPoints[0] }];
  }
  return phase === 'dragging' ? [LEFT_DOWN] : [];
}

export function handleMove(
  state: GestureState,
  points: Point[],
  time: number,
  mode: GestureMode,
): GestureStep {
  'worklet';
  const phase = classifyMovement(state, points, mode);
  const focus = getCentroid(state.points);
  const delta = subtractPoints(getCentroid(points), focus);
  const instantVelocity = scalePoint(delta, 1 / Math.max(time - state.time, 1));
  const velocity = getMidpoint(state.velocity, instantVelocity);
  const isOneFinger = phase === 'moving' || phase === 'dragging';

  let action: GestureAction;
  if (phase === 'pinching') {
    const factor =
      Math.max(getSpread(points), 1) / Math.max(getSpread(state.points), 1);
    action = { type: 'transform', focus, delta, factor };
  } else if (
    phase === 'twoScrolling' ||
    (phase === 'moving' && mode === 'touch')
  ) {
    action = { type: 'scroll', delta };
  } else if (!isOneFinger) {
    return { state, actions: [] };
  } else if (mode === 'trackpad') {
    action = {
      type: 'movePointerBy',
      delta,
      speed: Math.hypot(velocity.x, velocity.y),
    };
  } else if (mode === 'touch') {
    action = { type: 'movePointerTo', point: points[0] };
  } else {
    action = { type: 'transform', focus, delta, factor: 1 };
  }
  return enterPhase(
    { ...state, points, time, velocity, lastTap: null },
    phase,
    [...getStartActions(state, phase, mode), action],
  );
}
