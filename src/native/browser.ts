import type { BrowserServices } from '../services/browser';
import { NativeWebPage } from './NativeWebPage';
import { pickTextFile } from './pick-text-file';
import NativeSiteData from './specs/NativeSiteData';

export function createBrowserServices(): BrowserServices {
  return {
    WebPage: NativeWebPage,
    clearSiteData: () => NativeSiteData.clearSiteData(),
    pickTextFile,
  };
}
