import { PALETTES, parseHexColor } from './colors';

const TEXT_COLORS = [
  'foreground',
  'muted',
  'link',
  'success',
  'warning',
  'danger',
  'agent',
];
const PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    ['background', 'card', 'input'].map(fill => [text, fill]),
  ),
  ['white', 'primary'],
  ['white', 'destructive'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = parseHexColor(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))(
  'the %s palette',
  (_scheme, palette) => {
    test.each(PAIRS)(
      '%s on %s has a contrast of at least 4.5',
      (text, fill) => {
        const values = [text, fill].map(
          name => getLuminance(palette[name]) + 0.05,
        );
        expect(
          Math.max(...values) / Math.min(...values),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
