import Play from 'lucide-react-native/icons/play';
import { useId } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Device } from '../../api/types';
import { Icon } from '../../components';
import { PALETTES } from '../../theme';

const { primary, agent, white } = PALETTES.light;

const WINDOWS: Record<
  Device['kind'],
  { x: number; y: number; width: number; height: number }[]
> = {
  computer: [
    { x: 36, y: 30, width: 190, height: 122 },
    { x: 214, y: 96, width: 118, height: 80 },
  ],
  phone: [{ x: 130, y: 22, width: 100, height: 200 }],
};

interface ScreenIllustrationProps {
  kind: Device['kind'];
}

/** Fills the Screen card until the viewer has a picture of the real screen. */
export function ScreenIllustration({
  kind,
}: ScreenIllustrationProps): ReactElement {
  const gradientId = useId();
  return (
    <View className="flex-1" aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={primary} />
            <Stop offset="1" stopColor={agent} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={200} fill={`url(#${gradientId})`} />
        {WINDOWS[kind].map(frame => (
          <G key={frame.x} fill={white}>
            <Rect {...frame} rx={9} fillOpacity={0.14} />
            {[12, 22, 32].map(offset => (
              <Circle
                key={offset}
                cx={frame.x + offset}
                cy={frame.y + 12}
                r={3}
                fillOpacity={0.4}
              />
            ))}
          </G>
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-white pl-0.5">
          <Icon icon={Play} color="primary" size={24} />
        </View>
      </View>
    </View>
  );
}
