import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  allTabsClosed,
  selectActiveTab,
  selectTabs,
  tabActivated,
  tabClosed,
  tabOpened,
} from '../../browser/tabs-slice';
import {
  Button,
  ConfirmDialog,
  IconButton,
  LargeHeader,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { OtherDeviceTabs } from './components/OtherDeviceTabs';
import { TabCard } from './components/TabCard';

const FOUR_COLUMN_WIDTH = 640;

export function TabSwitcherScreen({
  navigation,
}: ScreenProps<'TabSwitcher'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const tabs = useAppSelector(selectTabs);
  const activeTab = useAppSelector(selectActiveTab);
  const [isClosingAll, setIsClosingAll] = useState(false);

  function dispatchAndReturn(action: { type: string }): void {
    dispatch(action);
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <LargeHeader
          title={t('browser.tabCount', { count: tabs.length })}
          actions={
            <>
              <Button
                label={t('common.done')}
                variant="plain"
                onPress={() => navigation.goBack()}
              />
              <IconButton
                icon={Plus}
                label={t('browser.newTab')}
                variant="card"
                onPress={() => dispatchAndReturn(tabOpened(null))}
              />
            </>
          }
        />
      }
    >
      <View
        role="tablist"
        aria-label={t('browser.openTabs')}
        className="-mx-1.5 flex-row flex-wrap"
      >
        {tabs.map(tab => (
          <View
            key={tab.id}
            className={width < FOUR_COLUMN_WIDTH ? 'w-1/2 p-1' : 'w-1/4 p-1'}
          >
            <TabCard
              tab={tab}
              isActive={tab === activeTab}
              onSelect={() => dispatchAndReturn(tabActivated(tab.id))}
              onClose={() => dispatch(tabClosed(tab.id))}
            />
          </View>
        ))}
      </View>
      {tabs.length > 1 && (
        <Button
          label={t('browser.closeAll')}
          variant="plain"
          onPress={() => setIsClosingAll(true)}
        />
      )}
      <OtherDeviceTabs />
      <ConfirmDialog
        visible={isClosingAll}
        destructive
        title={t('browser.closeAll.title', { count: tabs.length })}
        message={t('browser.closeAll.message')}
        confirmLabel={t('browser.closeAll')}
        onConfirm={() => dispatchAndReturn(allTabsClosed())}
        onCancel={() => setIsClosingAll(false)}
      />
    </Screen>
  );
}
