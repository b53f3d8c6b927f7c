import { getDistance, type Point } from '../geometry';
import { handleMove } from './gesture-movement';
import {
  enterPhase,
  getAbortActions,
  HIDE_MAGNIFIER,
  LEFT_CLICK,
  LEFT_DOWN,
  LEFT_UP,
  RIGHT_CLICK,
} from './gesture-steps';
import {
  DOUBLE_TAP_SLOP,
  DOUBLE_TAP_TIMEOUT_MS,
  FLING_TIMEOUT_MS,
  LONG_PRESS_MS,
  MIN_FLING_SPEED,
  TAP_DRAG_TIMEOUT_MS,
  TAP_TIMEOUT_MS,
} from './gesture-thresholds';
import type {
  GestureAction,
  GestureMode,
  GestureState,
  GestureStep,
  TouchInput,
} from './gesture-types';

// A worklet captures what it calls when it is defined, so callees come first in this file.

export const IDLE_GESTURE: GestureState = {
  phase: 'idle',
  startPoints: [],
  startTime: 0,
  points: [],
  time: 0,
  velocity: { x: 0, y: 0 },
  lastTap: null,
  deadline: null,
};

function handleFingerDown(
  state: GestureState,
  points: Point[],
  time: number,
  mode: GestureMode,
): GestureStep {
  'worklet';
  const isFirstContact = state.points.length === 0;
  const next: GestureState = {
    ...state,
    startPoints: points,
    startTime: isFirstContact ? time : state.startTime,
    points,
    time,
    velocity: { x: 0, y: 0 },
  };
  if (points.length === 1) {
    if (state.phase === 'tapped') {
      return enterPhase(next, 'pressedAgain', []);
    }
    const deadline = mode === 'touch' ? time + LONG_PRESS_MS : null;
    return { state: { ...next, phase: 'pressed', deadline }, actions: [] };
  }
  const isAccepted =
    points.length === 2 &&
    state.phase !== 'rejected' &&
    state.phase !== 'dragging';
  return enterPhase(
    // A second finger that joins a movement can scroll or pinch, but never tap.
    {
      ...next,
      lastTap: null,
      startTime: state.phase === 'moving' ? -Infinity : next.startTime,
    },
    isAccepted ? 'twoPressed' : 'rejected',
    getAbortActions(state.phase, mode),
  );
}

function handleTap(
  state: GestureState,
  time: number,
  mode: GestureMode,
): GestureStep {
  'worklet';
  if (mode === 'trackpad') {
    // The release waits. A whole click before a drag would reach the computer as a double click.
    const deadline = time + TAP_DRAG_TIMEOUT_MS;
    return {
      state: { ...state, phase: 'tapped', deadline },
      actions: [LEFT_DOWN],
    };
  }
  const { lastTap } = state;
  const isRepeat =
    lastTap !== null &&
    time - lastTap.time <= DOUBLE_TAP_TIMEOUT_MS &&
    getDistance(lastTap.point, state.startPoints[0]) <= DOUBLE_TAP_SLOP;
  // A computer counts two clicks as a double click only if they are on nearly the same pixel.
  const point = isRepeat ? lastTap.point : state.startPoints[0];
  if (mode === 'touch') {
    return enterPhase({ ...state, lastTap: { point, time } }, 'idle', [
      { type: 'movePointerTo', point },
      LEFT_CLICK,
    ]);
  }
  return isRepeat
    ? enterPhase({ ...state, lastTap: null }, 'idle', [
        { type: 'toggleZoom', focus: point },
      ])
    : enterPhase({ ...state, lastTap: { point, time } }, 'idle', []);
}

function getReleaseActions(
  state: GestureState,
  time: number,
  mode: GestureMode,
): GestureAction[] {
  'worklet';
  const { phase, velocity } = state;
  const isBrief = time - state.startTime <= TAP_TIMEOUT_MS;
  if (phase === 'holding') {
    return [HIDE_MAGNIFIER, RIGHT_CLICK];
  }
  if (phase === 'pressedAgain' && isBrief) {
    return [LEFT_UP, LEFT_CLICK];
  }
  if (phase === 'twoPressed' && isBrief && mode === 'trackpad') {
    return [RIGHT_CLICK];
  }
  const isScrolling =
    phase === 'twoScrolling' || (phase === 'moving' && mode === 'touch');
  const isFast =
    time - state.time <= FLING_TIMEOUT_MS &&
    Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED;
  return isScrolling && isFast
    ? [{ type: 'fling', velocity }]
    : getAbortActions(phase, mode);
}

function handleFingerUp(
  state: GestureState,
  points: Point[],
  time: number,
  mode: GestureMode,
): GestureStep {
  'worklet';
  const next = { ...state, points };
  // In touch mode any press that ends before the long press is a tap.
  const isTap =
    state.phase === 'pressed' &&
    (mode === 'touch' || time - state.startTime <= TAP_TIMEOUT_MS);
  if (isTap) {
    return handleTap(next, time, mode);
  }
  const actions = getReleaseActions(state, time, mode);
  if (points.length === 0) {
    return enterPhase(next, 'idle', actions);
  }
  // The finger that stays after a pinch does nothing, but a second one may join it again.
  return enterPhase(
    { ...next, startTime: -Infinity },
    state.phase === 'rejected' ? 'rejected' : 'idle',
    actions,
  );
}

function handleTimeout(state: GestureState): GestureStep {
  'worklet';
  if (state.deadline === null) {
    return { state, actions: [] };
  }
  return state.phase === 'tapped'
    ? enterPhase(state, 'idle', [LEFT_UP])
    : enterPhase({ ...state, lastTap: null }, 'holding', [
        { type: 'movePointerTo', point: state.startPoints[0] },
        { type: 'magnifier', isVisible: true },
      ]);
}

/** Advances the recognizer by one input. It knows nothing of the viewport or the protocol. */
export function recognizeGesture(
  state: GestureState,
  input: TouchInput,
  mode: GestureMode,
): GestureStep {
  'worklet';
  if (input.type === 'cancel') {
    return { state: IDLE_GESTURE, actions: getAbortActions(state.phase, mode) };
  }
  if (input.type === 'timeout') {
    return handleTimeout(state);
  }
  const { points, time } = input;
  if (points.length > state.points.length) {
    return handleFingerDown(state, points, time, mode);
  }
  if (points.length < state.points.length) {
    return handleFingerUp(state, points, time, mode);
  }
  return points.length === 0
    ? { state, actions: [] }
    : handleMove(state, points, time, mode);
}
