import { PALETTES } from './colors';

export const TERMINAL_COLORS = {
  background: PALETTES.dark.terminal,
  foreground: '#E8E8ED',
  // Android treats a colour of 0 as unset, so this is not `transparent`.
  invisible: `${PALETTES.dark.white}00`,
  cursor: PALETTES.dark.link,
  selection: `${PALETTES.dark.link}59`,
  match: `${PALETTES.dark.warning}40`,
  currentMatch: PALETTES.dark.warning,
};

/** The 16 ANSI colours. All but black have 4.5:1 contrast with the background. */
const ANSI_COLORS = [
  ...['#1C1C1E', '#FF7B72', '#5FD97A', '#E9C055'],
  ...['#64ACFF', '#CF9BFF', '#52CEDC', '#D1D1D6'],
  ...['#8E8E93', '#FFA198', '#8AEB9C', '#FFDD7A'],
  ...['#94C6FF', '#E2C0FF', '#8BE6F0', '#FFFFFF'],
];
const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];

export function formatRgb(rgb: number): string {
  return `#${rgb.toString(16).padStart(6, '0')}`;
}

/** xterm's 256 colours: the ANSI colours, a 6×6×6 cube and 24 greys. */
export const TERMINAL_PALETTE = [
  ...ANSI_COLORS,
  ...CUBE_LEVELS.flatMap(red =>
    CUBE_LEVELS.flatMap(green =>
      CUBE_LEVELS.map(blue => formatRgb(red * 0x10000 + green * 0x100 + blue)),
    ),
  ),
  ...Array.from({ length: 24 }, (_, index) =>
    formatRgb((8 + index * 10) * 0x010101),
  ),
];
