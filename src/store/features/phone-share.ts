import { startFileHost } from '../../phone-share/file-host';
import { grantsSlice } from '../../phone-share/grants-slice';
import { ScreenHost } from '../../phone-share/screen-host';
import { shareSlice } from '../../phone-share/share-slice';
import { combineSubscriptions } from '../../utils/emitter';
import type { StoreFeature } from '../types';

export const phoneShareReducers = {
  folderGrants: grantsSlice.reducer,
  screenShare: shareSlice.reducer,
};

export const phoneShareFeature: StoreFeature = {
  persistedKeys: ['folderGrants'],
  start: runtime =>
    combineSubscriptions(
      startFileHost(runtime),
      new ScreenHost(runtime).start(),
    ),
  clear: ({ services }) => services.directoryAccess.retainGrants([]),
};
