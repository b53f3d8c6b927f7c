import { baseApi } from '../../api/base-api';
import { hubApi } from '../../api/generated/endpoints';
import { accountSlice } from '../../auth/account-slice';
import { hubSlice } from '../../auth/hub-slice';
import { sessionSlice } from '../../auth/session-slice';
import { startDeviceSync } from '../../devices/device-sync';
import { devicesSlice } from '../../devices/devices-slice';
import { thisPhoneSlice } from '../../devices/this-phone-slice';
import { appearanceSlice } from '../../theme/appearance-slice';
import { combineSubscriptions } from '../../utils/emitter';
import type { StoreFeature } from '../types';

export const coreReducers = {
  account: accountSlice.reducer,
  api: baseApi.reducer,
  appearance: appearanceSlice.reducer,
  devices: devicesSlice.reducer,
  hub: hubSlice.reducer,
  session: sessionSlice.reducer,
  thisPhone: thisPhoneSlice.reducer,
};

export const coreFeature: StoreFeature = {
  persistedKeys: ['account', 'appearance', 'devices', 'hub', 'thisPhone'],
  retainedKeys: ['appearance', 'hub', 'thisPhone'],
  start: runtime =>
    combineSubscriptions(
      startDeviceSync(runtime),
      runtime.store.dispatch(hubApi.endpoints.getAccount.initiate())
        .unsubscribe,
    ),
};
