import { LiveInput } from './live-input';

/** Returns what a shell receives while the field goes through `values`. */
function getKeys(values: string[], input = new LiveInput()) {
  return values
    .map(value => input.handleChange(value))
    .map(({ deleteCount, text }) => '⌫'.repeat(deleteCount) + text)
    .join('');
}

test('undoes the smart dash and quotes of iOS', () => {
  const values = ['node -', 'node —', 'node —version ‘', 'node —version ‘a’'];

  expect(getKeys(values)).toBe("node --version 'a'");
});

test('sends one backspace for a deleted smart dash', () => {
  expect(getKeys(['-', '—', ''])).toBe('--⌫');
});

test('undoes the full stop that two spaces insert', () => {
  expect(getKeys(['a ', 'a. '])).toBe('a  ');
});

test('replaces a syllable that an input method composes', () => {
  expect(getKeys(['ㅁ', '마', '만'])).toBe('ㅁ⌫마⌫만');
});

test.each([
  ['applied', 'p'],
  ['ignored', 'lsp'],
])(
  'sends only the next key when the field %s a request to clear',
  (_, value) => {
    const input = new LiveInput();
    input.handleChange('ls');

    input.clear();

    expect(getKeys([value], input)).toBe('p');
  },
);

test('does not resend the line after two ignored requests to clear', () => {
  const input = new LiveInput();
  input.handleChange('hunter2');

  input.clear();
  input.clear();

  expect(getKeys(['hunter2l'], input)).toBe('l');
});

test('does not resend the line when Backspace precedes the request to clear', () => {
  const input = new LiveInput();
  input.handleChange('hunter2');

  input.clear();

  expect(getKeys(['hunter'], input)).toBe('⌫');
});
