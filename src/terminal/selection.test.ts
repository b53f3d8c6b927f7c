import { createEmulator } from '../../test/terminal-helpers';
import {
  getSelectedText,
  moveSelectionEdge,
  selectAll,
  selectWord,
} from './selection';

test('copies a wrapped line of 300 characters without a newline', async () => {
  const { emulator, write } = createEmulator();
  const text = 'wrapped l '.repeat(29) + '0123456789';
  await write(text);

  expect(getSelectedText(emulator, selectAll(emulator))).toBe(text);
});

test('copies separate lines with newlines and without their padding', async () => {
  const { emulator, write } = createEmulator();
  await write('one   \r\n\r\ntwo\r\n');

  expect(getSelectedText(emulator, selectAll(emulator))).toBe('one\n\ntwo');
});

test('selects a word that wraps and follows wide characters', async () => {
  const { emulator, write } = createEmulator({ cols: 10, rows: 5 });
  await write('日本語 wrapping end');

  expect(
    getSelectedText(emulator, selectWord(emulator, { line: 1, col: 0 })),
  ).toBe('wrapping');
});

test('an edge does not pass the other edge', () => {
  const { emulator } = createEmulator();
  const range = { start: { line: 1, col: 2 }, end: { line: 1, col: 5 } };

  expect(moveSelectionEdge(emulator, range, 'end', { line: 0, col: 9 })).toBe(
    range,
  );
});
