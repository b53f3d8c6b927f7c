import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's. */
type Zoom = { scale: number; x: number; y: number };

/** Keeps the image's edges from coming away from the frame's. */
function clampZoom(
  { scale, x, y }: Zoom,
  frame: Size,
  aspectRatio: number | null,
): Zoom {
  'worklet';
  const ratio = aspectRatio ?? frame.width / frame.height;
  const width = Math.min(frame.width, frame.height * ratio) * scale;
  const maxX = Math.max(width - frame.width, 0) / 2;
  const maxY = Math.max(width / ratio - frame.height, 0) / 2;
  return {
    scale,
    x: Math.min(Math.max(x, -maxX), maxX),
    y: Math.min(Math.max(y, -maxY), maxY),
  };
}

/** Changes the scale, keeping the frame's point (`pointX`, `pointY`) in place. */
function zoomAround(
  zoom: Zoom,
  targetScale: number,
  pointX: number,
  pointY: number,
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
  const change = scale / zoom.scale;
  const centerX = pointX - frame.width / 2;
  const centerY = pointY - frame.height / 2;
  return {
    scale,
    x: centerX + (zoom.x - centerX) * change,
    y: centerY + (zoom.y - centerY) * change,
  };
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError?: () => void;
}

/** Fills its parent with an image that can be pinched, dragged and double-tapped. */
export function ZoomableImage({
  uri,
  label,
  onError,
}: ZoomableImageProps): ReactElement {
  const frame = useSharedValue<Size>({ width: 1, height: 1 });
  const aspectRatio = useSharedValue<number | null>(null);
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoomed = zoomAround(
        zoom.get(),
        zoom.get().scale * scaleChange,
        focalX,
        focalY,
        frame.get(),
      );
      zoom.set(clampZoom(zoomed, frame.get(), aspectRatio.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(
        clampZoom(
          { scale, x: x + changeX, y: y + changeY },
          frame.get(),
          aspectRatio.get(),
        ),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const zoomed = zoomAround(zoom.get(), scale, x, y, frame.get());
      zoom.set(
        withTiming(clampZoom(zoomed, frame.get(), aspectRatio.get()), {
          duration: 200,
        }),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLoad(): void {
    Image.getSize(
      uri,
      (width, height) => aspectRatio.set(width / height),
      () => {},
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onLoad={handleLoad}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // Phones decode an image at its layout size, so twice the frame keeps detail for zooming.
  image: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
