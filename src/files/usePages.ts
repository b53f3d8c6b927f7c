import { useEffect, useState } from 'react';
import { useObservable } from '../store/hooks';
import { PagedLoader } from './paged-loader';
import type { LoadPage, Page, PagedState } from './paged-loader';

export interface Pages<LoadedPage> extends PagedState<LoadedPage> {
  reload(): Promise<void>;
  loadMore(): void;
  retry(): Promise<void>;
}

/**
 * Loads the first page whenever `loadPage` changes, and keeps the previous items meanwhile. A
 * failed request is repeated when `isAvailable` turns true.
 */
export function usePages<LoadedPage extends Page<unknown, unknown>>(
  loadPage: LoadPage<LoadedPage>,
  isAvailable: boolean,
): Pages<LoadedPage> {
  const [loader] = useState(() => new PagedLoader(loadPage));
  const [reload] = useState(() => () => loader.reload());
  useEffect(() => void loader.reload(loadPage), [loader, loadPage]);
  useEffect(() => {
    if (isAvailable) {
      void loader.retry();
    }
  }, [loader, isAvailable]);
  const { loadMore, retry } = loader;
  return { ...useObservable(loader.state), reload, loadMore, retry };
}
