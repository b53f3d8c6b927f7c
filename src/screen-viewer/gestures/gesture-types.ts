import type { Point } from '../geometry';

export const INPUT_MODES = ['touch', 'trackpad'] as const;
export type InputMode = (typeof INPUT_MODES)[number];

/** `view` applies while the session takes no input: gestures then only move the picture. */
export type GestureMode = InputMode | 'view';

/** `press` is a whole click. */
export interface ButtonAction {
  type: 'button';
  button: 'left' | 'right';
  state: 'press' | 'down' | 'up';
}

export type TouchInput =
  /** `points` holds every finger that is on the view after the change, in a stable order. */
  | { type: 'touches'; points: Point[]; time: number }
  /** The state's `deadline` has passed. */
  | { type: 'timeout'; time: number }
  /** The system took the touches away. */
  | { type: 'cancel'; time: number };

/** What the fingers ask for. Points, deltas and velocities (per millisecond) are in view points. */
export type GestureAction =
  | { type: 'movePointerTo'; point: Point }
  | { type: 'movePointerBy'; delta: Point; speed: number }
  | ButtonAction
  | { type: 'scroll'; delta: Point }
  | { type: 'fling'; velocity: Point }
  | { type: 'transform'; focus: Point; delta: Point; factor: number }
  | { type: 'toggleZoom'; focus: Point }
  | { type: 'magnifier'; isVisible: boolean };

export type GesturePhase =
  | 'idle'
  /** One finger is down and has not moved. */
  | 'pressed'
  /** One finger scrolls, moves the pointer or pans, according to the mode. */
  | 'moving'
  /** A long press shows the magnifier. */
  | 'holding'
  | 'dragging'
  /** A trackpad tap holds the button down, in case a drag follows. */
  | 'tapped'
  /** The finger is back after a trackpad tap, and has not moved. */
  | 'pressedAgain'
  /** Two fingers are down and have not moved. */
  | 'twoPressed'
  | 'twoScrolling'
  | 'pinching'
  /** Touches are ignored until every finger has lifted. */
  | 'rejected';

export interface GestureState {
  phase: GesturePhase;
  /** The fingers when their count last changed. */
  startPoints: Point[];
  /** When the first finger went down. */
  startTime: number;
  /** The fingers at the last reported movement. */
  points: Point[];
  time: number;
  velocity: Point;
  lastTap: { point: Point; time: number } | null;
  /** When the caller must send a `timeout` input, or null. */
  deadline: number | null;
}

export interface GestureStep {
  state: GestureState;
  actions: GestureAction[];
}
