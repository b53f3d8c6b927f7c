import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BannersContext, PortalHost } from '../components';
import { AppBanners, BannerAnnouncements } from './AppBanners';
import { coreUi } from './core-routes';
import { FEATURE_UIS } from './features';
import { TabBar } from './TabBar';
import type {
  AppParams,
  RouteDefinition,
  TabDefinition,
  TabParams,
} from './types';

const UIS = [coreUi, ...FEATURE_UIS];
const TABS = UIS.flatMap(ui => ui.tab ?? []);
const ROUTES = UIS.flatMap(ui => ui.routes ?? []);
const FULL_SCREEN_ROUTES = UIS.flatMap(ui => ui.fullScreenRoutes ?? []);

const SCREEN_OPTIONS = { headerShown: false };
const BANNERS = <AppBanners />;
const TAB_BANNERS = <AppBanners isTabRoute />;

const Stack = createNativeStackNavigator<AppParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function renderRoute({
  name,
  getComponent,
  options,
}: RouteDefinition): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      options={options}
    />
  );
}

function renderTabBanners({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <BannersContext value={TAB_BANNERS}>{children}</BannersContext>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} tabs={TABS} />;
}

function renderTabStack(tab: TabDefinition): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Group screenLayout={renderTabBanners}>
        {renderRoute(tab)}
      </Stack.Group>
      {ROUTES.map(renderRoute)}
    </Stack.Navigator>
  );
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(tab => (
        <Tabs.Screen key={tab.name} name={`${tab.name}Tab`}>
          {() => renderTabStack(tab)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/**
 * The signed-in app. `ROUTES` are in every stack, so each opens above the
 * screen that navigated to it, and going back returns to that screen.
 */
export function AppNavigator(): ReactElement {
  return UIS.reduceRight(
    (children, { Provider }) =>
      Provider ? <Provider>{children}</Provider> : children,
    <BannersContext value={BANNERS}>
      <BannerAnnouncements />
      <PortalHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {[...FULL_SCREEN_ROUTES, ...ROUTES].map(renderRoute)}
        </Stack.Navigator>
      </PortalHost>
    </BannersContext>,
  );
}
