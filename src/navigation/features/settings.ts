import Settings from 'lucide-react-native/icons/settings';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { LicencesScreen } from '../../screens/settings/LicencesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { FeatureUi } from '../types';

export type SettingsParams = {
  About: undefined;
  Licences: undefined;
};

export const settingsUi: FeatureUi = {
  tab: {
    name: 'Settings',
    labelKey: 'settings.title',
    icon: Settings,
    getComponent: () => SettingsScreen,
  },
  routes: [
    { name: 'About', getComponent: () => AboutScreen },
    { name: 'Licences', getComponent: () => LicencesScreen },
  ],
};
