import {
  getBannerColor,
  PALETTES,
  parseHexColor,
  TINT_CLASSES,
} from './colors';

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
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const values = colors.map(channels => getLuminance(channels) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

/** Returns the channels of the `#RRGGBBAA` colour `top` drawn over `bottom`. */
function blendColors(top, bottom) {
  const alpha = parseInt(top.slice(7), 16) / 255;
  const bottomChannels = parseHexColor(bottom);
  return parseHexColor(top).map(
    (channel, index) => alpha * channel + (1 - alpha) * bottomChannels[index],
  );
}

describe.each(Object.entries(PALETTES))(
  'the %s palette',
  (_scheme, palette) => {
    test.each(PAIRS)(
      '%s on %s has a contrast of at least 4.5',
      (text, fill) => {
        expect(
          getContrast(
            parseHexColor(palette[text]),
            parseHexColor(palette[fill]),
          ),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    test.each(Object.keys(TINT_CLASSES))(
      'detail text on a %s banner has a contrast of at least 4.5',
      tone => {
        const fill = blendColors(getBannerColor(tone), palette.background);
        expect(
          getContrast(parseHexColor(palette.muted), fill),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
