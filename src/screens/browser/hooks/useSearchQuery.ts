import { useEffect, useState } from 'react';
import { cleanTitle } from '../../../browser/clean-title';

const TYPING_PAUSE_MS = 150;

/** The hub's limit. */
const MAX_QUERY_LENGTH = 200;

/** Returns `text` as a query for the hub, once the user has paused typing. */
export function useSearchQuery(text: string): string {
  const latestQuery = cleanTitle(text.trim().slice(0, MAX_QUERY_LENGTH));
  const [query, setQuery] = useState(latestQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(latestQuery), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [latestQuery]);
  return query;
}
