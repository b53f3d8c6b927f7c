import { clamp } from '../utils/math';

export interface GridSize {
  cols: number;
  rows: number;
}

/** `line` is an absolute line number: it stays with its text as the scrollback is trimmed. */
export interface CellPosition {
  line: number;
  col: number;
}

/** Cells in reading order, from `start` up to but excluding `end`. */
export interface CellRange {
  start: CellPosition;
  end: CellPosition;
}

export interface ColumnSpan {
  col: number;
  width: number;
}

const MIN_SIZE: GridSize = { cols: 2, rows: 1 };
const MAX_SIZE: GridSize = { cols: 500, rows: 300 };

/** Returns the nearest size that the protocol accepts. */
export function clampGridSize({ cols, rows }: GridSize): GridSize {
  return {
    cols: clamp(Math.floor(cols) || 0, MIN_SIZE.cols, MAX_SIZE.cols),
    rows: clamp(Math.floor(rows) || 0, MIN_SIZE.rows, MAX_SIZE.rows),
  };
}

export function isSameSize(first: GridSize, second: GridSize): boolean {
  return first.cols === second.cols && first.rows === second.rows;
}

export function comparePositions(
  first: CellPosition,
  second: CellPosition,
): number {
  return first.line - second.line || first.col - second.col;
}

export function containsPosition(
  range: CellRange,
  position: CellPosition,
): boolean {
  return (
    comparePositions(range.start, position) <= 0 &&
    comparePositions(position, range.end) < 0
  );
}

/** Returns the columns of `line` that `range` covers, or null if there are none. */
export function getColumnSpan(
  { start, end }: CellRange,
  line: number,
  cols: number,
): ColumnSpan | null {
  if (line < start.line || line > end.line) {
    return null;
  }
  const col = line === start.line ? start.col : 0;
  const width = (line === end.line ? end.col : cols) - col;
  return width > 0 ? { col, width } : null;
}
