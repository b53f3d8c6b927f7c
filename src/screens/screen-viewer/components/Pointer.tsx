import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { containsPoint } from '../../../screen-viewer/geometry';
import type { CanvasState } from '../../../screen-viewer/gestures/canvas-state';
import type { ScreenSession } from '../../../screen-viewer/screen-session';
import type { ScreenPointerShape } from '../../../screen-viewer/screen-types';
import { toViewPoint } from '../../../screen-viewer/viewport';
import { useColors } from '../../../theme';
import { createDataUri } from '../../../utils/bytes';
import { useObservable } from '../../../store/hooks';

/** The pointer keeps one size at every zoom, of at most this many points. */
const MAX_POINTER_SIZE = 28;

function DefaultArrow(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={22} height={22} viewBox="-2 -2 22 22" style={styles.arrow}>
      <Path
        d="M0 0 18 7.2 10.2 10.2 7.2 18Z"
        fill={colors.white}
        stroke={colors.black}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface ShapeImageProps {
  shape: ScreenPointerShape;
}

function ShapeImage({ shape }: ShapeImageProps): ReactElement {
  const source = useMemo(
    () => ({ uri: createDataUri('image/png', shape.data) }),
    [shape],
  );
  const scale = Math.min(
    1,
    MAX_POINTER_SIZE / Math.max(shape.width, shape.height),
  );
  return (
    <Image
      source={source}
      fadeDuration={0}
      style={{
        left: -shape.hotspotX * scale,
        top: -shape.hotspotY * scale,
        width: shape.width * scale,
        height: shape.height * scale,
      }}
    />
  );
}

interface PointerProps {
  session: ScreenSession;
  canvas: SharedValue<CanvasState>;
}

/** The computer's pointer, drawn here so that it moves without waiting for the network. */
export function Pointer({ session, canvas }: PointerProps): ReactElement {
  const shape = useObservable(session.pointerShape);
  const positionStyle = useAnimatedStyle(() => {
    const { viewport, pointer } = canvas.get();
    const { x, y } = toViewPoint(viewport, pointer);
    return {
      opacity: containsPoint(viewport.display, pointer) ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View
      testID="screen-pointer"
      style={[styles.pointer, positionStyle]}
    >
      {shape ? <ShapeImage shape={shape} /> : <DefaultArrow />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', left: 0, top: 0 },
  arrow: { marginLeft: -2, marginTop: -2 },
});
