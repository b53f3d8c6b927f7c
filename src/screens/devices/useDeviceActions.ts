import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import Monitor from 'lucide-react-native/icons/monitor';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../api/types';
import { getUnavailableReason } from '../../devices/device-availability';
import { useAppNavigation } from '../../navigation/hooks';
import { useConnectionStatus } from '../../store/hooks';

export interface DeviceAction {
  title: string;
  icon: LucideIcon;
  disabledReason: string | undefined;
  onPress: () => void;
}

export function useDeviceActions(
  device: Device,
): Record<'screen' | 'terminal' | 'files' | 'agent', DeviceAction> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useConnectionStatus();
  const params = { deviceId: device.id };
  return {
    screen: {
      title: t('devices.action.screen'),
      icon: Monitor,
      disabledReason: getUnavailableReason(device, 'screenView', status),
      onPress: () => navigation.navigate('ScreenViewer', params),
    },
    terminal: {
      title: t('devices.action.terminal'),
      icon: SquareTerminal,
      disabledReason: getUnavailableReason(device, 'terminal', status),
      onPress: () => navigation.navigate('Terminal', params),
    },
    files: {
      title: t('devices.action.files'),
      icon: Folder,
      disabledReason: getUnavailableReason(device, 'files', status),
      onPress: () => navigation.navigate('Files', params),
    },
    agent: {
      title: t('devices.action.agent'),
      icon: Sparkles,
      disabledReason: getUnavailableReason(device, 'agent', status),
      onPress: () => navigation.navigate('NewJob', params),
    },
  };
}
