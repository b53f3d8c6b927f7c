import { diffText } from './text-diff';

test.each([
  ['appended text', 'a', 'aâêË 日本語 🙂', 0, 'âêË 日本語 🙂'],
  ['a Hangul syllable that grows', '마', '만', 1, '만'],
  ['an autocorrection', 'in teh', 'in the ', 2, 'he '],
  ['a converted IME reading', 'にほんご', '日本語', 4, '日本語'],
  ['a deleted emoji', 'a🙂', 'a', 1, ''],
  ['a deleted joined emoji', 'a👩🏽‍💻', 'a', 1, ''],
  ['a deleted flag', '🇫🇷🇩🇪', '🇫🇷', 1, ''],
  [
    'an emoji replaced by one with the same high surrogate',
    '😀',
    '😁',
    1,
    '😁',
  ],
  ['no change', 'same', 'same', 0, ''],
])('%s', (_name, previous, next, deleteCount, text) => {
  expect(diffText(previous, next)).toEqual({ deleteCount, text });
});
