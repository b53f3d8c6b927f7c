import { randomUUID } from 'node:crypto';
import { HubError } from '../../../src/api/hub-error';
import type { Schemas } from '../../../src/api/types';
import { normalizeWebUrl } from '../../../src/browser/address';
import { FOLDER_SEPARATOR } from '../../../src/browser/bookmark-parser';
import type { FakeHub } from '../fake-hub';

function getPage<Item>(items: Item[], query: URLSearchParams) {
  const start = Number(query.get('cursor') ?? 0);
  const end = start + Number(query.get('limit') ?? 100);
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

function filterByQuery<Item extends { title: string; url: string }>(
  items: Item[],
  query: URLSearchParams,
): Item[] {
  const words = (query.get('query') ?? '').toLowerCase().split(' ');
  return items.filter(({ title, url }) =>
    words.every(word => `${title} ${url}`.toLowerCase().includes(word)),
  );
}

function listFolders(
  bookmarks: Schemas['Bookmark'][],
  parent: string,
): Schemas['BookmarkFolder'][] {
  const prefix = parent === '' ? '' : parent + FOLDER_SEPARATOR;
  const names = bookmarks.flatMap(({ folder }) =>
    folder?.startsWith(prefix)
      ? folder.slice(prefix.length).split(FOLDER_SEPARATOR, 1)
      : [],
  );
  return [...new Set(names)].map(name => ({ name, path: prefix + name }));
}

export function installBrowser(hub: FakeHub) {
  const state = {
    tabs: [] as Schemas['BrowserTab'][],
    bookmarks: [] as Schemas['Bookmark'][],
    /** Newest first. */
    history: [] as Schemas['HistoryItem'][],
    replaceTabs,
    addBookmark,
    addVisit,
  };

  function replaceTabs(deviceId: string, tabs: Schemas['TabInput'][]): void {
    const updatedAt = new Date().toISOString();
    state.tabs = [
      ...state.tabs.filter(tab => tab.deviceId !== deviceId),
      ...tabs.map(({ url, title = '' }, order) => ({
        id: randomUUID(),
        deviceId,
        url,
        title,
        order,
        updatedAt,
      })),
    ];
    hub.emit('tabs:update', { deviceId });
  }

  /** Returns undefined for a duplicate or a link that is not http(s). */
  function addBookmark(
    link: Schemas['ImportedLink'],
  ): Schemas['Bookmark'] | undefined {
    const url = normalizeWebUrl(link.url);
    if (
      url === null ||
      state.bookmarks.some(bookmark => bookmark.url === url)
    ) {
      return undefined;
    }
    const importedAt = new Date().toISOString();
    const bookmark = {
      id: randomUUID(),
      url,
      title: link.title ?? '',
      folder: link.folder || null,
      importedAt,
    };
    state.bookmarks.push(bookmark);
    return bookmark;
  }

  function addVisit({
    url,
    title = '',
    visitedAt,
  }: Schemas['HistoryVisit']): void {
    state.history = [
      { id: randomUUID(), url, title, visitedAt },
      ...state.history.filter(item => item.url !== url),
    ];
  }

  hub.addRoute('GET /tabs', ({ query }) => getPage(state.tabs, query));
  hub.addRoute<Schemas['TabList']>('PUT /tabs', ({ body, session }) =>
    replaceTabs(session.deviceId!, body.tabs),
  );
  hub.addRoute('DELETE /tabs/:tabId', ({ params }) => {
    state.tabs = state.tabs.filter(tab => tab.id !== params.tabId);
  });

  hub.addRoute('GET /bookmarks', ({ query }) => {
    const matches = filterByQuery(state.bookmarks, query).filter(
      ({ folder, url }) =>
        (!query.has('folder') || (folder ?? '') === query.get('folder')) &&
        (!query.has('url') || url === query.get('url')),
    );
    return getPage(matches, query);
  });
  hub.addRoute('GET /bookmarks/folders', ({ query }) =>
    getPage(listFolders(state.bookmarks, query.get('parent') ?? ''), query),
  );
  hub.addRoute<Schemas['BookmarkInput']>('POST /bookmarks', ({ body }) => {
    const bookmark = addBookmark(body);
    if (bookmark === undefined) {
      throw new HubError(
        'bookmark_exists',
        'This page is already in your bookmarks',
      );
    }
    return bookmark;
  });
  hub.addRoute<Schemas['ImportedLink'][]>(
    'POST /bookmarks/import',
    ({ body }): Schemas['BookmarkImportResult'] => {
      const addedCount = body.filter(addBookmark).length;
      return { addedCount, skippedCount: body.length - addedCount };
    },
  );
  hub.addRoute('DELETE /bookmarks/:bookmarkId', ({ params }) => {
    state.bookmarks = state.bookmarks.filter(
      bookmark => bookmark.id !== params.bookmarkId,
    );
  });

  hub.addRoute('GET /history', ({ query }) =>
    getPage(filterByQuery(state.history, query), query),
  );
  hub.addRoute<Schemas['HistoryUpload']>('POST /history', ({ body }) =>
    body.visits.forEach(addVisit),
  );
  hub.addRoute('DELETE /history', () => {
    state.history = [];
  });
  hub.addRoute('DELETE /history/:itemId', ({ params }) => {
    state.history = state.history.filter(item => item.id !== params.itemId);
  });

  return state;
}
