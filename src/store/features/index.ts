import type { StoreFeature } from '../types';
import { browserFeature, browserReducers } from './browser';
import { coreFeature, coreReducers } from './core';
import { filesFeature, filesReducers } from './files';
import { handoffFeature, handoffReducers } from './handoff';
import { jobsFeature, jobsReducers } from './jobs';
import { phoneShareFeature, phoneShareReducers } from './phone-share';
import { screenViewerFeature, screenViewerReducers } from './screen-viewer';
import { settingsFeature, settingsReducers } from './settings';
import { terminalFeature, terminalReducers } from './terminal';

export const REDUCERS = {
  ...coreReducers,
  ...screenViewerReducers,
  ...terminalReducers,
  ...filesReducers,
  ...phoneShareReducers,
  ...jobsReducers,
  ...browserReducers,
  ...handoffReducers,
  ...settingsReducers,
};

export const STORE_FEATURES: StoreFeature[] = [
  coreFeature,
  screenViewerFeature,
  terminalFeature,
  filesFeature,
  phoneShareFeature,
  jobsFeature,
  browserFeature,
  handoffFeature,
  settingsFeature,
];
