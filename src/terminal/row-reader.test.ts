import { createEmulator } from '../../test/terminal-helpers';
import { createShapePath } from './box-drawing';
import { RowReader } from './row-reader';

async function readRuns(output: string) {
  const { emulator, write } = createEmulator();
  await write(output);
  return new RowReader(emulator).readRows(0, 0)[0].runs;
}

test('places the text after an emoji at its own column', async () => {
  expect(await readRuns('a👻b')).toMatchObject([
    { text: 'a', col: 0 },
    { text: '👻', col: 1, width: 2 },
    { text: 'b', col: 3 },
  ]);
});

test('reads true colour and attributes', async () => {
  const [{ style }] = await readRuns('\x1b[1;3;4;38;2;1;2;3;48;5;196mx');

  expect(style).toMatchObject({
    color: '#010203',
    background: '#ff0000',
    isBold: true,
    isItalic: true,
    isUnderlined: true,
  });
});

test('does not draw concealed text', async () => {
  const runs = await readRuns('\x1b[8msecret');

  expect(runs.map(run => run.text.trim())).toEqual(['']);
});

test('underlines a link', async () => {
  const runs = await readRuns('see /etc/hosts now');

  expect(runs.filter(run => run.style.isUnderlined)).toMatchObject([
    { text: '/etc/hosts' },
  ]);
});

test('returns a new object only for the row that changed', async () => {
  const { emulator, write } = createEmulator();
  const reader = new RowReader(emulator);
  await write('first\r\nsecond');
  const before = reader.readRows(0, 1);

  await write('!');
  const after = reader.readRows(0, 1);

  expect(after.map((row, index) => row === before[index])).toEqual([
    true,
    false,
  ]);
});

test('draws a vertical line from the top of its cell to the bottom', () => {
  expect(createShapePath('│', 0, { cellWidth: 8, rowHeight: 16 })).toBe(
    'M4 0H5V9H4ZM4 8H5V16H4Z',
  );
});
