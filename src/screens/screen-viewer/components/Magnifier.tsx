import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getPlacement,
  type Rect,
  type Size,
} from '../../../screen-viewer/geometry';
import { clamp } from '../../../utils/math';
import type { CanvasState } from '../../../screen-viewer/gestures/canvas-state';
import {
  selectMagnifiedLayers,
  type ScenePresenter,
} from '../../../screen-viewer/scene-presenter';
import { toViewPoint } from '../../../screen-viewer/viewport';
import { useObservable } from '../../../store/hooks';
import { SceneLayers } from './SceneLayers';

const LENS_RADIUS = 56;
/** Distance from the finger to the centre of the lens. */
const LENS_OFFSET = 92;
const MAGNIFICATION = 2.5;

interface MagnifierProps {
  presenter: ScenePresenter;
  canvas: SharedValue<CanvasState>;
  display: Size;
}

/** Returns an area around the lens's content that changes only in steps, or null without a lens. */
function getMagnifiedRegion({
  viewport,
  pointer,
  isMagnifying,
}: CanvasState): Rect | null {
  'worklet';
  const step = LENS_RADIUS / (viewport.scale * MAGNIFICATION);
  return isMagnifying
    ? {
        x: (Math.round(pointer.x / step) - 2) * step,
        y: (Math.round(pointer.y / step) - 2) * step,
        width: 4 * step,
        height: 4 * step,
      }
    : null;
}

function Lens({
  presenter,
  canvas,
  display,
  region,
}: MagnifierProps & { region: Rect }): ReactElement {
  const { layers } = useObservable(presenter.presentation);
  const { width, height } = display;
  const lensStyle = useAnimatedStyle(() => {
    const { viewport, pointer } = canvas.get();
    const finger = toViewPoint(viewport, pointer);
    // Near the top edge the lens moves beside the finger, towards the middle of the view.
    const y = Math.max(finger.y - LENS_OFFSET, LENS_RADIUS);
    const sideOffset = Math.sqrt(
      Math.max(LENS_OFFSET ** 2 - Math.max(finger.y - y, 0) ** 2, 0),
    );
    const x =
      finger.x +
      (finger.x < viewport.view.width / 2 ? sideOffset : -sideOffset);
    return {
      transform: [
        {
          translateX:
            clamp(x, LENS_RADIUS, viewport.view.width - LENS_RADIUS) -
            LENS_RADIUS,
        },
        { translateY: y - LENS_RADIUS },
      ],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { viewport, pointer } = canvas.get();
    const scale = viewport.scale * MAGNIFICATION;
    return {
      transform: getPlacement(
        { width, height },
        {
          x: LENS_RADIUS - pointer.x * scale,
          y: LENS_RADIUS - pointer.y * scale,
          width: width * scale,
          height: height * scale,
        },
      ),
    };
  });
  return (
    <Animated.View testID="screen-magnifier" style={[styles.lens, lensStyle]}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-black">
        <Animated.View
          style={[styles.content, { width, height }, contentStyle]}
        >
          <SceneLayers layers={selectMagnifiedLayers(layers, region)} />
        </Animated.View>
        <View className="absolute inset-0 rounded-full border-[3px] border-white" />
        <View className="absolute inset-0 rounded-full border border-black/40" />
        <View className="h-2.5 w-2.5 rounded-full border-[1.5px] border-white bg-primary" />
      </View>
    </Animated.View>
  );
}

/** Shows what is under the finger during a long press. It mounts only the images near that point. */
export function Magnifier(props: MagnifierProps): ReactElement | null {
  const { canvas, presenter } = props;
  const [region, setRegion] = useState<Rect | null>(null);
  useAnimatedReaction(
    () => getMagnifiedRegion(canvas.get()),
    (current, previous) => {
      if (current?.x !== previous?.x || current?.y !== previous?.y) {
        scheduleOnRN(setRegion, current);
      }
    },
  );
  useEffect(() => {
    presenter.magnifiedRegion = region;
  }, [presenter, region]);
  return region && <Lens {...props} region={region} />;
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 2 * LENS_RADIUS,
    height: 2 * LENS_RADIUS,
  },
  content: { position: 'absolute', left: 0, top: 0 },
});
