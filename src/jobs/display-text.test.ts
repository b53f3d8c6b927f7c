import { getOutputLines, splitHiddenCharacters } from './display-text';

function getCodePoints(text: string): string[] {
  return splitHiddenCharacters(text)
    .filter(segment => segment.isCodePoint)
    .map(segment => segment.text);
}

test.each([
  ['a right-to-left override', '\u202e', 'U+202E'],
  ['an isolate', '\u2066', 'U+2066'],
  ['a carriage return', '\r', 'U+000D'],
  ['an escape', '\x1b', 'U+001B'],
  ['a zero-width space', '\u200b', 'U+200B'],
  ['a no-break space', '\u00a0', 'U+00A0'],
  ['a tag character', '\u{e0041}', 'U+E0041'],
])('reveals %s', (_name, character, expected) => {
  expect(getCodePoints(`ls${character}rm`)).toEqual([expected]);
});

test('leaves lines, tabs and ordinary Unicode as they are', () => {
  expect(getCodePoints('echo "é 日本語 🙂"\n\tdone')).toEqual([]);
});

test('removes colours from output', () => {
  expect(getOutputLines('\x1b[1;31merror\x1b[0m\n')).toEqual(['error']);
});

test('shows a progress bar at its last state', () => {
  expect(getOutputLines('10%\r50%\r100%\r\ndone')).toEqual(['100%', 'done']);
});
