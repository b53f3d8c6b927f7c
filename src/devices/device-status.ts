import type { Device } from '../api/types';
import { i18n } from '../i18n';
import { formatRelativeTime } from '../i18n/format';
import type { Tone } from '../theme';

export const PLATFORM_NAMES: Record<string, string | undefined> = {
  android: 'Android',
  ios: 'iOS',
  linux: 'Linux',
  macos: 'macOS',
  windows: 'Windows',
};

/** Without a connection to the hub, a cached `online` flag is not shown as current. */
export function describeDeviceStatus(
  device: Device,
  isHubOnline: boolean,
  now: number,
): { tone: Tone; label: string } {
  const platform = PLATFORM_NAMES[device.platform] ?? device.platform;
  if (!device.online) {
    const time = formatRelativeTime(device.lastSeenAt, now);
    return {
      tone: 'muted',
      label: i18n.t('devices.status.lastSeen', { time, platform }),
    };
  }
  return isHubOnline
    ? { tone: 'success', label: i18n.t('devices.status.online', { platform }) }
    : {
        tone: 'muted',
        label: i18n.t('devices.status.wasOnline', { platform }),
      };
}
