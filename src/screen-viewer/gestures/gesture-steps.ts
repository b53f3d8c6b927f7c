import type {
  GestureAction,
  GestureMode,
  GesturePhase,
  GestureState,
  GestureStep,
} from './gesture-types';

export const LEFT_DOWN: GestureAction = {
  type: 'button',
  button: 'left',
  state: 'down',
};
export const LEFT_UP: GestureAction = {
  type: 'button',
  button: 'left',
  state: 'up',
};
export const LEFT_CLICK: GestureAction = {
  type: 'button',
  button: 'left',
  state: 'press',
};
export const RIGHT_CLICK: GestureAction = {
  type: 'button',
  button: 'right',
  state: 'press',
};
export const HIDE_MAGNIFIER: GestureAction = {
  type: 'magnifier',
  isVisible: false,
};

export function enterPhase(
  state: GestureState,
  phase: GesturePhase,
  actions: GestureAction[],
): GestureStep {
  'worklet';
  return { state: { ...state, phase, deadline: null }, actions };
}

/** Returns the actions that undo whatever `phase` holds. */
export function getAbortActions(
  phase: GesturePhase,
  mode: GestureMode,
): GestureAction[] {
  'worklet';
  switch (phase) {
    case 'holding':
      return [HIDE_MAGNIFIER];
    case 'dragging':
      return mode === 'touch' ? [LEFT_UP, HIDE_MAGNIFIER] : [LEFT_UP];
    case 'tapped':
    case 'pressedAgain':
      return [LEFT_UP];
    default:
      return [];
  }
}
