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
}

/** Password prompts echo these in place of the typed character, so they prove nothing. */
const MASK_CHARACTERS = ['*', '•'];
/** Bounds the work per frame when the host stops answering. */
const MAX_PENDING_KEY_COUNT = 256;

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
    this.pendingKeys.push({ key, endOffset });
  }

  /** Compares the screen with the predictions. The host had received input up to `inputOffset`. */
  handleOutput(inputOffset: number): void {
    if (!this.base) {
      return;
    }
    const actual = readEditState(this.emulator);
    const echoedCount = this.countEchoedKeys(this.base, actual, inputOffset);
    if (echoedCount === null) {
      this.inputStartIndex = null;
    } else {
      const echoedKeys = this.pendingKeys.splice(0, echoedCount);
      if (echoedKeys.some(({ key }) => provesEcho(key))) {
        this.inputStartIndex ??= this.base.cursorIndex;
      }
    }
    this.base = actual;
  }

  /** Input before `inputOffset` has had time to be echoed, so what is still pending was wrong. */
  handleEchoTimeout(inputOffset: number): void {
    const expired = this.pendingKeys.filter(
      ({ endOffset }) => endOffset <= inputOffset,
    );
    if (expired.length > 0) {
      this.pendingKeys.splice(0, expired.length);
      this.inputStartIndex = null;
    }
  }

  reset(): void {
    this.pendingKeys = [];
    this.base = null;
    this.inputStartIndex = null;
  }

  getPrediction(): Prediction | null {
    const { base, inputStartIndex } = this;
    if (!base || inputStartIndex === null || this.pendingKeys.length === 0) {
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

  /** Returns how many pending keys explain `actual`, or null if no number of them does. */
  private countEchoedKeys(
    base: EditState,
    actual: EditState,
    inputOffset: number,
  ): number | null {
    let state = base;
    let echoedCount = isSameEdit(state, actual) ? 0 : null;
    for (const [index, { key, endOffset }] of this.pendingKeys.entries()) {
      if (endOffset > inputOffset) {
        break;
      }
      state = applyKey(state, key, this.inputStartIndex ?? base.startIndex);
      if (isSameEdit(state, actual)) {
        echoedCount = index + 1;
      }
    }
    return echoedCount;
  }
}

function provesEcho(key: EditKey): boolean {
  return key.kind === 'insert' && !MASK_CHARACTERS.includes(key.character);
}
