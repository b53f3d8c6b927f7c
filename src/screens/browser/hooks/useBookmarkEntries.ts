import { useMemo } from 'react';
import type { Schemas } from '../../../api/types';
import {
  browserApi,
  LIST_HOOK_OPTIONS,
  listItems,
} from '../../../browser/browser-api';
import type { PagedQuery } from '../../../components';

export type Bookmark = Schemas['Bookmark'];
export type BookmarkEntry = Bookmark | Schemas['BookmarkFolder'];

/** Returns a folder's folders and then its bookmarks, or all bookmarks that match `searchQuery`. */
export function useBookmarkEntries(
  path: string,
  searchQuery: string,
): { entries: BookmarkEntry[] | undefined; query: PagedQuery } {
  const isSearch = searchQuery !== '';
  const folders = browserApi.useFolderPagesInfiniteQuery(
    { parent: path },
    LIST_HOOK_OPTIONS,
  );
  const bookmarks = browserApi.useBookmarkPagesInfiniteQuery(
    isSearch ? { query: searchQuery } : { folder: path },
    LIST_HOOK_OPTIONS,
  );
  const hasMoreFolders =
    !isSearch && (folders.currentData === undefined || folders.hasNextPage);

  const entries = useMemo(() => {
    const folderItems = isSearch ? [] : listItems(folders.currentData);
    const bookmarkItems = hasMoreFolders
      ? []
      : listItems(bookmarks.currentData);
    return folderItems && bookmarkItems && [...folderItems, ...bookmarkItems];
  }, [isSearch, hasMoreFolders, folders.currentData, bookmarks.currentData]);

  return {
    entries,
    query: {
      ...(hasMoreFolders ? folders : bookmarks),
      refetch: () => Promise.all([folders.refetch(), bookmarks.refetch()]),
    },
  };
}
