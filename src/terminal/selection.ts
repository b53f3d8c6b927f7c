import type { TerminalEmulator } from './emulator';
import { clamp } from '../utils/math';
import { comparePositions, containsPosition } from './grid';
import type { CellPosition, CellRange } from './grid';
import { findLinkAt } from './links';
import { LogicalLine } from './logical-line';

const WORD = /[^\s"'`()[\]{}<>|,;\u2500-\u259f]+/g;
const MAX_WORD_ROW_COUNT = 12;

/** Selects the link or word at `position`, or that one cell if it holds neither. */
export function selectWord(
  emulator: TerminalEmulator,
  position: CellPosition,
): CellRange {
  const link = findLinkAt(emulator, position);
  if (link) {
    return link.range;
  }
  const line = new LogicalLine(emulator, position.line, MAX_WORD_ROW_COUNT);
  for (const match of line.text.matchAll(WORD)) {
    const range = line.getRange(match.index, match[0].length);
    if (containsPosition(range, position)) {
      return range;
    }
  }
  return { start: position, end: { ...position, col: position.col + 1 } };
}

export function selectAll(emulator: TerminalEmulator): CellRange {
  let line = emulator.lastLine;
  while (
    line > emulator.firstLine &&
    !emulator.getLine(line)?.translateToString(true)
  ) {
    line -= 1;
  }
  return {
    start: { line: emulator.firstLine, col: 0 },
    end: { line, col: emulator.size.cols },
  };
}

/** Moves one edge of `range` to `position`, unless it would meet or pass the other edge. */
export function moveSelectionEdge(
  emulator: TerminalEmulator,
  range: CellRange,
  edge: keyof CellRange,
  position: CellPosition,
): CellRange {
  const moved = {
    ...range,
    [edge]: {
      line: clamp(position.line, emulator.firstLine, emulator.lastLine),
      col: clamp(position.col, 0, emulator.size.cols),
    },
  };
  return comparePositions(moved.start, moved.end) < 0 ? moved : range;
}

/** Returns the text of `range`. Rows that the terminal wrapped are joined without a newline. */
export function getSelectedText(
  emulator: TerminalEmulator,
  { start, end }: CellRange,
): string {
  const parts: string[] = [];
  const firstLine = Math.max(start.line, emulator.firstLine);
  for (let line = firstLine; line <= end.line; line += 1) {
    const text =
      emulator
        .getLine(line)
        ?.translateToString(
          true,
          line === start.line ? start.col : 0,
          line === end.line ? end.col : undefined,
        ) ?? '';
    if (emulator.getLine(line + 1)?.isWrapped) {
      parts.push(text);
    } else {
      parts.push(text.trimEnd(), line < end.line ? '\n' : '');
    }
  }
  return parts.join('');
}
