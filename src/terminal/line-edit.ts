/** A model of what a line editor does with a key. Cells are indexed as `line * cols + col`. */
import type { TerminalEmulator } from './emulator';

export type EditKey =
  | { kind: 'insert'; character: string }
  | { kind: 'backspace' | 'left' | 'right' };

export interface EditState {
  /** The index of `cells[0]`. */
  startIndex: number;
  cells: string[];
  cursorIndex: number;
}

/** Latin, Greek and Cyrillic characters, which take exactly one cell. */
const NARROW_CHARACTER = /^[ -~\u00a1-\u00ac\u00ae-\u02af\u0391-\u0481]$/;
const EDIT_KEYS = new Map<string, EditKey>([
  ['\x7f', { kind: 'backspace' }],
  ['\x1b[D', { kind: 'left' }],
  ['\x1bOD', { kind: 'left' }],
  ['\x1b[C', { kind: 'right' }],
  ['\x1bOC', { kind: 'right' }],
]);

export function parseEditKey(data: string): EditKey | undefined {
  return NARROW_CHARACTER.test(data)
    ? { kind: 'insert', character: data }
    : EDIT_KEYS.get(data);
}

/** Reads the cursor's row, the row above it, and the row into which it wraps. */
export function readEditState(emulator: TerminalEmulator): EditState {
  const { cols } = emulator.size;
  const { line, col } = emulator.cursor;
  const lastLine = emulator.getLine(line + 1)?.isWrapped ? line + 1 : line;
  const cell = emulator.createCell();
  const cells: string[] = [];
  for (let row = line - 1; row <= lastLine; row += 1) {
    const bufferLine = emulator.getLine(row);
    for (let column = 0; column < cols; column += 1) {
      cells.push(bufferLine?.getCell(column, cell)?.getChars() || ' ');
    }
  }
  return {
    startIndex: (line - 1) * cols,
    cells,
    cursorIndex: line * cols + col,
  };
}

/** Two blanks end the edited text. What follows, such as a right prompt, does not move. */
function findTextEnd(cells: string[], from: number): number {
  let end = from;
  while ((cells[end] ?? ' ') !== ' ' || (cells[end + 1] ?? ' ') !== ' ') {
    end += 1;
  }
  return end;
}

/** Returns `state` after `key`. The cursor never moves before `minIndex`. */
export function applyKey(
  state: EditState,
  key: EditKey,
  minIndex: number,
): EditState {
  const cursor = state.cursorIndex - state.startIndex;
  const textEnd = findTextEnd(state.cells, cursor);
  const canMoveLeft = state.cursorIndex > minIndex && cursor > 0;
  const cells = [...state.cells];
  let distance = 0;
  if (key.kind === 'insert') {
    cells.splice(textEnd, 1);
    cells.splice(cursor, 0, key.character);
    distance = 1;
  } else if (key.kind === 'backspace' && canMoveLeft) {
    cells.splice(textEnd, 0, ' ');
    cells.splice(cursor - 1, 1);
    distance = -1;
  } else if (key.kind === 'left' && canMoveLeft) {
    distance = -1;
  } else if (key.kind === 'right' && cursor < textEnd) {
    distance = 1;
  }
  return { ...state, cells, cursorIndex: state.cursorIndex + distance };
}

/** Compares the cursors and the text before them. A shell may draw suggestions after the cursor. */
export function isSameEdit(first: EditState, second: EditState): boolean {
  const start = Math.max(first.startIndex, second.startIndex);
  const getText = ({ cells, startIndex, cursorIndex }: EditState): string =>
    cells.slice(start - startIndex, cursorIndex - startIndex).join('');
  return (
    first.cursorIndex === second.cursorIndex &&
    getText(first) === getText(second)
  );
}
