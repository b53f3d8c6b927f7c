import Laptop from 'lucide-react-native/icons/laptop';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Device } from '../../api/types';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LargeHeader,
  Screen,
  SectionLabel,
  SkeletonRows,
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

interface DeviceGroupProps {
  title: string;
  devices: Device[];
}

function DeviceGroup({
  title,
  devices,
}: DeviceGroupProps): ReactElement | null {
  if (devices.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel title={title} />
      <View className="gap-3">
        {devices.map(device => (
          <DeviceCard key={device.id} device={device} />
        ))}
      </View>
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

  function renderPlaceholder(): ReactElement {
    if (isLoaded) {
      return (
        <EmptyState
          icon={Laptop}
          title={t('devices.empty.title')}
          message={t('devices.empty.message')}
          action={{
            label: t('devices.empty.action'),
            onPress: () => setIsAdding(true),
          }}
        />
      );
    }
    if (hasLoadFailed || isOffline) {
      return (
        <ErrorState
          title={t('devices.loadFailed')}
          message={t('devices.loadFailedDetail')}
          onRetry={handleRefresh}
        />
      );
    }
    return (
      <View>
        <SectionLabel title={t('devices.computers')} />
        <SkeletonRows rowCount={2} />
      </View>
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
      onRefresh={handleRefresh}
    >
      <DeviceGroup title={t('devices.computers')} devices={computers} />
      <ThisPhoneSection />
      <DeviceGroup title={t('devices.phones')} devices={phones} />
      {computers.length === 0 && renderPlaceholder()}
      <AddComputerSheet visible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
