import { formatUrl, getSyncedUrl, parseAddress } from './address';
import { buildSearchUrl } from './search-engines';

test.each([
  ['example.com', 'https://example.com/'],
  ['  Example.COM/Docs \n', 'https://example.com/Docs'],
  ['\u200bexample.com', 'https://example.com/'],
  ['HTTP://Example.com', 'http://example.com/'],
  ['https:/example.com', 'https://example.com/'],
  ['example.com/a b?q=c d', 'https://example.com/a%20b?q=c%20d'],
  ['example.com/@me', 'https://example.com/@me'],
  ['example.com:8443/x', 'https://example.com:8443/x'],
  ['example.com:80', 'http://example.com/'],
  ['bücher.example', 'https://xn--bcher-kva.example/'],
  ['localhost', 'http://localhost/'],
  ['localhost:3000/app', 'http://localhost:3000/app'],
  ['192.168.1.10:8080', 'http://192.168.1.10:8080/'],
  ['192.168.1.10:443', 'https://192.168.1.10/'],
  ['[::1]:8000', 'http://[::1]:8000/'],
  ['printer.local', 'http://printer.local/'],
  ['nas:5000', 'http://nas:5000/'],
  ['router/', 'http://router/'],
])('reads %j as %s', (input, url) => {
  expect(parseAddress(input)).toEqual({ kind: 'url', url });
});

test.each([
  'weather',
  'what is example.com',
  '3.14',
  '10:30',
  '1/2',
  'tcp/ip',
  'v1.2',
  'me@example.com',
  'site:example.com logs',
  'javascript: the basics',
  'https://',
])('reads %j as a search', query => {
  expect(parseAddress(query)).toEqual({ kind: 'search', query });
});

test.each([
  'file:///etc/hosts',
  'JavaScript:alert(1)',
  'data:text/html,x',
  'ftp://example.com',
])('refuses %s', input => {
  expect(parseAddress(input)).toEqual({ kind: 'unsupported' });
});

test('reads white space as empty', () => {
  expect(parseAddress(' \t')).toEqual({ kind: 'empty' });
});

test('shows the real host of a URL whose user name looks like one', () => {
  expect(formatUrl('https://bank.example@other.example/')).toBe(
    'other.example',
  );
});

test('removes credentials from a synced URL', () => {
  expect(getSyncedUrl('https://me:secret@example.com/a')).toBe(
    'https://example.com/a',
  );
});

test('syncs no URL that is longer than the hub accepts', () => {
  expect(getSyncedUrl(`https://example.com/${'a'.repeat(9000)}`)).toBeNull();
});

test('keeps a search query inside its parameter', () => {
  expect(buildSearchUrl('duckduckgo', 'a&b=c #d')).toBe(
    'https://duckduckgo.com/?q=a%26b%3Dc+%23d',
  );
});
