import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import type { Device } from '../api/types';
import type { StringKey } from '../i18n';
import type { BrowserParams } from './features/browser';
import type { FilesParams } from './features/files';
import type { JobsParams } from './features/jobs';
import type { PhoneShareParams } from './features/phone-share';
import type { ScreenViewerParams } from './features/screen-viewer';
import type { SettingsParams } from './features/settings';
import type { TerminalParams } from './features/terminal';

/** The first route of each tab. The tab itself is named `${TabRoute}Tab`. */
export type TabRoute = 'Devices' | 'Agents' | 'Browser' | 'Settings';

export type TabParams = Record<
  `${TabRoute}Tab`,
  { screen: TabRoute; pop: boolean } | undefined
>;

export type AppParams = Record<TabRoute, undefined> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DeviceDetail: { deviceId: string };
} & ScreenViewerParams &
  TerminalParams &
  FilesParams &
  PhoneShareParams &
  JobsParams &
  BrowserParams &
  SettingsParams;

export type AuthParams = { SignIn: undefined; EmailCode: { email: string } };

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<
  AppParams,
  Name
>;

export interface RouteDefinition {
  name: keyof AppParams;
  /** Metro inlines imports, so the screen's module loads on the first call. */
  getComponent: () => ComponentType<any>;
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition extends RouteDefinition {
  name: TabRoute;
  labelKey: StringKey;
  icon: LucideIcon;
  /** A hook that returns the number on the tab's badge. Zero hides it. */
  useBadgeCount?: () => number;
}

export interface DeviceSlotProps {
  device: Device;
}

/** A feature's routes, and the components that it adds to the core screens. */
export interface FeatureUi {
  tab?: TabDefinition;
  /** Routes that keep the tab bar, unless a full-screen route opens them. */
  routes?: RouteDefinition[];
  fullScreenRoutes?: RouteDefinition[];
  /** Wraps all signed-in screens and their sheets. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Below the header of every `Screen`. It supplies its own `mx-4 mb-3` margins. */
  Banner?: ComponentType;
  /** The same, on the first screen of each tab only. */
  TabBanner?: ComponentType;
  /** Rows of the "This phone" card on Devices. */
  thisPhoneRows?: ComponentType[];
  /** The picture on Device Detail's Screen card. It fills its parent. */
  DeviceThumbnail?: ComponentType<DeviceSlotProps>;
  /** A section below the actions on Device Detail. */
  DeviceSection?: ComponentType<DeviceSlotProps>;
}
