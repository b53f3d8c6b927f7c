import Laptop from 'lucide-react-native/icons/laptop';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Device } from '../../api/types';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LargeHeader,
  Screen,
  SectionLabel,
  SkeletonRows,
  useRefreshControl,
  useToast,
} from '../../components';
import { selectOtherDevices } from '../../devices/device-selectors';
import { refreshDevices } from '../../devices/device-sync';
import {
  useAppDispatch,
  useAppSelector,
  useConnectionStatus,
} from '../../store/hooks';
import { AddComputerSheet } from './AddComputerSheet';
import { DeviceCard } from './DeviceCard';
import { ThisPhoneSection } from './ThisPhoneSection';

/** A small phone shows 4 cards, and a tablet 8. */
const INITIAL_CARD_COUNT = 8;
/** Each mounted card polls its computer's terminals, so only one screen above and below is kept. */
const MOUNTED_SCREEN_COUNT = 3;

function renderDevice(device: Device): ReactElement {
  return (
    <View key={device.id} className="pb-3">
      <DeviceCard device={device} />
    </View>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const devices = useAppSelector(selectOtherDevices);
  const isLoaded = useAppSelector(state => state.devices.syncedAt !== null);
  const hasLoadFailed = useAppSelector(state => state.devices.hasLoadFailed);
  const isOffline = useConnectionStatus() === 'offline';
  const [isAdding, setIsAdding] = useState(false);
  const computers = devices.filter(device => device.kind === 'computer');
  const phones = devices.filter(device => device.kind === 'phone');

  async function handleRefresh(): Promise<void> {
    if (!(await dispatch(refreshDevices()))) {
      showToast(t('devices.loadFailed'), 'danger');
    }
  }

  const refreshControl = useRefreshControl(handleRefresh);
  const isLoading = !isLoaded && !hasLoadFailed && !isOffline;

  function renderPlaceholder(): ReactElement {
    return isLoaded ? (
      <EmptyState
        icon={Laptop}
        title={t('devices.empty.title')}
        message={t('devices.empty.message')}
        action={{
          label: t('devices.empty.action'),
          onPress: () => setIsAdding(true),
        }}
      />
    ) : (
      <ErrorState
        title={t('devices.loadFailed')}
        message={t('devices.loadFailedDetail')}
        onRetry={handleRefresh}
      />
    );
  }

  return (
    <Screen
      header={
        <LargeHeader
          title={t('devices.title')}
          actions={
            <IconButton
              icon={Plus}
              variant="card"
              label={t('devices.add.title')}
              onPress={() => setIsAdding(true)}
            />
          }
        />
      }
      scroll={false}
    >
      <FlatList
        data={computers}
        renderItem={({ item }) => renderDevice(item)}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          computers.length > 0 || isLoading ? (
            <SectionLabel title={t('devices.computers')} />
          ) : null
        }
        ListEmptyComponent={
          isLoading ? (
            <View className="pb-3">
              <SkeletonRows rowCount={2} />
            </View>
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <>
            <View className="pb-3">
              <ThisPhoneSection />
            </View>
            {phones.length > 0 && <SectionLabel title={t('devices.phones')} />}
            {phones.map(renderDevice)}
            {computers.length === 0 && !isLoading && renderPlaceholder()}
          </>
        }
      />
      <AddComputerSheet visible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 4 },
  footer: { flexGrow: 1 },
});
