import './navigator-polyfill';

import { Terminal } from '@xterm/headless';
import type { IBufferCell, IBufferLine, IMarker } from '@xterm/headless';

import { encodeUtf8 } from '../utils/bytes';
import { loadCharacterWidths } from './character-widths';
import { isSameSize } from './grid';
import type { CellPosition, GridSize } from './grid';
import {
  answerColorQueries,
  discardUnusedStrings,
  trackExtraModes,
  watchClipboardWrites,
} from './parser-hooks';
import type { ExtraModes } from './parser-hooks';
import { ignoreUnclampedCounts, RepeatCountClamp } from './repeat-counts';

export const SCROLLBACK_LINE_COUNT = 10_000;

const MAX_ECHO_SIZE = 256;
/** xterm yields to other work only between writes, and a few bytes can rewrite the screen. */
const MAX_WRITE_SIZE = 512;
const CANCEL_SEQUENCE = '\x18';
const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
const RESET_MODES = '\x1b[!p\x1b[?1000l\x1b[?1006l';

/** Side effects of output. Replayed output has none. */
export interface EmulatorEffects {
  onReply(data: string): void;
  onBell(): void;
  onClipboardWrite(text: string): void;
}

export interface OutputChunk {
  data: Uint8Array | string;
  /** The size that `data` was written for. The emulator takes it before parsing. */
  size?: GridSize;
  isReplay?: boolean;
}

export type TerminalModes = Terminal['modes'] & ExtraModes;

interface QueuedWrite {
  /** Called when every earlier write has been parsed. */
  createChunk(): OutputChunk;
  onParsed(): void;
}

function splitIntoWrites(data: Uint8Array): Uint8Array[] {
  const writes = [];
  for (let start = 0; start < data.length; start += MAX_WRITE_SIZE) {
    writes.push(data.subarray(start, start + MAX_WRITE_SIZE));
  }
  return writes;
}

/** The terminal's state, addressed by absolute line numbers. */
export class TerminalEmulator {
  /** Absolute number of the oldest line in the buffer. */
  firstLine = 0;
  /** Changes whenever lines in the scrollback may have changed. */
  layoutVersion = 0;
  /** The line that the user is reading. It keeps its number through a reflow. */
  readingLine: number | null = null;

  private readonly terminal: Terminal;
  private readonly extraModes: ExtraModes;
  private readonly queue: QueuedWrite[] = [];
  private readonly countClamp = new RepeatCountClamp();
  private isReplaying = false;
  private trimMarker: { marker: IMarker; index: number } | null = null;

  constructor(size: GridSize, effects: EmulatorEffects) {
    this.terminal = new Terminal({
      ...size,
      scrollback: SCROLLBACK_LINE_COUNT,
      allowProposedApi: true,
      logLevel: 'off',
    });
    loadCharacterWidths(this.terminal);
    const { parser, buffer } = this.terminal;
    ignoreUnclampedCounts(this.terminal);
    discardUnusedStrings(parser);
    answerColorQueries(this.terminal);
    this.extraModes = trackExtraModes(parser);
    watchClipboardWrites(parser, text => {
      if (!this.isReplaying) {
        effects.onClipboardWrite(text);
      }
    });
    this.terminal.onData(data => {
      if (!this.isReplaying && data !== '') {
        effects.onReply(data);
      }
    });
    this.terminal.onBell(() => {
      if (!this.isReplaying) {
        effects.onBell();
      }
    });
    // A frame can be drawn whenever xterm yields, also in the middle of a chunk.
    this.terminal.onWriteParsed(() => this.countTrimmedLines());
    buffer.onBufferChange(() => {
      this.layoutVersion += 1;
    });
  }

  get size(): GridSize {
    return { cols: this.terminal.cols, rows: this.terminal.rows };
  }

  get modes(): TerminalModes {
    return { ...this.terminal.modes, ...this.extraModes };
  }

  get isAlternateScreen(): boolean {
    return this.terminal.buffer.active.type === 'alternate';
  }

  /** The first line below the scrollback. */
  get screenTopLine(): number {
    return this.firstLine + this.terminal.buffer.active.baseY;
  }

  get lastLine(): number {
    return this.screenTopLine + this.terminal.rows - 1;
  }

  /** `col` equals the column count while a wrap is pending. */
  get cursor(): CellPosition {
    const { cursorX, cursorY } = this.terminal.buffer.active;
    return { line: this.screenTopLine + cursorY, col: cursorX };
  }

  getLine(line: number): IBufferLine | undefined {
    // xterm's buffer is circular, and answers an index out of range with another line.
    return line < this.firstLine || line > this.lastLine
      ? undefined
      : this.terminal.buffer.active.getLine(line - this.firstLine);
  }

