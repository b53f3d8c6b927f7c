import type { UnknownAction } from '@reduxjs/toolkit';
import { hubApi } from '../api/generated/endpoints';
import type { Device } from '../api/types';
import type { AppDispatch, AppThunk, Runtime } from '../store/types';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import {
  deviceRemoved,
  devicesLoaded,
  devicesLoadFailed,
  devicesSynced,
  deviceUpdated,
  signInNoticeChanged,
} from './devices-slice';
import { phoneRegistered } from './this-phone-slice';

async function fetchAllDevices(dispatch: AppDispatch): Promise<Device[]> {
  const devices: Device[] = [];
  let cursor: string | undefined;
  do {
    const page = await dispatch(
      hubApi.endpoints.listDevices.initiate(
        { cursor },
        { subscribe: false, forceRefetch: true },
      ),
    ).unwrap();
    devices.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return devices;
}

function subscribeToChanges(
  socket: Runtime['socket'],
  onChange: (action: UnknownAction) => void,
): Unsubscribe {
  return combineSubscriptions(
    socket.on('device:update', device => onChange(deviceUpdated(device))),
    socket.on('device:remove', ({ deviceId }) =>
      onChange(deviceRemoved(deviceId)),
    ),
  );
}

/** Replaces the cached list. Resolves to false if the hub did not answer. */
export function refreshDevices(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { socket }) => {
    const { token } = getState().session;
    // A change that is pushed during the request may be newer than the reply.
    const concurrentChanges: UnknownAction[] = [];
    const unsubscribe = subscribeToChanges(socket, action =>
      concurrentChanges.push(action),
    );
    try {
      dispatch(devicesLoaded(await fetchAllDevices(dispatch)));
      concurrentChanges.forEach(action => dispatch(action));
      dispatch(devicesSynced(Date.now()));
      return true;
    } catch {
      if (getState().session.token === token) {
        dispatch(devicesLoadFailed());
      }
      return false;
    } finally {
      unsubscribe();
    }
  };
}

/** Keeps the device list current: a full load on each connection, then pushes. */
export function startDeviceSync({
  store,
  socket,
  connection,
}: Runtime): Unsubscribe {
  return combineSubscriptions(
    subscribeToChanges(socket, store.dispatch),
    socket.on('account:signIn', notice =>
      store.dispatch(signInNoticeChanged(notice)),
    ),
    connection.registrations.subscribe(device => {
      store.dispatch(phoneRegistered(device.id));
      store.dispatch(deviceUpdated(device));
    }),
    socket.isConnected.subscribe(isConnected => {
      const { syncedAt, hasLoadFailed } = store.getState().devices;
      if (isConnected) {
        void store.dispatch(refreshDevices());
      } else if (syncedAt !== null && !hasLoadFailed) {
        store.dispatch(devicesSynced(Date.now()));
      }
    }),
  );
}
