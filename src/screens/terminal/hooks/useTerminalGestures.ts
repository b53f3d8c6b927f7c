import { useRef } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { CellMetrics } from '../../../terminal/box-drawing';
import { clamp } from '../../../utils/math';
import type { CellPosition } from '../../../terminal/grid';
import type { ScreenCell } from '../../../terminal/mouse';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useFontSize } from './useFontSize';
import type { Scrollback } from './useScrollback';

interface Point {
  x: number;
  y: number;
}

interface TerminalGestureOptions {
  viewer: TerminalViewer;
  metrics: CellMetrics;
  scrollback: Scrollback;
  onTap(position: CellPosition, cell: ScreenCell): void;
  onLongPress(position: CellPosition): void;
}

const LONG_PRESS_MS = 400;
const PAN_THRESHOLD = 8;
/** Programs scroll several lines for one wheel event. */
const ROWS_PER_WHEEL_STEP = 2;

export function useTerminalGestures({
  viewer,
  metrics: { cellWidth, rowHeight },
  scrollback,
  onTap,
  onLongPress,
}: TerminalGestureOptions): ReturnType<typeof useCompetingGestures> {
  const { emulator } = viewer;
  const [fontSize, setFontSize] = useFontSize();
  const pinchStartSize = useRef(fontSize);
  const unsentDistance = useRef(0);

  function getPosition({ x, y }: Point): CellPosition {
    const line =
      scrollback.originLine +
      Math.floor((y + scrollback.offset.get()) / rowHeight);
    return {
      line: clamp(line, emulator.firstLine, emulator.lastLine),
      col: clamp(Math.floor(x / cellWidth), 0, emulator.size.cols - 1),
    };
  }

  function getScreenCell(point: Point): ScreenCell {
    const { line, col } = getPosition(point);
    return { row: Math.max(line - emulator.screenTopLine, 0), col };
  }

  function isProgramScrolling(): boolean {
    return emulator.isAlternateScreen && viewer.channel.acceptsInput;
  }

  function scrollProgram(distance: number, point: Point): void {
    const tracksMouse = emulator.modes.mouseTrackingMode !== 'none';
    const stepDistance = rowHeight * (tracksMouse ? ROWS_PER_WHEEL_STEP : 1);
    unsentDistance.current += distance;
    const stepCount = Math.trunc(unsentDistance.current / stepDistance);
    if (stepCount !== 0) {
      unsentDistance.current -= stepCount * stepDistance;
      viewer.scrollProgram(stepCount, getScreenCell(point));
    }
  }

  const pan = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onActivate: () => {
      unsentDistance.current = 0;
    },
    onUpdate: event => {
      if (isProgramScrolling()) {
        scrollProgram(-event.changeY, event);
      } else {
        scrollback.scrollBy(-event.changeY);
      }
    },
    onDeactivate: event => {
      if (!isProgramScrolling()) {
        scrollback.fling(-event.velocityY);
      }
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: () => {
      pinchStartSize.current = fontSize;
    },
    onUpdate: ({ scale }) => setFontSize(pinchStartSize.current * scale),
  });
  const longPress = useLongPressGesture({
    disableReanimated: true,
    minDuration: LONG_PRESS_MS,
    onActivate: event => onLongPress(getPosition(event)),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: PAN_THRESHOLD,
    onBegin: () => scrollback.stop(),
    onActivate: event => onTap(getPosition(event), getScreenCell(event)),
  });
  return useCompetingGestures(pinch, pan, longPress, tap);
}
