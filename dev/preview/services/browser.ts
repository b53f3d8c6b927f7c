import type { BrowserServices } from '../../../src/services/browser';
import { FrameWebPage } from './FrameWebPage';
import { pickTextFile } from './pick-text-file';

export function createBrowserServices(): BrowserServices {
  return {
    WebPage: FrameWebPage,
    // The preview cannot reach another origin's data.
    clearSiteData: async () => {},
    pickTextFile,
  };
}
