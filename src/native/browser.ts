import type { BrowserServices } from '../services/browser';
import { NativeWebPage } from './NativeWebPage';
import { pickTextFile } from './pick-text-file';

export function createBrowserServices(): BrowserServices {
  return { WebPage: NativeWebPage, pickTextFile };
}
