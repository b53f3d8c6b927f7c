import type { Device } from '../../../api/types';
import { selectThisDeviceId } from '../../../devices/device-selectors';
import { useDevice } from '../../../devices/useDevice';
import { useAppSelector } from '../../../store/hooks';

/** Undefined until this phone has registered with the hub. */
export function useThisDevice(): Device | undefined {
  return useDevice(useAppSelector(selectThisDeviceId) ?? '');
}
