import type { Capability, Device } from '../api/types';
import { useAppSelector, useConnectionStatus } from '../store/hooks';
import { getUnavailableReason } from './device-availability';
import { selectDevice } from './device-selectors';

/** Returns the cached device, or undefined once it has been removed. */
export function useDevice(deviceId: string): Device | undefined {
  return useAppSelector(state => selectDevice(state, deviceId));
}

/** Returns why `capability` cannot be used now, or undefined if it can. */
export function useUnavailableReason(
  deviceId: string,
  capability: Capability,
): string | undefined {
  return getUnavailableReason(
    useDevice(deviceId),
    capability,
    useConnectionStatus(),
  );
}
