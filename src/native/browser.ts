import type { BrowserServices } from '../services/browser';

export function createBrowserServices(): BrowserServices {
  return {};
}
