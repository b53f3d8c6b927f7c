import type { IBufferCell } from '@xterm/headless';

import {
  formatRgb,
  TERMINAL_COLORS,
  TERMINAL_PALETTE,
} from '../theme/terminal-colors';
import { isDrawnCharacter } from './box-drawing';
import type { TerminalEmulator } from './emulator';
import { getColumnSpan } from './grid';
import type { ColumnSpan } from './grid';
import { findLinks, readLinkLine } from './links';
import type { TerminalLink } from './links';
import type { LogicalLine } from './logical-line';

export interface TextStyle {
  color: string;
  background: string | null;
  isBold: boolean;
  isItalic: boolean;
  isDim: boolean;
  isUnderlined: boolean;
  isStruck: boolean;
}

/**
 * Adjacent cells with one style. `text` is in the bundled font, `glyph` is one character whose
 * font may have another width, and `shape` is drawn as a path.
 */
export interface Run extends ColumnSpan {
  kind: 'text' | 'glyph' | 'shape';
  text: string;
  style: TextStyle;
}

export interface Row {
  line: number;
  runs: Run[];
}

/** Characters that the bundled font draws exactly one cell wide. */
const MONOSPACE_CHARACTER = /^[ -~\u00a0-\u00ac\u00ae-\u017e\u0410-\u044f]$/;
/** Output can pile any number of combining marks on one cell. */
const MAX_CELL_TEXT_LENGTH = 16;

export const DEFAULT_STYLE: TextStyle = {
  color: TERMINAL_COLORS.foreground,
  background: null,
  isBold: false,
  isItalic: false,
  isDim: false,
  isUnderlined: false,
  isStruck: false,
};
const LINK_STYLE: TextStyle = { ...DEFAULT_STYLE, isUnderlined: true };

function getColor(value: number, isRgb: boolean): string | null {
  return isRgb ? formatRgb(value) : (TERMINAL_PALETTE[value] ?? null);
}

/** A link is underlined only in plain text, so that a coloured prompt's directory is not. */
function readStyle(cell: IBufferCell, isLink: boolean): TextStyle {
  if (cell.isAttributeDefault()) {
    return isLink ? LINK_STYLE : DEFAULT_STYLE;
  }
  const color =
    getColor(cell.getFgColor(), cell.isFgRGB()) ?? TERMINAL_COLORS.foreground;
  const background = getColor(cell.getBgColor(), cell.isBgRGB());
  return {
    color: cell.isInverse()
      ? (background ?? TERMINAL_COLORS.background)
      : color,
    background: cell.isInverse() ? color : background,
    isBold: cell.isBold() !== 0,
    isItalic: cell.isItalic() !== 0,
    isDim: cell.isDim() !== 0,
    isUnderlined: cell.isUnderline() !== 0,
    isStruck: cell.isStrikethrough() !== 0,
  };
}

function isSameStyle(first: TextStyle, second: TextStyle): boolean {
  return (
    first === second ||
    (first.color === second.color &&
      first.background === second.background &&
      first.isBold === second.isBold &&
      first.isItalic === second.isItalic &&
      first.isDim === second.isDim &&
      first.isUnderlined === second.isUnderlined &&
      first.isStruck === second.isStruck)
  );
}

export function readCellText(cell: IBufferCell): string {
  const text = cell.getChars().slice(0, MAX_CELL_TEXT_LENGTH);
  return text === '' || cell.isInvisible() ? ' ' : text;
}

function getRunKind(text: string): Run['kind'] {
  if ((text.length === 1 && text <= '~') || MONOSPACE_CHARACTER.test(text)) {
    return 'text';
  }
  return isDrawnCharacter(text) ? 'shape' : 'glyph';
}

function readRuns(
  emulator: TerminalEmulator,
  line: number,
  links: TerminalLink[],
): Run[] {
  const bufferLine = emulator.getLine(line);
  const { cols } = emulator.size;
  const isLinkColumn = new Array<boolean>(cols).fill(false);
  for (const { range } of links) {
    const span = getColumnSpan(range, line, cols);
    if (span) {
      isLinkColumn.fill(true, span.col, span.col + span.width);
    }
  }
  const cell = emulator.createCell();
  const runs: Run[] = [];
  let col = 0;
  while (col < cols && bufferLine?.getCell(col, cell)) {
    const width = cell.getWidth() || 1;
    const text = readCellText(cell);
    const kind = getRunKind(text);
    const style = readStyle(cell, isLinkColumn[col]);
    const previous = runs[runs.length - 1];
    if (
      kind !== 'glyph' &&
      previous?.kind === kind &&
      previous.text.length === previous.width &&
      isSameStyle(previous.style, style)
    ) {
      previous.text += text;
      previous.width += width;
    } else {
      runs.push({ kind, col, width, text, style });
    }
    col += width;
  }
  const last = runs[runs.length - 1];
  if (last?.style === DEFAULT_STYLE && last.kind === 'text') {
    last.text = last.text.trimEnd();
    last.width = last.text.length;
  }
  return runs.filter(run => run.width > 0);
}

function isSameRow(first: Run[], second: Run[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (run, index) =>
        run.col === second[index].col &&
        run.text === second[index].text &&
        isSameStyle(run.style, second[index].style),
    )
  );
}

/** Reads rows for drawing. A row that has not changed is the same object as in the last read. */
export class RowReader {
  private rows = new Map<number, Row>();
  private layoutVersion = -1;
  /** Lines before this were in the scrollback at the last read, so they cannot have changed. */
  private screenTopLine = -Infinity;

  constructor(private readonly emulator: TerminalEmulator) {}

  readRows(firstLine: number, lastLine: number): Row[] {
    const { emulator } = this;
    const hasSameLayout = this.layoutVersion === emulator.layoutVersion;
    const rows: Row[] = [];
    let logicalLine: LogicalLine | undefined;
    let links: TerminalLink[] = [];
    const endLine = Math.min(lastLine, emulator.lastLine);
    for (
      let line = Math.max(firstLine, emulator.firstLine);
      line <= endLine;
      line += 1
    ) {
      const cached = this.rows.get(line);
      if (cached && hasSameLayout && line < this.screenTopLine) {
        rows.push(cached);
      } else {
        if (!logicalLine || line > logicalLine.endLine) {
          logicalLine = readLinkLine(emulator, line);
          links = findLinks(logicalLine);
        }
        const runs = readRuns(emulator, line, links);
        rows.push(
          cached && isSameRow(cached.runs, runs) ? cached : { line, runs },
        );
      }
    }
    this.rows = new Map(rows.map(row => [row.line, row]));
    this.layoutVersion = emulator.layoutVersion;
    this.screenTopLine = emulator.screenTopLine;
    return rows;
  }
}
