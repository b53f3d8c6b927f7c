import { createEmulator } from '../../test/terminal-helpers';
import { findLinkAt, findTextLinks } from './links';

test.each([
  ['See https://example.com/a?b=1.', 'url', 'https://example.com/a?b=1'],
  ['(http://localhost:3000/)', 'url', 'http://localhost:3000/'],
  ['https://example.com/wiki/A_(b)', 'url', 'https://example.com/wiki/A_(b)'],
  ['src/app.ts:12:5: error', 'path', 'src/app.ts'],
  ['at run (/srv/app/index.js:3:1)', 'path', '/srv/app/index.js'],
  ['saved to ~/Downloads.', 'path', '~/Downloads'],
  ['--config=./app.toml', 'path', './app.toml'],
  ['C:\\Users\\me\\notes.txt', 'path', 'C:\\Users\\me\\notes.txt'],
])('finds the link in %j', (text, kind, target) => {
  expect(findTextLinks(text)).toEqual([
    { kind, target, index: text.indexOf(target) },
  ]);
});

test.each([
  'and/or',
  '3/4 done',
  '12 MB/s',
  'a / b',
  '// comment',
  'file:///etc/passwd',
])('finds no link in %j', text => {
  expect(findTextLinks(text)).toEqual([]);
});

test('finds a wrapped URL from its last row', async () => {
  const { emulator, write } = createEmulator({ cols: 12, rows: 5 });
  await write('https://example.com/long/path');

  expect(findLinkAt(emulator, { line: 2, col: 1 })?.target).toBe(
    'https://example.com/long/path',
  );
});
