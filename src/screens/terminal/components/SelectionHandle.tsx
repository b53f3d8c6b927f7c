import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CellMetrics } from '../../../terminal/box-drawing';
import type { CellPosition, CellRange } from '../../../terminal/grid';
import type { Scrollback } from '../hooks/useScrollback';

const TARGET_SIZE = 44;
const KNOB_SIZE = 14;

interface SelectionHandleProps {
  edge: keyof CellRange;
  position: CellPosition;
  metrics: CellMetrics;
  scrollback: Scrollback;
  /** The distance from the parent's left edge to column 0. */
  inset: number;
  onMove(position: CellPosition): void;
}

export function SelectionHandle({
  edge,
  position,
  metrics: { cellWidth, rowHeight },
  scrollback: { originLine, offset },
  inset,
  onMove,
}: SelectionHandleProps): ReactElement {
  const { t } = useTranslation();
  const dragStart = useRef(position);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: () => {
      dragStart.current = position;
    },
    onUpdate: ({ translationX, translationY }) =>
      onMove({
        line: dragStart.current.line + Math.round(translationY / rowHeight),
        col: dragStart.current.col + Math.round(translationX / cellWidth),
      }),
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.get() }],
  }));
  const rowTop = (position.line - originLine) * rowHeight;
  // The start's target lies above its row and the end's below, so that they never overlap.
  const top =
    edge === 'start'
      ? rowTop + rowHeight / 2 - TARGET_SIZE
      : rowTop + rowHeight / 2;
  const left = inset + position.col * cellWidth - TARGET_SIZE / 2;
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`terminal.selection.${edge}`)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove({
            ...position,
            col:
              position.col + (nativeEvent.actionName === 'increment' ? 1 : -1),
          })
        }
        style={[styles.target, styles[edge], { top, left }, scrollStyle]}
      >
        <View
          className="w-0.5 bg-link"
          style={{ height: rowHeight, marginVertical: -rowHeight / 2 }}
        />
        <View
          className="rounded-full bg-link"
          style={[styles.knob, { marginVertical: rowHeight / 2 - 1 }]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
  },
  start: { flexDirection: 'column-reverse' },
  end: { flexDirection: 'column' },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE },
});
