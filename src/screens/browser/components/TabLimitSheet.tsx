import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHost, formatUrl } from '../../../browser/address';
import {
  MAX_TAB_COUNT,
  pendingTabCancelled,
  selectPendingTab,
  selectTabs,
  tabClosed,
} from '../../../browser/tabs-slice';
import { Card, IconButton, Row, Sheet, Text } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getPageTitle } from '../page-title';

/** Asks which tab to close when one more than `MAX_TAB_COUNT` is opened. */
export function TabLimitSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tabs = useAppSelector(selectTabs);
  const pendingTab = useAppSelector(selectPendingTab);
  return (
    <Sheet
      visible={pendingTab !== null}
      title={t('browser.limit.title', { count: MAX_TAB_COUNT })}
      onClose={() => dispatch(pendingTabCancelled())}
    >
      <Text color="muted" className="px-1">
        {pendingTab?.url
          ? t('browser.limit.closeToOpen', { host: formatHost(pendingTab.url) })
          : t('browser.limit.closeToAdd')}
      </Text>
      <Card dividers="text">
        {tabs.map(tab => (
          <Row
            key={tab.id}
            title={getPageTitle(tab)}
            detail={tab.url === null ? undefined : formatUrl(tab.url)}
            action={
              <IconButton
                icon={X}
                label={t('browser.closeTab', { title: getPageTitle(tab) })}
                color="danger"
                size={20}
                onPress={() => dispatch(tabClosed(tab.id))}
              />
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}
