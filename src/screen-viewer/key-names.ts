import { i18n } from '../i18n';
import type { en } from '../i18n/en';
import type { DevicePlatform } from './screen-types';

type KeyNameOf<Key> = Key extends `screen.key.${infer Name}` ? Name : never;
type KeyName = KeyNameOf<keyof typeof en>;

export interface KeyDescription {
  /** The spoken name. */
  label: string;
  /** What is printed on the key. */
  legend: string;
}

const PLATFORM_KEY_NAMES: Partial<
  Record<DevicePlatform, Record<string, KeyName>>
> = {
  macos: { Alt: 'Option', Meta: 'Command', ' ': 'Space' },
  windows: { Meta: 'Windows' },
  linux: { Meta: 'Super' },
};

/** Names a key of the protocol as the keyboard of a `platform` computer does. */
export function describeKey(
  key: string,
  platform: DevicePlatform,
): KeyDescription {
  if (/^([a-z]|F\d+)$/.test(key)) {
    return { label: key.toUpperCase(), legend: key.toUpperCase() };
  }
  const name = PLATFORM_KEY_NAMES[platform]?.[key] ?? (key as KeyName);
  return {
    label: i18n.t(`screen.key.${name}`),
    legend: i18n.t(`screen.legend.${name}`),
  };
}
