import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getPlacement } from '../../../screen-viewer/geometry';
import type { GestureMode } from '../../../screen-viewer/gestures/gesture-types';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { Magnifier } from '../components/Magnifier';
import { OverviewMap } from '../components/OverviewMap';
import { Picture } from '../components/Picture';
import { Pointer } from '../components/Pointer';
import {
  DEFAULT_DISPLAY_SIZE,
  type CanvasController,
} from '../hooks/useCanvas';
import { useCanvasGesture } from '../hooks/useCanvasGesture';
import { useObservable } from '../../../store/hooks';

interface CanvasProps {
  viewer: ScreenViewer;
  controller: CanvasController;
  mode: GestureMode;
  hasPointer: boolean;
  label: string;
}

/** The remote picture with everything that is drawn over it, and the surface for gestures. */
export function Canvas({
  viewer,
  controller,
  mode,
  hasPointer,
  label,
}: CanvasProps): ReactElement {
  const canvas = controller.state;
  const gesture = useCanvasGesture(canvas, viewer.input, mode);
  const display = useObservable(viewer.display);
  const { width, height } = display ?? DEFAULT_DISPLAY_SIZE;
  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = canvas.get().viewport;
    return {
      transform: getPlacement(
        { width, height },
        { x, y, width: width * scale, height: height * scale },
      ),
    };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="screen-canvas"
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && layout.height > 0) {
            controller.resize({ width: layout.width, height: layout.height });
          }
        }}
      >
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[styles.picture, { width, height }, pictureStyle]}
          >
            <Picture viewer={viewer} />
          </Animated.View>
          {display && (
            <>
              <OverviewMap canvas={canvas} display={display} />
              {hasPointer && (
                <Pointer session={viewer.session} canvas={canvas} />
              )}
              <Magnifier
                presenter={viewer.presenter}
                canvas={canvas}
                display={display}
              />
            </>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', left: 0, top: 0 },
});
