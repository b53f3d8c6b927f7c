import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { MONOSPACE_FONTS, MONOSPACE_WIDTH_RATIO } from '../../../theme';
import type { GridMetrics } from '../components/TerminalRow';
import { useFontSize } from './useFontSize';

interface Grid {
  metrics: GridMetrics;
  rowCount: number;
  /** Invisible text that measures the font. */
  probe: ReactElement;
  handleLayout(event: LayoutChangeEvent): void;
}

const LINE_HEIGHT_RATIO = 1.42;
const PROBE_TEXT = '0'.repeat(100);
/** The keyboard and a pinch change the layout in many steps, and each resize redraws a program. */
const RESIZE_DELAY_MS = 120;

/** Fits `viewer` to the view, and keeps it attached while the view is mounted. */
export function useGrid(viewer: TerminalViewer): Grid {
  const [fontSize] = useFontSize();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  // Android rounds font sizes and glyph advances, so the font's nominal ratio is only a first guess.
  const [widthRatio, setWidthRatio] = useState(MONOSPACE_WIDTH_RATIO);
  const metrics = useMemo(
    () => ({
      fontSize,
      cellWidth: fontSize * widthRatio,
      rowHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    }),
    [fontSize, widthRatio],
  );
  const cols = Math.floor((layout?.width ?? 0) / metrics.cellWidth);
  const rows = Math.floor((layout?.height ?? 0) / metrics.rowHeight);

  useEffect(() => {
    if (layout === null) {
      return;
    }
    if (viewer.channel.state.get().phase === 'connecting') {
      viewer.resize({ cols, rows });
      viewer.channel.attach();
    } else {
      const timer = setTimeout(
        () => viewer.resize({ cols, rows }),
        RESIZE_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [viewer, layout, cols, rows]);
  useEffect(() => () => viewer.channel.detach(), [viewer]);

  const probe = (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.probe, { fontSize }]}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.width > 0) {
          setWidthRatio(
            nativeEvent.layout.width / PROBE_TEXT.length / fontSize,
          );
        }
      }}
    >
      {PROBE_TEXT}
    </Text>
  );
  return {
    metrics,
    rowCount: rows,
    probe,
    handleLayout: ({ nativeEvent }) => {
      // A screen that another one covers may be laid out with no size.
      if (nativeEvent.layout.width > 0) {
        setLayout(nativeEvent.layout);
      }
    },
  };
}

const styles = StyleSheet.create({
  probe: { alignSelf: 'flex-start', fontFamily: MONOSPACE_FONTS.regular },
});
