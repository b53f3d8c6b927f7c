import { encodeCharacter, encodeKey, NO_MODIFIERS } from './keys';

const CTRL = { ctrl: true, alt: false };
const ALT = { ctrl: false, alt: true };

test.each([
  ['c', CTRL, '\x03'],
  ['C', CTRL, '\x03'],
  ['[', CTRL, '\x1b'],
  [' ', CTRL, '\x00'],
  ['é', CTRL, 'é'],
  ['b', ALT, '\x1bb'],
])('encodes %j with %j', (character, modifiers, expected) => {
  expect(encodeCharacter(character, modifiers)).toBe(expected);
});

test.each([
  ['up', NO_MODIFIERS, '\x1b[A'],
  ['left', CTRL, '\x1b[1;5D'],
  ['f1', NO_MODIFIERS, '\x1bOP'],
  ['f10', NO_MODIFIERS, '\x1b[21~'],
  ['pageUp', ALT, '\x1b[5;3~'],
  ['backspace', ALT, '\x1b\x7f'],
] as const)('encodes the key %s with %j', (key, modifiers, expected) => {
  expect(encodeKey(key, modifiers, false)).toBe(expected);
});

test('encodes an arrow in application mode', () => {
  expect(encodeKey('up', NO_MODIFIERS, true)).toBe('\x1bOA');
});
