import type { IParser } from '@xterm/headless';

import { decodeBase64, decodeUtf8 } from '../utils/bytes';

/** Modes that xterm handles but does not expose. */
export interface ExtraModes {
  isCursorVisible: boolean;
  cursorShape: 'block' | 'underline' | 'bar';
  usesSgrMouse: boolean;
}

const DEFAULT_MODES: ExtraModes = {
  isCursorVisible: true,
  cursorShape: 'block',
  usesSgrMouse: false,
};
const CURSOR_VISIBLE_MODE = 25;
const SGR_MOUSE_MODE = 1006;
const CLIPBOARD_OSC = 52;
const MAX_CLIPBOARD_BASE64_LENGTH = 1_000_000;

/** xterm loops once per count for these commands, so a count of 2^31 would freeze the app. */
const REPEATING_COMMANDS = ['I', 'Z', 'L', 'M', 'S', 'T', 'b'];
const MAX_REPEAT_COUNT = 1000;

export function limitRepeatCounts(parser: IParser): void {
  for (const final of REPEATING_COMMANDS) {
    // Returning true consumes the command, so xterm's own handler does not run.
    parser.registerCsiHandler(
      { final },
      ([count]) => Number(count) > MAX_REPEAT_COUNT,
    );
  }
}

/** Returns an object that follows the parsed output. */
export function trackExtraModes(parser: IParser): ExtraModes {
  const modes = { ...DEFAULT_MODES };
  for (const final of ['h', 'l']) {
    parser.registerCsiHandler({ prefix: '?', final }, params => {
      if (params.includes(CURSOR_VISIBLE_MODE)) {
        modes.isCursorVisible = final === 'h';
      }
      if (params.includes(SGR_MOUSE_MODE)) {
        modes.usesSgrMouse = final === 'h';
      }
      return false;
    });
  }
  parser.registerCsiHandler({ intermediates: ' ', final: 'q' }, ([style]) => {
    const code = Number(style);
    modes.cursorShape = code >= 5 ? 'bar' : code >= 3 ? 'underline' : 'block';
    return false;
  });
  parser.registerCsiHandler({ intermediates: '!', final: 'p' }, () => {
    modes.isCursorVisible = true;
    return false;
  });
  parser.registerEscHandler({ final: 'c' }, () => {
    Object.assign(modes, DEFAULT_MODES);
    return false;
  });
  return modes;
}

/** Reports OSC 52 writes. A read request (`?`) decodes to nothing, and gets no answer. */
export function watchClipboardWrites(
  parser: IParser,
  onWrite: (text: string) => void,
): void {
  parser.registerOscHandler(CLIPBOARD_OSC, payload => {
    if (payload.length <= MAX_CLIPBOARD_BASE64_LENGTH) {
      const base64 = payload.slice(payload.indexOf(';') + 1);
      const text = decodeUtf8(decodeBase64(base64));
      if (text !== '') {
        onWrite(text);
      }
    }
    return true;
  });
}
