import { useCallback } from 'react';
import type { FilePage, ListQuery } from './file-types';
import type { DeviceFiles } from './useFileSource';
import { usePages } from './usePages';
import type { Pages } from './usePages';

export type Listing = Pages<FilePage>;

export function useListing(
  { source, unavailableReason }: DeviceFiles,
  {
    path,
    basePath,
    sortKey,
    descending,
    query,
    includeHidden,
    directoriesOnly,
  }: ListQuery,
): Listing {
  const loadPage = useCallback(
    (cursor: string | null) =>
      source.list({
        path,
        basePath,
        sortKey,
        descending,
        query,
        includeHidden,
        directoriesOnly,
        cursor,
      }),
    [
      source,
      path,
      basePath,
      sortKey,
      descending,
      query,
      includeHidden,
      directoriesOnly,
    ],
  );
  return usePages(loadPage, unavailableReason === undefined);
}
