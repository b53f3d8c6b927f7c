import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { getColumnSpan } from '../../../terminal/grid';
import type { CellPosition, CellRange } from '../../../terminal/grid';
import { DEFAULT_STYLE, readCellText } from '../../../terminal/row-reader';
import type { Row } from '../../../terminal/row-reader';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { TERMINAL_COLORS } from '../../../theme/terminal-colors';
import { RunText } from './TerminalRow';
import type { GridMetrics } from './TerminalRow';

/** The rows that are drawn. Overlays are placed relative to the first. */
export interface DrawnRows {
  rows: Row[];
  cols: number;
  metrics: GridMetrics;
}

const CURSOR_THICKNESS = 2;

function getCellStyle(
  { rows, metrics }: DrawnRows,
  { line, col }: CellPosition,
  width: number,
): ViewStyle {
  return {
    position: 'absolute',
    top: (line - rows[0].line) * metrics.rowHeight,
    left: col * metrics.cellWidth,
    width: width * metrics.cellWidth,
    height: metrics.rowHeight,
  };
}

interface HighlightProps {
  drawn: DrawnRows;
  range: CellRange;
  kind: 'selection' | 'match' | 'currentMatch';
}

export function Highlight({
  drawn,
  range,
  kind,
}: HighlightProps): ReactElement[] {
  return drawn.rows.flatMap(({ line }) => {
    const span = getColumnSpan(range, line, drawn.cols);
    return span ? (
      <View
        key={line}
        style={[
          getCellStyle(drawn, { line, col: span.col }, span.width),
          styles[kind],
        ]}
      />
    ) : (
      []
    );
  });
}

interface CellProps {
  drawn: DrawnRows;
  position: CellPosition;
  text: string;
  width: number;
  color: string;
  backgroundColor: string;
  testID: string;
}

function Cell({
  drawn,
  position,
  text,
  width,
  color,
  backgroundColor,
  testID,
}: CellProps): ReactElement {
  const style = { ...DEFAULT_STYLE, color };
  return (
    <View
      aria-hidden
      testID={testID}
      style={[getCellStyle(drawn, position, width), { backgroundColor }]}
    >
      <RunText
        run={{ kind: 'glyph', col: 0, width, text, style }}
        metrics={drawn.metrics}
      />
    </View>
  );
}

interface CursorProps {
  drawn: DrawnRows;
  viewer: TerminalViewer;
}

/** Draws the predicted characters and the cursor. */
export function Cursor({ drawn, viewer }: CursorProps): ReactElement {
  const { emulator } = viewer;
  const { isCursorVisible, cursorShape } = emulator.modes;
  const prediction = viewer.getPrediction();
  const { line, col } = prediction?.cursor ?? emulator.cursor;
  const position = { line, col: Math.min(col, drawn.cols - 1) };
  const cell = emulator.getLine(line)?.getCell(position.col);
  const width = cell?.getWidth() || 1;
  const predictedCell = prediction?.cells.find(
    other => other.line === line && other.col === col,
  );
  const isDrawn =
    isCursorVisible &&
    viewer.channel.acceptsInput &&
    drawn.rows.some(row => row.line === line);
  return (
    <>
      {prediction?.cells.map(({ character, ...cellPosition }) => (
        <Cell
          key={`${cellPosition.line}:${cellPosition.col}`}
          drawn={drawn}
          position={cellPosition}
          text={character}
          width={1}
          color={TERMINAL_COLORS.foreground}
          backgroundColor={TERMINAL_COLORS.background}
          testID="terminal-prediction"
        />
      ))}
      {isDrawn && cursorShape === 'block' && (
        <Cell
          drawn={drawn}
          position={position}
          text={predictedCell?.character ?? (cell && readCellText(cell)) ?? ''}
          width={width}
          color={TERMINAL_COLORS.background}
          backgroundColor={TERMINAL_COLORS.cursor}
          testID="terminal-cursor"
        />
      )}
      {isDrawn && cursorShape !== 'block' && (
        <View
          testID="terminal-cursor"
          style={[getCellStyle(drawn, position, width), styles[cursorShape]]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { backgroundColor: TERMINAL_COLORS.selection },
  match: { backgroundColor: TERMINAL_COLORS.match, borderRadius: 2 },
  currentMatch: {
    backgroundColor: TERMINAL_COLORS.match,
    borderRadius: 2,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: TERMINAL_COLORS.currentMatch,
  },
  bar: {
    borderLeftWidth: CURSOR_THICKNESS,
    borderColor: TERMINAL_COLORS.cursor,
  },
  underline: {
    borderBottomWidth: CURSOR_THICKNESS,
    borderColor: TERMINAL_COLORS.cursor,
  },
});
