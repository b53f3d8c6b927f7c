import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteTabMutation } from '../../../api/generated/endpoints';
import { formatUrl } from '../../../browser/address';
import {
  browserApi,
  LIST_HOOK_OPTIONS,
  listItems,
} from '../../../browser/browser-api';
import { Button, IconButton, Section, useToast } from '../../../components';
import { selectOtherDevices } from '../../../devices/device-selectors';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppSelector } from '../../../store/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';
import { getPageTitle } from '../page-title';
import { PageRow } from './PageRow';

export function OtherDeviceTabs(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const devices = useAppSelector(selectOtherDevices);
  const isOffline = useOfflineReason() !== undefined;
  const [deleteTab] = useDeleteTabMutation();
  const query = browserApi.useTabPagesInfiniteQuery({}, LIST_HOOK_OPTIONS);
  const tabs = listItems(query.data) ?? [];

  async function handleRemove(tabId: string): Promise<void> {
    const { error } = await deleteTab({ tabId });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <>
      {devices
        .filter(device => tabs.some(tab => tab.deviceId === device.id))
        .map(device => (
          <Section
            key={device.id}
            title={t('browser.onDevice', { device: device.name })}
          >
            {tabs
              .filter(tab => tab.deviceId === device.id)
              .map((tab, index) => (
                <PageRow
                  key={tab.id}
                  page={tab}
                  index={index}
                  detail={formatUrl(tab.url)}
                  action={
                    // A computer cannot tell when its browser closes a page.
                    device.kind === 'computer' && (
                      <IconButton
                        icon={X}
                        label={t('browser.removeTab', {
                          title: getPageTitle(tab),
                        })}
                        color="muted"
                        size={18}
                        disabled={isOffline}
                        onPress={() => handleRemove(tab.id)}
                      />
                    )
                  }
                />
              ))}
          </Section>
        ))}
      {query.hasNextPage && (
        <Button
          label={t('browser.loadMore')}
          variant="plain"
          onPress={query.fetchNextPage}
        />
      )}
      {query.isError && !isOffline && (
        <Button
          label={t('browser.retryOtherTabs')}
          variant="plain"
          onPress={query.refetch}
        />
      )}
    </>
  );
}
