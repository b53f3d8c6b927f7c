export interface Modifiers {
  ctrl: boolean;
  alt: boolean;
}

export const NO_MODIFIERS: Modifiers = { ctrl: false, alt: false };

const ESC = '\x1b';

const PLAIN_KEYS = {
  escape: ESC,
  tab: '\t',
  backTab: `${ESC}[Z`,
  enter: '\r',
  backspace: '\x7f',
};
const CURSOR_KEYS = {
  up: 'A',
  down: 'B',
  right: 'C',
  left: 'D',
  home: 'H',
  end: 'F',
};
const SS3_KEYS = { f1: 'P', f2: 'Q', f3: 'R', f4: 'S' };
const TILDE_KEYS = {
  delete: 3,
  pageUp: 5,
  pageDown: 6,
  f5: 15,
  f6: 17,
  f7: 18,
  f8: 19,
  f9: 20,
  f10: 21,
  f11: 23,
  f12: 24,
};

export type KeyName =
  | keyof typeof PLAIN_KEYS
  | keyof typeof CURSOR_KEYS
  | keyof typeof SS3_KEYS
  | keyof typeof TILDE_KEYS;

/** Ctrl combinations that are not the character's code modulo 32. */
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\x00',
  '2': '\x00',
  '6': '\x1e',
  '-': '\x1f',
  '/': '\x1f',
  '?': '\x7f',
  '\x7f': '\b',
};

function hasKey<Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table {
  return key in table;
}

export function encodeCharacter(
  character: string,
  { ctrl, alt }: Modifiers,
): string {
  let encoded = character;
  if (ctrl) {
    encoded = /^[@-_a-z]$/.test(character)
      ? String.fromCharCode(character.charCodeAt(0) % 32)
      : (CONTROL_ALIASES[character] ?? character);
  }
  return alt ? ESC + encoded : encoded;
}

/** Returns the sequence that xterm sends for `key`. */
export function encodeKey(
  key: KeyName,
  modifiers: Modifiers,
  usesApplicationCursorKeys: boolean,
): string {
  if (hasKey(PLAIN_KEYS, key)) {
    return encodeCharacter(PLAIN_KEYS[key], modifiers);
  }
  const modifierCode = 1 + (modifiers.alt ? 2 : 0) + (modifiers.ctrl ? 4 : 0);
  if (hasKey(TILDE_KEYS, key)) {
    const suffix = modifierCode > 1 ? `;${modifierCode}` : '';
    return `${ESC}[${TILDE_KEYS[key]}${suffix}~`;
  }
  const isSs3Key = hasKey(SS3_KEYS, key);
  const final = isSs3Key ? SS3_KEYS[key] : CURSOR_KEYS[key];
  if (modifierCode > 1) {
    return `${ESC}[1;${modifierCode}${final}`;
  }
  return `${ESC}${isSs3Key || usesApplicationCursorKeys ? 'O' : '['}${final}`;
}
