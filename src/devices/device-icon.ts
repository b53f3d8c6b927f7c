import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Device } from '../api/types';
import type { Tone } from '../theme';

/** Returns the `icon` and `tone` props of the tile for `device`. */
export function getDeviceIcon(device: Device): {
  icon: LucideIcon;
  tone: Tone;
} {
  if (device.kind === 'phone') {
    return { icon: Smartphone, tone: 'success' };
  }
  if (
    device.platform === 'linux' &&
    !device.capabilities.includes('screenView')
  ) {
    return { icon: Server, tone: 'agent' };
  }
  return { icon: device.platform === 'macos' ? Laptop : Monitor, tone: 'link' };
}
