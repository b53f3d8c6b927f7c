/** xterm loops once per count for some commands, so a count of 2^31 would freeze the app. */
import type { Terminal } from '@xterm/headless';

import { encodeUtf8 } from '../utils/bytes';
import type { GridSize } from './grid';

const ESCAPE = 0x1b;
const LEFT_BRACKET = 0x5b;
const DIGIT_ZERO = 0x30;
const MAX_CHARACTER_REPEAT_COUNT = 1000;

/** By final character: insert, delete and scroll lines, tab forward and back, repeat a character. */
const COUNT_LIMITS: Partial<Record<string, (size: GridSize) => number>> = {
  L: ({ rows }) => rows,
  M: ({ rows }) => rows,
  S: ({ rows }) => rows,
  T: ({ rows }) => rows,
  I: ({ cols }) => cols,
  Z: ({ cols }) => cols,
  b: () => MAX_CHARACTER_REPEAT_COUNT,
};

function getCountLimit(final: string, size: GridSize): number {
  return COUNT_LIMITS[final]?.(size) ?? Infinity;
}

/** Clamps counts in the byte stream, because a parser hook cannot change a command's parameters. */
export class RepeatCountClamp {
  private state: 'text' | 'escape' | 'count' = 'text';
  private count = 0;

  /** Returns the parts to parse instead of `data`. A command may span several calls. */
  clampCounts(data: Uint8Array, size: GridSize): Uint8Array[] {
    const parts = [];
    let partStart = 0;
    for (let index = 0; index < data.length; index += 1) {
      if (this.state === 'text') {
        index = data.indexOf(ESCAPE, index);
        if (index === -1) {
          break;
        }
      }
      const byte = data[index];
      const digit = byte - DIGIT_ZERO;
      if (byte === ESCAPE) {
        this.state = 'escape';
      } else if (this.state === 'escape') {
        this.state = byte === LEFT_BRACKET ? 'count' : 'text';
        this.count = 0;
      } else if (digit >= 0 && digit <= 9) {
        this.count = this.count * 10 + digit;
      } else {
        this.state = 'text';
        const limit = getCountLimit(String.fromCharCode(byte), size);
        if (this.count > limit) {
          // ESC cancels the unfinished command, whose final byte then ends the new one.
          parts.push(data.subarray(partStart, index));
          parts.push(encodeUtf8(`\x1b[${limit}`));
          partStart = index;
        }
      }
    }
    return [...parts, data.subarray(partStart)];
  }
}

/** Ignores the malformed commands that `RepeatCountClamp` misses, such as `CSI 99999;1 S`. */
export function ignoreUnclampedCounts(terminal: Terminal): void {
  for (const final of Object.keys(COUNT_LIMITS)) {
    // Returning true consumes the command, so xterm's own handler does not run.
    terminal.parser.registerCsiHandler(
      { final },
      ([count]) => Number(count) > getCountLimit(final, terminal),
    );
  }
}
