import { strToU8 } from 'fflate';

import type { TerminalModes } from './emulator';
import { encodeKey, NO_MODIFIERS } from './keys';

/** A cell of the screen, counted from 0. */
export interface ScreenCell {
  row: number;
  col: number;
}

const LEFT_BUTTON = 0;
const LEGACY_RELEASE = 3;
const WHEEL_UP = 64;
const WHEEL_DOWN = 65;
const LEGACY_BIAS = 32;
const MAX_LEGACY_COORDINATE = 255 - LEGACY_BIAS;

/** Returns a string with one byte per character. */
function encodeMouseEvent(
  button: number,
  isRelease: boolean,
  { row, col }: ScreenCell,
  modes: TerminalModes,
): string {
  if (modes.usesSgrMouse) {
    return `\x1b[<${button};${col + 1};${row + 1}${isRelease ? 'm' : 'M'}`;
  }
  const values = [isRelease ? LEGACY_RELEASE : button, col + 1, row + 1].map(
    value => Math.min(value, MAX_LEGACY_COORDINATE) + LEGACY_BIAS,
  );
  return `\x1b[M${String.fromCharCode(...values)}`;
}

export function encodeClick(
  cell: ScreenCell,
  modes: TerminalModes,
): Uint8Array {
  const press = encodeMouseEvent(LEFT_BUTTON, false, cell, modes);
  const release =
    modes.mouseTrackingMode === 'x10'
      ? ''
      : encodeMouseEvent(LEFT_BUTTON, true, cell, modes);
  return strToU8(press + release, true);
}

/**
 * Encodes `stepCount` steps (negative is up) as wheel events, or as arrow keys for a program that
 * does not track the mouse.
 */
export function encodeScroll(
  stepCount: number,
  cell: ScreenCell,
  modes: TerminalModes,
): Uint8Array {
  const isUp = stepCount < 0;
  const step =
    modes.mouseTrackingMode === 'none'
      ? encodeKey(
          isUp ? 'up' : 'down',
          NO_MODIFIERS,
          modes.applicationCursorKeysMode,
        )
      : encodeMouseEvent(isUp ? WHEEL_UP : WHEEL_DOWN, false, cell, modes);
  return strToU8(step.repeat(Math.abs(stepCount)), true);
}
