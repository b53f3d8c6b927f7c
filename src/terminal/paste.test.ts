import { encodePaste } from './paste';

test('sends each kind of line end as one Return', () => {
  expect(encodePaste('a\r\nb\nc\r', false)).toBe('a\rb\rc\r');
});

test('pasted text cannot end the bracket', () => {
  expect(encodePaste('a\x1b[201~b', true)).toBe('\x1b[200~a[201~b\x1b[201~');
});
