import type { TerminalEmulator } from './emulator';
import type { CellPosition, CellRange } from './grid';

/** The text of consecutive rows that the terminal wrapped. */
export class LogicalLine {
  readonly startLine: number;
  readonly endLine: number;
  readonly text: string;
  /** The index in `text` at which each row starts. */
  private readonly rowStarts: number[] = [];

  /** Reads the logical line that contains `line`, at most `maxRowCount` rows in each direction. */
  constructor(
    private readonly emulator: TerminalEmulator,
    line: number,
    maxRowCount = Infinity,
  ) {
    const minLine = Math.max(line - maxRowCount, emulator.firstLine);
    let startLine = line;
    while (startLine > minLine && emulator.getLine(startLine)?.isWrapped) {
      startLine -= 1;
    }
    let endLine = line;
    while (
      endLine < line + maxRowCount &&
      emulator.getLine(endLine + 1)?.isWrapped
    ) {
      endLine += 1;
    }
    let text = '';
    for (let row = startLine; row <= endLine; row += 1) {
      this.rowStarts.push(text.length);
      text += emulator.getLine(row)?.translateToString(true) ?? '';
    }
    this.startLine = startLine;
    this.endLine = endLine;
    this.text = text;
  }

  /** Returns the cells that hold `length` code units of `text`, from `index` on. */
  getRange(index: number, length: number): CellRange {
    const last = this.findCell(index + length - 1);
    const lastWidth =
      this.emulator.getLine(last.line)?.getCell(last.col)?.getWidth() ?? 1;
    return {
      start: this.findCell(index),
      end: { line: last.line, col: last.col + lastWidth },
    };
  }

  private findCell(index: number): CellPosition {
    let rowIndex = this.rowStarts.length - 1;
    while (this.rowStarts[rowIndex] > index) {
      rowIndex -= 1;
    }
    let remaining = index - this.rowStarts[rowIndex];
    const line = this.startLine + rowIndex;
    const bufferLine = this.emulator.getLine(line);
    const cell = this.emulator.createCell();
    let col = 0;
    while (bufferLine?.getCell(col, cell)) {
      // An empty cell reads as one space.
      remaining -= cell.getChars().length || 1;
      if (remaining < 0) {
        break;
      }
      col += cell.getWidth() || 1;
    }
    return { line, col };
  }
}
