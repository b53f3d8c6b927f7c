import type { FeatureUi } from '../types';
import { browserUi } from './browser';
import { filesUi } from './files';
import { handoffUi } from './handoff';
import { jobsUi } from './jobs';
import { phoneShareUi } from './phone-share';
import { screenViewerUi } from './screen-viewer';
import { settingsUi } from './settings';
import { terminalUi } from './terminal';

/** Tabs, rows, sections and banners appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [
  screenViewerUi,
  terminalUi,
  filesUi,
  phoneShareUi,
  jobsUi,
  browserUi,
  handoffUi,
  settingsUi,
];
