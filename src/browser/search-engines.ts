import { URLSearchParams } from 'whatwg-url-minimum';

export const SEARCH_ENGINES = {
  duckduckgo: { name: 'DuckDuckGo', url: 'https://duckduckgo.com/' },
  brave: { name: 'Brave Search', url: 'https://search.brave.com/search' },
  ecosia: { name: 'Ecosia', url: 'https://www.ecosia.org/search' },
  google: { name: 'Google', url: 'https://www.google.com/search' },
  bing: { name: 'Bing', url: 'https://www.bing.com/search' },
} as const;

export type SearchEngineId = keyof typeof SEARCH_ENGINES;

export const SEARCH_ENGINE_IDS = Object.keys(
  SEARCH_ENGINES,
) as SearchEngineId[];

export function buildSearchUrl(
  engineId: SearchEngineId,
  query: string,
): string {
  return `${SEARCH_ENGINES[engineId].url}?${new URLSearchParams({ q: query }).toString()}`;
}
