import { lastPictures } from '../../screen-viewer/last-pictures';
import { screenPreferencesSlice } from '../../screen-viewer/preferences-slice';
import type { StoreFeature } from '../types';

export const screenViewerReducers = {
  screenPreferences: screenPreferencesSlice.reducer,
};

export const screenViewerFeature: StoreFeature = {
  persistedKeys: ['screenPreferences'],
  retainedKeys: ['screenPreferences'],
  clear: async () => lastPictures.set({}),
};
