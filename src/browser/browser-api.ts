import { hubApi } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';

const PAGE_SIZE = 200;

/** A 5 MB file's links take over a minute to send on a slow link. */
const IMPORT_TIMEOUT_MS = 180_000;

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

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
        infiniteQueryOptions,
        query: buildPageRequest('/bookmarks'),
        providesTags: ['bookmarks'],
      }),
      folderPages: build.infiniteQuery<
        Schemas['BookmarkFolderPage'],
        { parent: string },
        string
      >({
        infiniteQueryOptions,
        query: buildPageRequest('/bookmarks/folders'),
        providesTags: ['bookmarks'],
      }),
      historyPages: build.infiniteQuery<
        Schemas['HistoryPage'],
        { query: string },
        string
      >({
        infiniteQueryOptions,
        query: buildPageRequest('/history'),
        providesTags: ['history'],
      }),
      tabPages: build.infiniteQuery<Schemas['BrowserTabPage'], object, string>({
        infiniteQueryOptions,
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
