import { useEffect, useState } from 'react';
import { useObservable } from '../store/hooks';
import { PagedLoader } from './paged-loader';
import type { LoadPage, Page, PagedState } from './paged-loader';
import { useAutomaticRetry } from './useAutomaticRetry';

export interface Pages<LoadedPage> extends PagedState<LoadedPage> {
  reload(): Promise<void>;
  loadMore(): void;
  retry(): Promise<void>;
}

/**
 * Loads the first page whenever `loadPage` changes, and keeps the previous items meanwhile. A
 * request that the connection lost is repeated while `isAvailable`.
 */
export function usePages<LoadedPage extends Page<unknown, unknown>>(
  loadPage: LoadPage<LoadedPage>,
  isAvailable: boolean,
): Pages<LoadedPage> {
  const [loader] = useState(() => new PagedLoader(loadPage));
  const [reload] = useState(() => () => loader.reload());
  useEffect(() => void loader.reload(loadPage), [loader, loadPage]);
  const state = useObservable(loader.state);
  useAutomaticRetry(state.error, isAvailable, loader.retry);
  const { loadMore, retry } = loader;
  return { ...state, reload, loadMore, retry };
}
