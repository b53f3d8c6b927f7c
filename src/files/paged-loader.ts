import { ObservableValue } from '../utils/emitter';

/** What has been loaded, and how to load more. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface PagedState<LoadedPage> {
  /** The latest page, with the items of every page so far. */
  page?: LoadedPage;
  /** Why the last request failed. `page` is then what was loaded before it. */
  error?: unknown;
  /** Changes when `page` answers another query, whose list starts again at the top. */
  queryIndex?: number;
  /** True while `page` still answers the previous query. */
  isOutdated?: boolean;
}

export type LoadPage<LoadedPage extends Page<unknown, unknown>> = (
  cursor: LoadedPage['nextCursor'],
) => Promise<LoadedPage>;

/** Collects the pages of a listing or a text. A reload supersedes any request before it. */
export class PagedLoader<LoadedPage extends Page<unknown, unknown>> {
  readonly state = new ObservableValue<PagedState<LoadedPage>>({});

  private queryIndex = 0;
  private pendingRequest?: object;
  private repeatLastRequest?: () => Promise<void>;

  constructor(private loadPage: LoadPage<LoadedPage>) {}

  /** Starts again from the first page, optionally of another query. */
  readonly reload = (loadPage = this.loadPage): Promise<void> => {
    if (loadPage !== this.loadPage) {
      this.loadPage = loadPage;
      this.queryIndex += 1;
      this.state.set({ ...this.state.get(), isOutdated: true });
    }
    return this.load(null, []);
  };

  readonly loadMore = (): void => {
    const { page, error } = this.state.get();
    if (page?.nextCursor && !error && !this.pendingRequest) {
      void this.load(page.nextCursor, page.items);
    }
  };

  readonly retry = async (): Promise<void> => {
    if (this.state.get().error && !this.pendingRequest) {
      await this.repeatLastRequest?.();
    }
  };

  private async load(
    cursor: LoadedPage['nextCursor'],
    previousItems: unknown[],
  ): Promise<void> {
    const request = {};
    this.pendingRequest = request;
    this.repeatLastRequest = () => this.load(cursor, previousItems);
    const state = await this.loadPage(cursor).then(
      page => ({
        page: { ...page, items: previousItems.concat(page.items) },
        queryIndex: this.queryIndex,
      }),
      (error: unknown) => ({ ...this.state.get(), error, isOutdated: false }),
    );
    if (this.pendingRequest === request) {
      this.pendingRequest = undefined;
      this.state.set(state);
    }
  }
}
