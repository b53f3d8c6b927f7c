import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getFitScale, type Size } from '../../../screen-viewer/geometry';
import type { CanvasState } from '../../../screen-viewer/gestures/canvas-state';
import { getVisibleRegion, isZoomed } from '../../../screen-viewer/viewport';

const MAP_BOUNDS = { width: 80, height: 64 };
const MAP_MARGIN = 12;
const FADE_DURATION_MS = 150;

interface OverviewMapProps {
  canvas: SharedValue<CanvasState>;
  display: Size;
}

/** Shows, while zoomed, which part of the display is in view. */
export function OverviewMap({
  canvas,
  display,
}: OverviewMapProps): ReactElement {
  const scale = getFitScale(display, MAP_BOUNDS);
  const isVisible = useDerivedValue(() => isZoomed(canvas.get().viewport));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible.get() ? 1 : 0, {
      duration: FADE_DURATION_MS,
    }),
  }));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(canvas.get().viewport.y, 0) }],
  }));
  const regionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = getVisibleRegion(canvas.get().viewport);
    return {
      left: x * scale,
      top: y * scale,
      width: width * scale,
      height: height * scale,
    };
  });
  return (
    <Animated.View
      testID="screen-overview"
      style={[styles.map, fadeStyle, positionStyle]}
    >
      <View className="rounded-md border border-white/40 bg-black/60 p-0.5">
        <View
          style={{
            width: display.width * scale,
            height: display.height * scale,
          }}
        >
          <Animated.View style={regionStyle}>
            <View className="flex-1 rounded-[3px] border-[1.5px] border-white bg-white/10" />
          </Animated.View>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', top: MAP_MARGIN, right: MAP_MARGIN },
});
