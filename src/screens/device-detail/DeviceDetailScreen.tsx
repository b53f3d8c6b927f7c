import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PowerOff from 'lucide-react-native/icons/power-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Banner,
  EmptyState,
  IconButton,
  Screen,
  useAnnouncement,
} from '../../components';
import { describeDeviceStatus } from '../../devices/device-status';
import { useDevice } from '../../devices/useDevice';
import { useDeviceLatency } from '../../devices/useDeviceLatency';
import { useNow } from '../../i18n/useNow';
import { FEATURE_UIS } from '../../navigation/features';
import type { ScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../store/hooks';
import { DeviceActions } from './DeviceActions';
import { DeviceOptions } from './DeviceOptions';

export function DeviceDetailScreen({
  route,
  navigation,
}: ScreenProps<'DeviceDetail'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const now = useNow();
  const latencyMs = useDeviceLatency(
    deviceId,
    isFocused && isOnline && device?.online === true,
  );
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isDeviceOffline = isOnline && device?.online === false;
  useAnnouncement(
    isFocused && isDeviceOffline
      ? t('devices.reason.deviceOffline')
      : undefined,
  );

  if (device === undefined) {
    return (
      <Screen header={<BackHeader title={t('devices.detail.title')} />}>
        <EmptyState
          icon={Unplug}
          tone="muted"
          title={t('devices.reason.removed')}
          message={t('devices.detail.removedMessage')}
          action={{
            label: t('devices.detail.backToDevices'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const status = describeDeviceStatus(device, isOnline, now);
  return (
    <Screen
      header={
        <BackHeader
          title={device.name}
          status={status.tone}
          subtitle={
            latencyMs === undefined
              ? status.label
              : t('devices.status.latency', { status: status.label, latencyMs })
          }
          actions={
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => setAreOptionsOpen(true)}
            />
          }
        />
      }
    >
      {isDeviceOffline && (
        <Banner
          icon={PowerOff}
          tone="muted"
          title={t('devices.detail.offline')}
          detail={t(`devices.detail.offline.${device.kind}`)}
        />
      )}
      <DeviceActions device={device} />
      {FEATURE_UIS.map(
        (ui, index) =>
          ui.DeviceSection && <ui.DeviceSection key={index} device={device} />,
      )}
      {areOptionsOpen && (
        <DeviceOptions
          device={device}
          onClose={() => setAreOptionsOpen(false)}
          onRemoved={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
