import { createEmulator } from '../../test/terminal-helpers';
import { findMatches, MAX_MATCH_COUNT } from './search';

test('finds matches newest first, ignoring case and wrapping', async () => {
  const { emulator, write } = createEmulator({ cols: 10, rows: 5 });
  await write('Error\r\n1234567error');

  expect(findMatches(emulator, 'ERROR')).toEqual([
    { start: { line: 1, col: 7 }, end: { line: 2, col: 2 } },
    { start: { line: 0, col: 0 }, end: { line: 0, col: 5 } },
  ]);
});

test('takes the query literally', async () => {
  const { emulator, write } = createEmulator();
  await write('abc a.c');

  expect(findMatches(emulator, 'a.c')).toMatchObject([{ start: { col: 4 } }]);
});

test('limits the number of matches', async () => {
  const { emulator, write } = createEmulator();
  await write('x'.repeat(5000));

  expect(findMatches(emulator, 'x')).toHaveLength(MAX_MATCH_COUNT);
});
