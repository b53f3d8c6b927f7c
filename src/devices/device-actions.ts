import { hubApi } from '../api/generated/endpoints';
import type { AppThunk } from '../store/types';
import { deviceRemoved, deviceUpdated } from './devices-slice';

export function renameDevice(
  deviceId: string,
  name: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = hubApi.endpoints.renameDevice.initiate(
      { deviceId, deviceRename: { name: name.trim() } },
      { track: false },
    );
    dispatch(deviceUpdated(await dispatch(request).unwrap()));
  };
}

export function removeDevice(deviceId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      hubApi.endpoints.deleteDevice.initiate({ deviceId }, { track: false }),
    ).unwrap();
    dispatch(deviceRemoved(deviceId));
  };
}
