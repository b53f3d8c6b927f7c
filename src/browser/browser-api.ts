import { hubApi } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';
import type { AppThunk } from '../store/types';

const PAGE_SIZE = 200;

/** A 5 MB file's links take over a minute to send on a slow link. */
const IMPORT_TIMEOUT_MS = 180_000;

const LIST_DEFINITION = {
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
  },
  /** In seconds. A list that was opened within this time is still readable offline. */
  keepUnusedDataFor: 3600,
};

/** Shows a cached list at once, and then what other devices have changed. */
export const LIST_HOOK_OPTIONS = { refetchOnMountOrArgChange: true };

function buildPageRequest(url: string) {
  return ({
    queryArg,
    pageParam,
  }: {
    queryArg: object;
    pageParam: string;
  }) => ({
    url,
    params: { ...queryArg, cursor: pageParam || undefined, limit: PAGE_SIZE },
  });
}

/** The generated list routes as infinite queries. */
export const browserApi = hubApi
  .injectEndpoints({
    endpoints: build => ({
      bookmarkPages: build.infiniteQuery<
        Schemas['BookmarkPage'],
        { folder: string } | { query: string },
        string
      >({
        ...LIST_DEFINITION,
        query: buildPageRequest('/bookmarks'),
        providesTags: ['bookmarks'],
      }),
      folderPages: build.infiniteQuery<
        Schemas['BookmarkFolderPage'],
        { parent: string },
        string
      >({
        ...LIST_DEFINITION,
        query: buildPageRequest('/bookmarks/folders'),
        providesTags: ['bookmarks'],
      }),
      historyPages: build.infiniteQuery<
        Schemas['HistoryPage'],
        { query: string },
        string
      >({
        ...LIST_DEFINITION,
        query: buildPageRequest('/history'),
        providesTags: ['history'],
      }),
      tabPages: build.infiniteQuery<Schemas['BrowserTabPage'], object, string>({
        ...LIST_DEFINITION,
        query: buildPageRequest('/tabs'),
        providesTags: ['tabs'],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      importBookmarks: {
        query: ({ links }) => ({
          url: '/bookmarks/import',
          method: 'POST',
          body: links,
          timeout: IMPORT_TIMEOUT_MS,
        }),
      },
    },
  });

export function listItems<Item>(
  data: { pages: { items: Item[] }[] } | undefined,
): Item[] | undefined {
  return data?.pages.flatMap(page => page.items);
}

/**
 * Removes a deleted item from the cached pages of `endpointName`. The refetch that follows a
 * delete requests every loaded page in turn, which takes seconds far down a long list.
 */
export function removeCachedItem(
  endpointName: 'bookmarkPages' | 'historyPages',
  itemId: string,
): AppThunk {
  const { selectCachedArgsForQuery, updateQueryData } = browserApi.util;
  return (dispatch, getState) => {
    for (const queryArg of selectCachedArgsForQuery(getState(), endpointName)) {
      dispatch(
        updateQueryData(endpointName, queryArg, ({ pages }) => {
          for (const page of pages as { items: { id: string }[] }[]) {
            page.items = page.items.filter(item => item.id !== itemId);
          }
        }),
      );
    }
  };
}
