import {
  useListBookmarksQuery,
  useListHistoryQuery,
} from '../../../api/generated/endpoints';
import { useSearchQuery } from './useSearchQuery';

const SUGGESTIONS_PER_SOURCE = 4;

export interface Suggestion {
  source: 'bookmark' | 'history';
  url: string;
  title: string;
}

/** Returns matching bookmarks, then matching history. Only the hub is asked. */
export function useSuggestions(text: string): Suggestion[] {
  const query = useSearchQuery(text);
  const request = { query, limit: SUGGESTIONS_PER_SOURCE };
  const bookmarkResult = useListBookmarksQuery(request, { skip: query === '' });
  const historyResult = useListHistoryQuery(request);
  // After a failure, `data` still holds the previous query's matches.
  const bookmarks =
    query === '' || bookmarkResult.isError
      ? []
      : (bookmarkResult.data?.items ?? []);
  const visits = historyResult.isError ? [] : (historyResult.data?.items ?? []);
  return [
    ...bookmarks.map(({ url, title }): Suggestion => ({
      source: 'bookmark',
      url,
      title,
    })),
    ...visits
      .filter(visit => !bookmarks.some(bookmark => bookmark.url === visit.url))
      .map(({ url, title }): Suggestion => ({ source: 'history', url, title })),
  ];
}
