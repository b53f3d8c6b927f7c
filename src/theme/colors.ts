const FIXED_COLORS = {
  primary: '#0A6FE6',
  destructive: '#D92D20',
  terminal: '#111113',
  toggle: '#34C759',
  white: '#FFFFFF',
  black: '#000000',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F2F2F7',
  card: '#FFFFFF',
  input: '#E5E5EA',
  foreground: '#000000',
  muted: '#636366',
  link: '#0060C9',
  success: '#17742F',
  warning: '#965000',
  danger: '#C4221A',
  agent: '#5145CD',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#1C1C1E',
  card: '#2C2C2E',
  input: '#3A3A3C',
  foreground: '#FFFFFF',
  muted: '#AEAEB2',
  link: '#64ACFF',
  success: '#34C759',
  warning: '#FF9F0A',
  danger: '#FF8078',
  agent: '#B4A2FF',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The colours that carry a meaning in tiles, badges, dots and banners. */
export type Tone = Extract<
  ColorName,
  'link' | 'success' | 'warning' | 'danger' | 'agent' | 'muted'
>;

export const TINT_CLASSES: Record<Tone, string> = {
  link: 'bg-link/tint',
  success: 'bg-success/tint',
  warning: 'bg-warning/tint',
  danger: 'bg-danger/tint',
  agent: 'bg-agent/tint',
  muted: 'bg-muted/tint',
};

/**
 * Returns a banner's fill as `#RRGGBBAA`. Both themes use the dark palette's bright tone at 16%:
 * the light palette's tones are darkened for text, and their tints look grey on `background`.
 */
export function getBannerColor(tone: Tone): string {
  return `${DARK_COLORS[tone]}29`;
}

/** Returns the red, green and blue channels of a `#RRGGBB` colour. */
export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}
