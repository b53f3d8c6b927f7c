import { createSelector } from '@reduxjs/toolkit';
import type { Device } from '../api/types';
import type { RootState } from '../store/types';

// `localeCompare` constructs a collator on each call, which is slow on Hermes.
const nameCollator = new Intl.Collator();

function compareDevices(first: Device, second: Device): number {
  return (
    Number(second.online) - Number(first.online) ||
    nameCollator.compare(first.name, second.name)
  );
}

export function selectDevice(
  state: RootState,
  deviceId: string,
): Device | undefined {
  return state.devices.byId[deviceId];
}

export function selectThisDeviceId(state: RootState): string | null {
  return state.thisPhone.deviceId;
}

/** Every device except this phone: online ones first, then by name. */
export const selectOtherDevices = createSelector(
  [(state: RootState) => state.devices.byId, selectThisDeviceId],
  (byId, thisDeviceId) =>
    (Object.values(byId) as Device[])
      .filter(device => device.id !== thisDeviceId)
      .sort(compareDevices),
);

export const selectComputers = createSelector([selectOtherDevices], devices =>
  devices.filter(device => device.kind === 'computer'),
);