  /** Returns a cell to pass to `IBufferLine.getCell`, which then allocates nothing. */
  createCell(): IBufferCell {
    return this.terminal.buffer.active.getNullCell();
  }

  write(chunk: OutputChunk, onParsed: () => void): void {
    this.enqueue({ createChunk: () => chunk, onParsed });
  }

  /** Marks discarded output with `label`, then continues in the state that `modes` sets. */
  writeGap(label: string, modes: string, onParsed: () => void): void {
    const createChunk = (): OutputChunk => ({
      data: [
        CANCEL_SEQUENCE,
        this.isAlternateScreen ? LEAVE_ALTERNATE_SCREEN : '',
        RESET_MODES,
        `\r\n\x1b[2;3m── ${label} ──\x1b[m\r\n`,
        modes,
      ].join(''),
      isReplay: true,
    });
    this.enqueue({ createChunk, onParsed });
  }

  dispose(): void {
    this.queue.length = 0;
    this.terminal.dispose();
  }

  private enqueue(write: QueuedWrite): void {
    this.queue.push(write);
    if (this.queue.length === 1) {
      this.parseNext();
    }
  }

  /** xterm gets one chunk at a time, so that a resize falls between the right two bytes. */
  private parseNext(): void {
    const write = this.queue[0];
    const { data, size, isReplay = false } = write.createChunk();
    this.isReplaying = isReplay;
    if (size && !isSameSize(size, this.size)) {
      this.resize(size);
    }
    if (data.length <= MAX_ECHO_SIZE) {
      // After user input, xterm parses the next write at once instead of on a timer.
      this.terminal.input('');
    }
    const bytes = typeof data === 'string' ? encodeUtf8(data) : data;
    const writes = this.countClamp
      .clampCounts(bytes, this.size)
      .flatMap(splitIntoWrites);
    const lastWrite = writes.pop() ?? '';
    writes.forEach(part => this.terminal.write(part));
    this.terminal.write(lastWrite, () => {
      if (this.queue[0] !== write) {
        return;
      }
      this.countTrimmedLines();
      write.onParsed();
      this.queue.shift();
      if (this.queue.length > 0) {
        this.parseNext();
      }
    });
  }

  /** xterm has no trim event, but moves a marker up by the number of lines trimmed. */
  private countTrimmedLines(): void {
    if (this.isAlternateScreen) {
      return;
    }
    if (this.trimMarker) {
      const { marker, index } = this.trimMarker;
      this.firstLine += index - marker.line;
    }
    this.placeTrimMarker();
  }

  private placeTrimMarker(): void {
    this.trimMarker?.marker.dispose();
    // Erasing a line disposes of its markers, so the marker goes in the scrollback.
    const marker = this.markLine(this.screenTopLine - 1);
    this.trimMarker = marker ? { marker, index: marker.line } : null;
  }

  private markLine(line: number): IMarker | undefined {
    return this.getLine(line)
      ? this.terminal.registerMarker(line - this.cursor.line)
      : undefined;
  }

  private findLogicalStart(line: number): number {
    let start = line;
    while (start > this.firstLine && this.getLine(start)?.isWrapped) {
      start -= 1;
    }
    return start;
  }

  private resize({ cols, rows }: GridSize): void {
    // A line editor redraws its own line, and expects the terminal to have left it alone.
    const reflowsCursorLine =
      cols !== this.terminal.cols &&
      !this.isAlternateScreen &&
      !this.terminal.modes.bracketedPasteMode;
    const cursorStart = this.findLogicalStart(this.cursor.line);
    const cursorOffset =
      (this.cursor.line - cursorStart) * this.terminal.cols + this.cursor.col;
    const cursorMarker = this.markLine(cursorStart);
    const anchorLine = this.findLogicalStart(
      this.readingLine ?? this.screenTopLine,
    );
    const anchorMarker = this.markLine(anchorLine);

    this.terminal.options.reflowCursorLine = reflowsCursorLine;
    this.terminal.resize(cols, rows);

    if (anchorMarker && !anchorMarker.isDisposed) {
      this.firstLine = anchorLine - anchorMarker.line;
    }
    if (reflowsCursorLine && cursorMarker && !cursorMarker.isDisposed) {
      // xterm reflows the cursor's line but does not move the cursor with its text.
      this.moveCursor({
        line:
          this.firstLine + cursorMarker.line + Math.floor(cursorOffset / cols),
        col: cursorOffset % cols,
      });
    }
    anchorMarker?.dispose();
    cursorMarker?.dispose();
    this.placeTrimMarker();
    this.layoutVersion += 1;
  }

  private moveCursor({ line, col }: CellPosition): void {
    if (line !== this.cursor.line || col !== this.cursor.col) {
      const row = Math.max(line - this.screenTopLine, 0);
      this.terminal.write(`\x1b[${row + 1};${col + 1}H`);
    }
  }
}
