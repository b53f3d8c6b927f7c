import type { ComponentType, Ref } from 'react';

export interface PageStatus {
  url: string;
  title: string;
  /** From 0 to 1. The page is loading while it is below 1. */
  progress: number;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface WebPageHandle {
  /** `url` must be an http(s) URL. */
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  stopLoading(): void;
}

export interface WebPageProps {
  /** An http(s) URL. Like `isDesktopSite`, it is read only on mount. */
  initialUrl: string;
  isDesktopSite: boolean;
  onStatusChange(status: Partial<PageStatus>): void;
  onLoadError(error: { url: string; description: string }): void;
  /** The page's process has ended, and the component must be mounted again. */
  onProcessExit(): void;
  onOpenWindow(url: string): void;
  /** The page tried to navigate to a URL that is not http(s). */
  onNavigationBlocked(): void;
  ref: Ref<WebPageHandle>;
}

export type PickedTextFile =
  { isTooLarge: true } | { isTooLarge: false; text: string };

export interface BrowserServices {
  WebPage: ComponentType<WebPageProps>;
  /** Deletes every site's cookies, storage and cache. */
  clearSiteData(): Promise<void>;
  /** Resolves to null if the user cancels. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile | null>;
}
