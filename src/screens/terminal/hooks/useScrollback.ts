import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../../utils/math';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

export interface Scrollback {
  /** The line drawn at the top of the view when `offset` is 0. */
  originLine: number;
  /** How far the view has scrolled below `originLine`, in points. */
  offset: SharedValue<number>;
  topLine: number;
  /** Whether the view moves with new output. */
  isFollowing: boolean;
  scrollBy(distance: number): void;
  /** Scrolls down a page for 1, and up for -1. */
  scrollPage(direction: 1 | -1): void;
  /** Ends a drag at `velocity`, in points per second. */
  fling(velocity: number): void;
  stop(): void;
  revealLine(line: number): void;
  /** Holds the view where it is. */
  pin(): void;
  follow(): void;
}

/** The top line at which the whole screen, or at least its cursor, is in view. */
function getBottomTopLine(
  { emulator }: TerminalViewer,
  rowCount: number,
): number {
  return Math.max(emulator.screenTopLine, emulator.cursor.line - rowCount + 1);
}

/**
 * The scroll position is an absolute line, so neither new output nor trimming moves it. A
 * ScrollView measures from the top of its content, which both of them change.
 */
export function useScrollback(
  viewer: TerminalViewer,
  rowHeight: number,
  rowCount: number,
): Scrollback {
  const { emulator } = viewer;
  const offset = useSharedValue(0);
  const [pinnedLine, setPinnedLine] = useState<number | null>(null);
  const [rowOffset, setRowOffset] = useState(0);
  // Gesture events can arrive between two renders.
  const pinnedLineRef = useRef<number | null>(null);
  const originLine = pinnedLine ?? getBottomTopLine(viewer, rowCount);
  const topLine = originLine + (pinnedLine === null ? 0 : rowOffset);

  useAnimatedReaction(
    () => Math.floor(offset.get() / rowHeight),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setRowOffset, current);
      }
    },
  );

  function moveOrigin(line: number | null): void {
    offset.set(0);
    pinnedLineRef.current = line;
    setPinnedLine(line);
    setRowOffset(0);
  }

  function pin(): number {
    const line = pinnedLineRef.current ?? getBottomTopLine(viewer, rowCount);
    if (pinnedLineRef.current === null) {
      moveOrigin(line);
    }
    return line;
  }

  function getOffsetRange(): [number, number] {
    const line = pin();
    return [
      (emulator.firstLine - line) * rowHeight,
      (getBottomTopLine(viewer, rowCount) - line) * rowHeight,
    ];
  }

  function follow(): void {
    if (pinnedLineRef.current !== null) {
      moveOrigin(null);
    }
  }

  function fling(velocity: number): void {
    const range = getOffsetRange();
    const bottomOffset = range[1] - rowHeight / 2;
    offset.set(
      withDecay({ velocity, clamp: range }, isFinished => {
        'worklet';
        if (isFinished && offset.get() >= bottomOffset) {
          scheduleOnRN(follow);
        }
      }),
    );
  }

  const followOnEvent = useEffectEvent(follow);
  useEffect(() => viewer.inputs.subscribe(() => followOnEvent()), [viewer]);
  const { isAlternateScreen } = emulator;
  useEffect(() => followOnEvent(), [isAlternateScreen]);

  const keepTopLine = useEffectEvent(
    () => pinnedLine !== null && moveOrigin(topLine),
  );
  useEffect(() => void keepTopLine(), [rowHeight]);

  useEffect(() => {
    emulator.readingLine = pinnedLine === null ? null : topLine;
    if (pinnedLine !== null && topLine < emulator.firstLine - 1) {
      // The lines in view were trimmed.
      moveOrigin(emulator.firstLine);
    } else if (topLine > getBottomTopLine(viewer, rowCount)) {
      follow();
    }
  });

  return {
    originLine,
    offset,
    topLine,
    isFollowing: pinnedLine === null,
    scrollBy(distance) {
      const [min, max] = getOffsetRange();
      // On the JS thread, `get` lacks the updates that are still queued for the UI thread.
      offset.modify(value => {
        'worklet';
        return clamp(value + distance, min, max);
      });
    },
    scrollPage(direction) {
      const line = Math.max(topLine + direction * rowCount, emulator.firstLine);
      moveOrigin(line < getBottomTopLine(viewer, rowCount) ? line : null);
    },
    fling,
    stop: () => cancelAnimation(offset),
    revealLine(line) {
      const centeredTop = line - Math.floor(rowCount / 2);
      moveOrigin(
        clamp(
          centeredTop,
          emulator.firstLine,
          getBottomTopLine(viewer, rowCount),
        ),
      );
    },
    pin,
    follow,
  };
}
