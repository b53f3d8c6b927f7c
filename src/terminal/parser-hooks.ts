import type { IParser, Terminal } from '@xterm/headless';

import { TERMINAL_COLORS } from '../theme/terminal-colors';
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

/** The window title, the icon name and hyperlinks. */
const UNUSED_OSCS = [0, 1, 2, 8];
const COLOR_QUERIES = [
  { osc: 10, color: TERMINAL_COLORS.foreground },
  { osc: 11, color: TERMINAL_COLORS.background },
];

/** xterm would store these, and has no limit on the hyperlinks of one line. */
export function discardUnusedStrings(parser: IParser): void {
  for (const osc of UNUSED_OSCS) {
    // Returning true consumes the command, so xterm's own handler does not run.
    parser.registerOscHandler(osc, () => true);
  }
}

/** Programs ask for the default colours to choose between their dark and light themes. */
export function answerColorQueries(terminal: Terminal): void {
  for (const { osc, color } of COLOR_QUERIES) {
    const channels = color.replace(/#(..)(..)(..)/, '$1$1/$2$2/$3$3');
    terminal.parser.registerOscHandler(osc, payload => {
      if (payload === '?') {
        terminal.input(`\x1b]${osc};rgb:${channels}\x1b\\`, false);
      }
      return true;
    });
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
