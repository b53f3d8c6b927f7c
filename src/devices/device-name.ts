import { i18n } from '../i18n';
import type { DeviceInfoService } from '../services/core';

export const DEVICE_NAME_MAX_LENGTH = 40;

/** Returns why the hub would refuse `name`, or undefined if it is valid. */
export function validateDeviceName(name: string): string | undefined {
  const length = [...name.trim()].length;
  return length >= 1 && length <= DEVICE_NAME_MAX_LENGTH
    ? undefined
    : i18n.t('devices.rename.invalid', { maxLength: DEVICE_NAME_MAX_LENGTH });
}

/** Returns the system's name for this phone, shortened to what the hub accepts. */
export async function getDefaultDeviceName(
  deviceInfo: DeviceInfoService,
): Promise<string> {
  const name = (await deviceInfo.getDeviceName()).replace(/\s+/g, ' ').trim();
  return (
    [...name].slice(0, DEVICE_NAME_MAX_LENGTH).join('') ||
    i18n.t('devices.defaultName')
  );
}
