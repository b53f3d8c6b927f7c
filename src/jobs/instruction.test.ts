import {
  isValidInstruction,
  prependQuote,
  quoteText,
  splitQuote,
} from './instruction';

test('counts an emoji as one character, as the hub does', () => {
  expect(isValidInstruction('🙂'.repeat(4000))).toBe(true);
});

test.each([' \n', 'x'.repeat(4001)])('refuses invalid instruction %#', text => {
  expect(isValidInstruction(text)).toBe(false);
});

test('quotes with a fence that the text cannot close', () => {
  expect(quoteText('a ``` b')).toBe('````\na ``` b\n````');
});

test('keeps the end of a quote that is too long', () => {
  const quote = quoteText(`${'x'.repeat(9000)}error`);

  expect(isValidInstruction(quote)).toBe(true);
  expect(quote).toMatch(/^```\n….*error\n```$/);
});

test.each([1, 3990, 3991, 4000])(
  'a prepended quote keeps an instruction of %i characters valid',
  length => {
    const instruction = prependQuote('x'.repeat(length), 'y'.repeat(9000));

    expect(isValidInstruction(instruction)).toBe(true);
  },
);

test('splits off a quote that holds a code block', () => {
  const quote = 'Run:\n```\nmake\n```';

  expect(splitQuote(prependQuote('Why?', quote))).toEqual({
    quote,
    prose: 'Why?',
  });
});
