import {
  createEmulator,
  createSequence,
  getRowTexts,
} from '../../test/terminal-helpers';
import { MAX_COMBINING_MARK_COUNT } from './character-widths';
import { SCROLLBACK_LINE_COUNT } from './emulator';

test('joins a character that arrives in two messages', async () => {
  const { emulator, write } = createEmulator();

  await write(Uint8Array.of(0xe2));
  await write(Uint8Array.of(0x94, 0x80));

  expect(getRowTexts(emulator)).toEqual(['─']);
});

test('advances four cells for a, an emoji and b', async () => {
  const { emulator, write } = createEmulator();

  await write('a👻b');

  expect(emulator.cursor.col).toBe(4);
});

test.each(['', '\r\n'])(
  'reflows 100 characters followed by %j from 80 to 40 to 80 columns',
  async ending => {
    const { emulator, write, resize } = createEmulator();
    const text = '0123456789'.repeat(10);
    await write(text + ending);
    const layouts = [getRowTexts(emulator)];

    for (const cols of [40, 80]) {
      await resize(cols);
      layouts.push(getRowTexts(emulator));
    }

    expect(layouts.map(rows => rows.length)).toEqual([2, 3, 2]);
    expect(layouts.map(rows => rows.join(''))).toEqual([text, text, text]);
  },
);

test('continues an unfinished line after a reflow', async () => {
  const { emulator, write, resize } = createEmulator();
  await write('x'.repeat(70));

  await resize(40);
  await write('y');

  expect(getRowTexts(emulator).join('')).toBe(`${'x'.repeat(70)}y`);
});

test('keeps the number of a line while the scrollback is trimmed', async () => {
  const { emulator, write } = createEmulator();

  await write(createSequence(0, 9999));
  await write(createSequence(10_000, 12_999));

  expect(emulator.firstLine).toBeGreaterThan(0);
  expect(emulator.getLine(5000)?.translateToString(true)).toBe('5000');
});

test('keeps the number of the line being read through a reflow', async () => {
  const { emulator, write, resize } = createEmulator();
  await write(`${'x'.repeat(70)}\r\n`.repeat(50) + createSequence(50, 200));
  emulator.readingLine = 100;

  await resize(40);

  expect(emulator.getLine(100)?.translateToString(true)).toBe('100');
});

test('bounds the buffer for a very long line', async () => {
  const { emulator, write } = createEmulator();

  await write('x'.repeat(1_000_000));

  expect(getRowTexts(emulator)).toHaveLength(SCROLLBACK_LINE_COUNT + 24);
});

test.each([...'LMST'])(
  'clears the screen for CSI 2147483647 %s',
  async final => {
    const { emulator, write } = createEmulator();

    await write(`one\r\ntwo\x1b[H\x1b[2147483647${final}x`);

    expect(getRowTexts(emulator)).toEqual(['x']);
  },
);

test.each([
  ['I', 79],
  ['Z', 0],
  ['b', 1001 % 80],
])('clamps CSI 2147483647 %s to column %d', async (final, expected) => {
  const { emulator, write } = createEmulator();

  await write(`a\x1b[2147483647${final}`);

  expect(emulator.cursor.col).toBe(expected);
});

test('clamps a count that arrives in two messages', async () => {
  const { emulator, write } = createEmulator();

  await write('one\x1b[H\x1b[99');

  await write('99Mx');

  expect(getRowTexts(emulator)).toEqual(['x']);
});

test('ignores a huge count in a malformed command', async () => {
  const { emulator, write } = createEmulator();

  await write('a\x1b[2147483647;1Sb');

  expect(getRowTexts(emulator)).toEqual(['ab']);
});

test('limits the combining marks of one cell', async () => {
  const { emulator, write } = createEmulator();

  await write(`a${'\u0301'.repeat(100)}`);

  expect(emulator.getLine(0)?.getCell(0)?.getChars()).toBe(
    `a${'\u0301'.repeat(MAX_COMBINING_MARK_COUNT)}`,
  );
});

test('answers a query and rings for live output', async () => {
  const { effects, write } = createEmulator();

  await write('\x1b[6n\x07');

  expect(effects.onReply.mock.calls).toEqual([['\x1b[1;1R']]);
  expect(effects.onBell).toHaveBeenCalledTimes(1);
});

test('replayed output sends nothing, rings nothing and copies nothing', async () => {
  const { effects, write } = createEmulator();

  await write('\x1b[6n\x07\x1b]11;?\x07\x1b]52;c;aGk=\x07', { isReplay: true });

  expect(Object.values(effects).flatMap(mock => mock.mock.calls)).toEqual([]);
});

test('reports a dark background', async () => {
  const { effects, write } = createEmulator();

  await write('\x1b]11;?\x07');

  expect(effects.onReply).toHaveBeenCalledWith(
    '\x1b]11;rgb:1111/1111/1313\x1b\\',
  );
});

test('does not answer a request to read the clipboard', async () => {
  const { effects, write } = createEmulator();

  await write('\x1b]52;c;?\x07');

  expect(effects.onReply).not.toHaveBeenCalled();
  expect(effects.onClipboardWrite).not.toHaveBeenCalled();
});

test('marks a gap, and takes the modes that follow it', async () => {
  const { emulator, write } = createEmulator();
  await write('before\x1b[?1049h\x1b[?1000h\x1b[3');

  await new Promise<void>(resolve =>
    emulator.writeGap('lost', '\x1b[?1h', resolve),
  );

  expect(getRowTexts(emulator)).toEqual(['before', '── lost ──']);
  expect(emulator.modes).toMatchObject({
    mouseTrackingMode: 'none',
    applicationCursorKeysMode: true,
  });
});
