import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getCenter,
  type Rect,
  type Size,
} from '../../../screen-viewer/geometry';
import type { CanvasState } from '../../../screen-viewer/gestures/canvas-state';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import {
  createViewport,
  fitRegion,
  resizeView,
  toScreenViewport,
  type Viewport,
} from '../../../screen-viewer/viewport';
import { useObservable } from '../../../store/hooks';

/** The host is told the viewport when it has rested this long. Until then its coarse picture fills in. */
const VIEWPORT_SETTLE_MS = 100;
/** Stands in for the display's size until the first picture. */
export const DEFAULT_DISPLAY_SIZE = { width: 1920, height: 1080 };

export interface CanvasController {
  state: SharedValue<CanvasState>;
  resize(view: Size): void;
  /** Fits `region` of a display to the view, or all of it. Streams that display first if it is another. */
  showRegion(displayId: string, region?: Rect): void;
}

/** Owns the viewport and the local pointer, and keeps them in step with the host. */
export function useCanvas(viewer: ScreenViewer): CanvasController {
  const { session } = viewer;
  const { width, height } = useWindowDimensions();
  const display = useObservable(viewer.display);
  const state = useSharedValue<CanvasState>({
    viewport: createViewport({ width, height }, DEFAULT_DISPLAY_SIZE),
    pointer: getCenter(DEFAULT_DISPLAY_SIZE),
    isTouchOutside: false,
    isDragging: false,
    isMagnifying: false,
  });
  const requestedRegion = useRef<Rect | undefined>(undefined);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const fitDisplay = useCallback(
    (size: Size, region?: Rect) =>
      state.modify(canvas => {
        'worklet';
        const viewport = createViewport(canvas.viewport.view, size);
        if (!region) {
          return { ...canvas, viewport };
        }
        const pointer = {
          x: region.x + region.width / 2,
          y: region.y + region.height / 2,
        };
        return { ...canvas, viewport: fitRegion(viewport, region), pointer };
      }),
    [state],
  );

  useLayoutEffect(() => {
    if (display) {
      fitDisplay(
        { width: display.width, height: display.height },
        requestedRegion.current,
      );
      requestedRegion.current = undefined;
    }
  }, [display, fitDisplay]);

  useEffect(
    () =>
      session.pointerMoves.subscribe(pointer =>
        state.modify(canvas => {
          'worklet';
          return { ...canvas, pointer };
        }),
      ),
    [session, state],
  );

  const reportViewport = useCallback(
    (viewport: Viewport) => {
      clearTimeout(settleTimer.current);
      settleTimer.current = setTimeout(
        () =>
          session.configure({
            viewport: toScreenViewport(viewport, PixelRatio.get()),
          }),
        VIEWPORT_SETTLE_MS,
      );
    },
    [session],
  );
  useEffect(() => () => clearTimeout(settleTimer.current), []);
  useAnimatedReaction(
    () => state.get().viewport,
    (viewport, previous) => {
      if (viewport !== previous) {
        scheduleOnRN(reportViewport, viewport);
      }
    },
  );

  return {
    state,
    resize: view =>
      state.modify(canvas => {
        'worklet';
        return {
          ...canvas,
          viewport: resizeView(canvas.viewport, view, canvas.pointer),
        };
      }),
    showRegion: (displayId, region) => {
      if (displayId === display?.id) {
        fitDisplay({ width: display.width, height: display.height }, region);
      } else {
        requestedRegion.current = region;
      }
      const { view, display: size } = state.get().viewport;
      session.configure(
        displayId === display?.id
          ? { displayId }
          : {
              displayId,
              viewport: toScreenViewport(
                createViewport(view, size),
                PixelRatio.get(),
              ),
            },
      );
    },
  };
}
