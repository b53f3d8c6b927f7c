import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../../theme';

interface Glyph {
  /** Centres of the fingertips. */
  fingers: [x: number, y: number][];
  /** Radii of the ripples around each fingertip. */
  ripples?: number[];
  /** A dashed ripple marks a finger that rests. */
  isHeld?: boolean;
  arrows?: string;
}

const RIGHT_ARROW = 'M36 24H54M49 19l5 5-5 5';

const GLYPHS = {
  tap: { fingers: [[32, 24]], ripples: [12] },
  doubleTap: { fingers: [[32, 24]], ripples: [12, 18] },
  twoFingerTap: {
    fingers: [
      [18, 24],
      [46, 24],
    ],
    ripples: [11],
  },
  hold: { fingers: [[32, 24]], ripples: [14], isHeld: true },
  holdAndSlide: {
    fingers: [[17, 24]],
    ripples: [13],
    isHeld: true,
    arrows: RIGHT_ARROW,
  },
  tapAndSlide: { fingers: [[18, 24]], ripples: [12], arrows: RIGHT_ARROW },
  slide: {
    fingers: [[18, 32]],
    arrows: 'M29 30c10-2 17-8 21-18M44 14l6-3 3 6',
  },
  swipe: { fingers: [[32, 24]], arrows: 'M27 10l5-5 5 5M27 38l5 5 5-5' },
  twoFingerSwipe: {
    fingers: [
      [23, 24],
      [41, 24],
    ],
    arrows: 'M27 10l5-5 5 5M27 38l5 5 5-5',
  },
  pinch: {
    fingers: [
      [25, 30],
      [39, 18],
    ],
    arrows: 'M47 6h6v6M17 42h-6v-6',
  },
} satisfies Record<string, Glyph>;

export type GlyphName = keyof typeof GLYPHS;

interface GestureGlyphProps {
  name: GlyphName;
}

export function GestureGlyph({ name }: GestureGlyphProps): ReactElement {
  const { link } = useColors();
  const { fingers, ripples = [], isHeld, arrows }: Glyph = GLYPHS[name];
  return (
    <Svg
      width={64}
      height={48}
      fill="none"
      stroke={link}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {fingers.flatMap(([x, y]) => [
        <Circle key={x} cx={x} cy={y} r={6} fill={link} />,
        ...ripples.map((radius, index) => (
          <Circle
            key={`${x}/${radius}`}
            cx={x}
            cy={y}
            r={radius}
            opacity={0.55 - 0.25 * index}
            strokeDasharray={isHeld ? '2 5' : undefined}
          />
        )),
      ])}
      {arrows !== undefined && <Path d={arrows} />}
    </Svg>
  );
}
