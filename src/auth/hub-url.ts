import { URL } from 'whatwg-url-minimum';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type ParsedHubUrl =
  { url: string } | { problem: 'invalid' | 'insecure' };

/**
 * Normalizes a typed address to scheme, host and path without a trailing slash.
 * The scheme defaults to https, or to http for loopback, which alone may use it.
 */
export function parseHubUrl(input: string): ParsedHubUrl {
  const text = input.trim();
  const hasScheme = /^[a-z][a-z\d+.-]*:\/\//i.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (
    url === null ||
    /\s/.test(text) ||
    url.username !== '' ||
    url.password !== ''
  ) {
    return { problem: 'invalid' };
  }
  const isLoopback = LOOPBACK_HOSTS.includes(url.hostname);
  const protocol = isLoopback && !hasScheme ? 'http:' : url.protocol;
  if (protocol !== 'https:' && !(protocol === 'http:' && isLoopback)) {
    return { problem: 'insecure' };
  }
  return { url: `${protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}` };
}

/** Returns a normalized hub URL without its scheme, for display. */
export function formatHubUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
