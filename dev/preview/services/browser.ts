import type { BrowserServices } from '../../../src/services/browser';

export function createBrowserServices(): BrowserServices {
  return {};
}
