import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { TextStyle as NativeTextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  createShapePath,
  getShapeOpacity,
} from '../../../terminal/box-drawing';
import type { CellMetrics } from '../../../terminal/box-drawing';
import type { Row, Run, TextStyle } from '../../../terminal/row-reader';
import { MONOSPACE_FONTS } from '../../../theme';

export interface GridMetrics extends CellMetrics {
  fontSize: number;
}

const DIM_OPACITY = 0.62;

function getFontFamily({ isBold, isItalic }: TextStyle): string {
  if (isBold) {
    return isItalic ? MONOSPACE_FONTS.boldItalic : MONOSPACE_FONTS.bold;
  }
  return isItalic ? MONOSPACE_FONTS.italic : MONOSPACE_FONTS.regular;
}

function getDecoration({
  isUnderlined,
  isStruck,
}: TextStyle): NativeTextStyle['textDecorationLine'] {
  if (isUnderlined) {
    return isStruck ? 'underline line-through' : 'underline';
  }
  return isStruck ? 'line-through' : 'none';
}

interface RunTextProps {
  run: Run;
  metrics: GridMetrics;
}

/** Each run is placed at its own column, so a glyph of another width shifts nothing after it. */
export function RunText({ run, metrics }: RunTextProps): ReactElement {
  const { cellWidth, rowHeight, fontSize } = metrics;
  const { style } = run;
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.run,
        run.kind === 'glyph' && styles.glyph,
        {
          // The spare cells keep the text from wrapping, and a glyph is centred between them.
          left: (run.col - (run.kind === 'glyph' ? 1 : 0)) * cellWidth,
          width: (run.width + 2) * cellWidth,
          fontSize,
          lineHeight: rowHeight,
          color: style.color,
          opacity: style.isDim ? DIM_OPACITY : undefined,
          fontFamily: getFontFamily(style),
          textDecorationLine: getDecoration(style),
        },
      ]}
    >
      {run.text}
    </Text>
  );
}

/** Joins the row's shapes into one path per colour and opacity. */
function createPaths(runs: Run[], metrics: GridMetrics): ReactElement[] {
  const paths = new Map<
    string,
    { d: string; fill: string; fillOpacity: number }
  >();
  for (const { kind, text, col, style } of runs) {
    if (kind === 'shape') {
      [...text].forEach((character, index) => {
        const fillOpacity =
          getShapeOpacity(character) * (style.isDim ? DIM_OPACITY : 1);
        const key = `${style.color} ${fillOpacity}`;
        const d =
          (paths.get(key)?.d ?? '') +
          createShapePath(character, col + index, metrics);
        paths.set(key, { d, fill: style.color, fillOpacity });
      });
    }
  }
  return [...paths].map(([key, props]) => <Path key={key} {...props} />);
}

interface TerminalRowProps {
  row: Row;
  metrics: GridMetrics;
}

export const TerminalRow = memo(function TerminalRowContent({
  row: { runs },
  metrics,
}: TerminalRowProps): ReactElement {
  const { cellWidth, rowHeight } = metrics;
  const paths = createPaths(runs, metrics);
  const label = runs.map(run => run.text).join('');
  return (
    <View
      accessible={label !== ''}
      aria-label={label}
      testID="terminal-row"
      style={{ height: rowHeight }}
    >
      {runs.map(
        ({ col, width, style: { background } }) =>
          background !== null && (
            <View
              key={`background-${col}`}
              style={[
                styles.background,
                {
                  left: col * cellWidth,
                  width: width * cellWidth + StyleSheet.hairlineWidth,
                  backgroundColor: background,
                },
              ]}
            />
          ),
      )}
      {paths.length > 0 && (
        <Svg width="100%" height={rowHeight} style={styles.run}>
          {paths}
        </Svg>
      )}
      {runs.map(
        run =>
          run.kind !== 'shape' && (
            <RunText key={run.col} run={run} metrics={metrics} />
          ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  run: {
    position: 'absolute',
    top: 0,
    includeFontPadding: false,
    writingDirection: 'ltr',
  },
  glyph: { textAlign: 'center' },
  background: { position: 'absolute', top: 0, bottom: 0 },
});
