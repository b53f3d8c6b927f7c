export { getBannerColor, PALETTES, TINT_CLASSES } from './colors';
export type { ColorName, ColorScheme, Palette, Tone } from './colors';
export { DarkScope } from './DarkScope';
export { MONOSPACE_FONTS, MONOSPACE_WIDTH_RATIO } from './fonts';
export { ThemeScope, useColors, useScheme } from './ThemeScope';
