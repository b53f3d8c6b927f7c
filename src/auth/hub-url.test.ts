import { parseHubUrl } from './hub-url';

test.each([
  [' Hub.Example.com/ ', 'https://hub.example.com'],
  ['HTTPS://hub.example.com:443', 'https://hub.example.com'],
  ['hub.example.com:8443', 'https://hub.example.com:8443'],
  ['https://example.com/hub/', 'https://example.com/hub'],
  ['https://example.com/?page=1#top', 'https://example.com'],
  ['localhost:8000', 'http://localhost:8000'],
  ['https://localhost:8443', 'https://localhost:8443'],
  ['http://127.0.0.1:8000/', 'http://127.0.0.1:8000'],
  ['http://[::1]:8000', 'http://[::1]:8000'],
])('normalizes %j to %s', (input, url) => {
  expect(parseHubUrl(input)).toEqual({ url });
});

test.each([
  'http://example.com',
  'http://example.com/?a@localhost',
  'http://example.com\\@localhost',
  'http://localhost.example.com',
  'http://192.168.1.10:8000',
  'ftp://localhost',
])('refuses %s, which is not https', input => {
  expect(parseHubUrl(input)).toEqual({ problem: 'insecure' });
});

test.each([
  '',
  'https://',
  'my hub',
  'me@example.com',
  'http://localhost@example.com',
])('refuses %j, which is not a hub address', input => {
  expect(parseHubUrl(input)).toEqual({ problem: 'invalid' });
});
