import type { TerminalEmulator } from './emulator';
import type { CellPosition } from './grid';
import { applyKey, isSameEdit, parseEditKey, readEditState } from './line-edit';
import type { EditKey, EditState } from './line-edit';

export interface PredictedCell extends CellPosition {
  character: string;
}

export interface Prediction {
  cells: PredictedCell[];
  cursor: CellPosition;
}

interface PendingKey {
  key: EditKey;
  /** The input offset just past this key. */
  endOffset: number;
  /** Its echo is late, or will never come. */
  isOverdue: boolean;
}

/** Password prompts echo these in place of the typed character, so they prove nothing. */
const MASK_CHARACTERS = ['*', '•'];
/** Bounds the work per frame when the host stops answering. */
const MAX_PENDING_KEY_COUNT = 256;
const MAX_OVERDUE_KEY_COUNT = 4;

/**
 * Predicts the echo of keys that are still on their way to the host.
 *
 * A prediction is shown only after the host has echoed a character since the last key that cannot
 * be predicted. A program that hides its input therefore never has it drawn.
 */
export class EchoPredictor {
  private pendingKeys: PendingKey[] = [];
  /** The screen to which `pendingKeys` apply. */
  private base: EditState | null = null;
  /** The cell index of the first confirmed echo, which is taken as the end of the prompt. */
  private inputStartIndex: number | null = null;

  constructor(private readonly emulator: TerminalEmulator) {}

  get isEchoConfirmed(): boolean {
    return this.inputStartIndex !== null;
  }

  /** Records that `data` was typed, and that the input stream ends at `endOffset` with it. */
  handleInput(data: string, endOffset: number): void {
    const key = parseEditKey(data);
    if (!key || this.pendingKeys.length >= MAX_PENDING_KEY_COUNT) {
      this.reset();
      return;
    }
    if (this.pendingKeys.length === 0) {
      this.base = readEditState(this.emulator);
    }
    this.pendingKeys.push({ key, endOffset, isOverdue: false });
  }

  /** Compares the screen with the predictions. The host had received input up to `inputOffset`. */
  handleOutput(inputOffset: number): void {
    if (!this.base) {
      return;
    }
    const actual = readEditState(this.emulator);
    const echo = this.findEcho(this.base, actual, inputOffset);
    if (echo) {
      const echoedKeys = this.pendingKeys.splice(0, echo.end).slice(echo.start);
      // A character and a backspace also explain a screen on which nothing was echoed.
      const hasAdvanced = actual.cursorIndex > this.base.cursorIndex;
      if (hasAdvanced && echoedKeys.some(({ key }) => provesEcho(key))) {
        this.inputStartIndex ??= this.base.cursorIndex;
      }
    } else if (!isSameEdit(this.base, actual)) {
      this.inputStartIndex = null;
    }
    this.base = actual;
  }

  /** Input before `inputOffset` has had time to be echoed. A late echo can still confirm it. */
  handleEchoTimeout(inputOffset: number): void {
    const overdueKeys = this.pendingKeys.filter(
      ({ endOffset }) => endOffset <= inputOffset,
    );
    for (const pendingKey of overdueKeys) {
      pendingKey.isOverdue = true;
      this.inputStartIndex = null;
    }
    this.pendingKeys.splice(0, overdueKeys.length - MAX_OVERDUE_KEY_COUNT);
  }

  reset(): void {
    this.pendingKeys = [];
    this.base = null;
    this.inputStartIndex = null;
  }

  getPrediction(): Prediction | null {
    const { base, inputStartIndex } = this;
    const [firstKey] = this.pendingKeys;
    if (!base || inputStartIndex === null || !firstKey || firstKey.isOverdue) {
      return null;
    }
    const predicted = this.pendingKeys.reduce(
      (state, { key }) => applyKey(state, key, inputStartIndex),
      base,
    );
    const { cols } = this.emulator.size;
    const toPosition = (index: number): CellPosition => {
      const line = Math.floor(index / cols);
      return { line, col: index - line * cols };
    };
    const cells = predicted.cells.flatMap((character, index) =>
      character === (base.cells[index] ?? ' ')
        ? []
        : { ...toPosition(base.startIndex + index), character },
    );
    return { cells, cursor: toPosition(predicted.cursorIndex) };
  }

  /** Returns the run of pending keys that explains `actual`. Only overdue keys may precede it. */
  private findEcho(
    base: EditState,
    actual: EditState,
    inputOffset: number,
  ): { start: number; end: number } | null {
    const receivedKeys = this.pendingKeys.filter(
      ({ endOffset }) => endOffset <= inputOffset,
    );
    for (let start = 0; start < receivedKeys.length; start += 1) {
      let state = base;
      let end = start;
      for (let index = start; index < receivedKeys.length; index += 1) {
        state = applyKey(
          state,
          receivedKeys[index].key,
          this.inputStartIndex ?? base.startIndex,
        );
        end = isSameEdit(state, actual) ? index + 1 : end;
      }
      if (end > start) {
        return { start, end };
      }
      if (!receivedKeys[start].isOverdue) {
        break;
      }
    }
    return null;
  }
}

function provesEcho(key: EditKey): boolean {
  return key.kind === 'insert' && !MASK_CHARACTERS.includes(key.character);
}
