import { authStrings } from './auth';
import { browserStrings } from './browser';
import { commonStrings } from './common';
import { devicesStrings } from './devices';
import { filesStrings } from './files';
import { handoffStrings } from './handoff';
import { jobsStrings } from './jobs';
import { phoneShareStrings } from './phone-share';
import { screenViewerStrings } from './screen-viewer';
import { settingsStrings } from './settings';
import { terminalStrings } from './terminal';

export const en = {
  ...commonStrings,
  ...authStrings,
  ...devicesStrings,
  ...screenViewerStrings,
  ...terminalStrings,
  ...filesStrings,
  ...phoneShareStrings,
  ...jobsStrings,
  ...browserStrings,
  ...handoffStrings,
  ...settingsStrings,
};
