import fc from 'fast-check';
import { getFileKind } from './file-kind';
import { getDisplayName, getLocalName } from './file-names';

test.each([
  ["a&b #1's.txt", "a&b #1's.txt"],
  ['../../escape', '.._.._escape'],
  ['..\\escape', '.._escape'],
  ['..', '_'],
  ['a\n\u001b[2J', 'a__[2J'],
])('%j is stored as %j', (name, expected) => {
  expect(getLocalName(name)).toBe(expected);
});

test.each([
  ['report.pdf', 'report (2).pdf'],
  ['backup.tar.gz', 'backup (2).tar.gz'],
  ['.profile', '.profile (2)'],
])('a second %s is %s', (name, expected) => {
  expect(getLocalName(name, 2)).toBe(expected);
});

test('a long name is shortened to 255 bytes, and keeps its extension', () => {
  expect(getLocalName(`${'🙂'.repeat(100)}.txt`, 2)).toBe(
    `${'🙂'.repeat(61)} (2).txt`,
  );
});

test('any name becomes a single path component', () => {
  const names = fc.string({ unit: fc.constantFrom(...'./\\\0 a%') });
  fc.assert(
    fc.property(names, name => {
      expect(getLocalName(name)).not.toMatch(/^\.{0,2}$|[/\\\0]/);
    }),
    { seed: 1 },
  );
});

test('a right-to-left override cannot disguise an extension', () => {
  expect(getDisplayName('photo\u202egpj.exe')).toBe('photo\ufffdgpj.exe');
});

test.each([
  ['PHOTO.JPG', 'image'],
  ['main.ts', 'code'],
  ['backup.tar.gz', 'archive'],
  ['Makefile', 'unknown'],
  ['a.constructor', 'unknown'],
])('%s is of kind %s', (name, expected) => {
  expect(getFileKind(name)).toBe(expected);
});
