import { selectDevice, selectThisDeviceId } from '../devices/device-selectors';
import type { RootState } from '../store/types';
import type { Handoff } from './handoff-slice';

/** Returns the newest item of another device, unless it was dismissed or its device is gone. */
export function selectOfferedHandoff(state: RootState): Handoff | undefined {
  const { items, dismissedTime } = state.handoff;
  return items
    .filter(
      ({ fromDeviceId, updatedAt }) =>
        fromDeviceId !== selectThisDeviceId(state) &&
        selectDevice(state, fromDeviceId) !== undefined &&
        Date.parse(updatedAt) > dismissedTime,
    )
    .sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    )[0];
}
