import { URL } from 'whatwg-url-minimum';

/** The hub stores no longer URL. */
const MAX_SYNCED_URL_LENGTH = 8192;

export type Address =
  | { kind: 'empty' }
  | { kind: 'url'; url: string }
  | { kind: 'unsupported' }
  | { kind: 'search'; query: string };

const WEB_SCHEME = /^https?:/i;
/** `scheme://…`, or a well-known scheme without an authority. `site:example.com` is a search. */
const OTHER_SCHEME =
  /^([a-z][a-z\d+.-]*:\/\/|(about|blob|data|file|intent|javascript|mailto|tel):\S)/i;
const IPV4_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;
const DOMAIN_NAME = /^([a-z\d_-]+\.)+([a-z]{2,}|xn--[a-z\d-]+)\.?$/;
const PRIVATE_DOMAIN = /\.(localhost|local|lan|internal|home\.arpa)\.?$/;

function parseWebUrl(text: string): URL | null {
  const url = URL.parse(text);
  return url !== null && WEB_SCHEME.test(url.protocol) ? url : null;
}

/** Returns the serialized form of an absolute http(s) URL, or null for any other text. */
export function normalizeWebUrl(text: string): string | null {
  return parseWebUrl(text)?.href ?? null;
}

/** Returns `url` without credentials, or null if the hub would refuse it. */
export function getSyncedUrl(url: string): string | null {
  const parsed = parseWebUrl(url);
  if (parsed === null) {
    return null;
  }
  parsed.username = '';
  parsed.password = '';
  return parsed.href.length <= MAX_SYNCED_URL_LENGTH ? parsed.href : null;
}

/** Completes text without a scheme. Hosts that rarely have a certificate get http. */
function completeUrl(text: string): string | null {
  const [authority = ''] = text.split(/[/?#]/);
  const url = /[\s@]/.test(authority) ? null : parseWebUrl(`https://${text}`);
  if (url === null) {
    return null;
  }
  const { hostname } = url;
  const typedPort = /:(\d+)$/.exec(authority)?.[1];
  if (IPV4_ADDRESS.test(hostname) && !authority.startsWith(hostname)) {
    // The URL standard reads "3.14" and "10:30" as IPv4 addresses.
    return null;
  }
  if (
    DOMAIN_NAME.test(hostname) &&
    !PRIVATE_DOMAIN.test(hostname) &&
    typedPort !== '80'
  ) {
    return url.href;
  }
  const isLocalHost =
    hostname === 'localhost' ||
    hostname.startsWith('[') ||
    IPV4_ADDRESS.test(hostname) ||
    PRIVATE_DOMAIN.test(hostname) ||
    typedPort !== undefined ||
    text === `${authority}/`;
  if (!isLocalHost) {
    return null;
  }
  return typedPort === '443' ? url.href : normalizeWebUrl(`http://${text}`);
}

/** Classifies what the user typed or pasted into the URL bar. */
export function parseAddress(input: string): Address {
  const text = input.replace(/[\u200b\u200e\u200f\ufeff]/g, '').trim();
  if (text === '') {
    return { kind: 'empty' };
  }
  if (!WEB_SCHEME.test(text) && OTHER_SCHEME.test(text)) {
    return { kind: 'unsupported' };
  }
  const url = WEB_SCHEME.test(text) ? normalizeWebUrl(text) : completeUrl(text);
  return url === null ? { kind: 'search', query: text } : { kind: 'url', url };
}

/** Returns the host and port without `www.`. Non-ASCII hosts stay in Punycode, against spoofing. */
export function formatHost(url: string): string {
  return parseWebUrl(url)?.host.replace(/^www\./, '') ?? '';
}

/** Returns `url` without scheme, credentials and a lone trailing slash. */
export function formatUrl(url: string): string {
  const parsed = parseWebUrl(url);
  if (parsed === null) {
    return url;
  }
  const suffix = parsed.pathname + parsed.search + parsed.hash;
  return parsed.host.replace(/^www\./, '') + (suffix === '/' ? '' : suffix);
}

export function isSecureUrl(url: string): boolean {
  return url.startsWith('https:');
}
