/** Points that a resting finger drifts. Any more is a movement. */
export const TOUCH_SLOP = 8;
/** A contact longer than this is not a tap. */
export const TAP_TIMEOUT_MS = 350;
export const LONG_PRESS_MS = 450;
/** Longest interval between the releases of two taps that form a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** Points between two taps that still mean the same target. */
export const DOUBLE_TAP_SLOP = 28;
/** How long a trackpad tap waits for the finger to return and drag. */
export const TAP_DRAG_TIMEOUT_MS = 180;
/** Points that two fingers travel before they count as a scroll. */
export const TWO_FINGER_SCROLL_SLOP = 12;
/** Points by which the gap between two fingers changes before it counts as a pinch. */
export const PINCH_SLOP = 24;
/** Points per millisecond at release, above which a scroll continues by itself. */
export const MIN_FLING_SPEED = 0.5;
/** A finger that rested this long before lifting does not fling. */
export const FLING_TIMEOUT_MS = 80;
