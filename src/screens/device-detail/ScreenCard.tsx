import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Device } from '../../api/types';
import { Icon, Row } from '../../components';
import { useUnavailableReason } from '../../devices/useDevice';
import { FEATURE_UIS } from '../../navigation/features';
import { lastPictures } from '../../screen-viewer/last-pictures';
import { useObservable } from '../../store/hooks';
import type { DeviceAction } from '../devices/useDeviceActions';
import { ScreenIllustration } from './ScreenIllustration';

interface ScreenCardProps {
  device: Device;
  action: DeviceAction;
}

export function ScreenCard({ device, action }: ScreenCardProps): ReactElement {
  const { t } = useTranslation();
  const viewOnlyReason = useUnavailableReason(device.id, 'screenControl');
  const displayCount =
    useObservable(lastPictures)[device.id]?.displayCount ?? 1;
  const isDisabled = action.disabledReason !== undefined;

  function getDetail(): string {
    if (device.kind === 'phone') {
      return [action.disabledReason, viewOnlyReason].filter(Boolean).join('\n');
    }
    return (
      action.disabledReason ??
      (viewOnlyReason === undefined
        ? t('devices.detail.control', { count: displayCount })
        : t('devices.detail.viewOnly', { reason: viewOnlyReason }))
    );
  }

  const detail = getDetail();
  return (
    <Pressable
      role="button"
      aria-label={`${action.title}, ${detail}`}
      disabled={isDisabled}
      onPress={action.onPress}
      className="overflow-hidden rounded-card bg-card active:opacity-80"
    >
      {!isDisabled && (
        <View className="aspect-[9/5] w-full">
          <ScreenIllustration kind={device.kind} />
          <View className="absolute inset-0">
            {FEATURE_UIS.map(
              (ui, index) =>
                ui.DeviceThumbnail && (
                  <ui.DeviceThumbnail key={index} device={device} />
                ),
            )}
          </View>
        </View>
      )}
      <Row
        icon={isDisabled ? action.icon : undefined}
        title={action.title}
        detail={detail}
        disabled={isDisabled}
        accessory={
          !isDisabled && <Icon icon={ChevronRight} color="muted" size={18} />
        }
      />
    </Pressable>
  );
}
