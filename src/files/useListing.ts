import { useCallback } from 'react';
import type { FilePage, ListQuery } from './file-types';
import type { DeviceFiles } from './useFileSource';
import { usePages } from './usePages';
import type { Pages } from './usePages';

export type Listing = Pages<FilePage>;

export function useListing(
  { source, unavailableReason }: DeviceFiles,
  query: ListQuery,
): Listing {
  // Compared by value, so a caller may build `query` on every render.
  const queryJson = JSON.stringify(query);
  const loadPage = useCallback(
    (cursor: string | null) =>
      source.list({ ...JSON.parse(queryJson), cursor }),
    [source, queryJson],
  );
  return usePages(loadPage, unavailableReason === undefined);
}
