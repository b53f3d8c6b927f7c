import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { DeviceDetailScreen } from '../screens/device-detail/DeviceDetailScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import type { FeatureUi } from './types';

export const coreUi: FeatureUi = {
  tab: {
    name: 'Devices',
    labelKey: 'devices.title',
    icon: MonitorSmartphone,
    getComponent: () => DevicesScreen,
  },
  routes: [{ name: 'DeviceDetail', getComponent: () => DeviceDetailScreen }],
};
