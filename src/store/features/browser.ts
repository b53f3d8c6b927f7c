import { startBrowserSync } from '../../browser/browser-sync';
import { historyQueueSlice } from '../../browser/history-slice';
import { searchEngineSlice } from '../../browser/search-engine-slice';
import { tabsSlice } from '../../browser/tabs-slice';
import type { StoreFeature } from '../types';

export const browserReducers = {
  browserTabs: tabsSlice.reducer,
  historyQueue: historyQueueSlice.reducer,
  searchEngine: searchEngineSlice.reducer,
};

export const browserFeature: StoreFeature = {
  persistedKeys: ['browserTabs', 'historyQueue', 'searchEngine'],
  start: startBrowserSync,
  async clear({ services }) {
    // React unmounts the pages first, since a mounted page could store its data again.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    await services.clearSiteData();
  },
};
