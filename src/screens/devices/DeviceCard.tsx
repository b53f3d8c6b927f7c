import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Device } from '../../api/types';
import { Card, Icon, Row, Text } from '../../components';
import { getDeviceIcon } from '../../devices/device-icon';
import { describeDeviceStatus } from '../../devices/device-status';
import { useNow } from '../../i18n/useNow';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline } from '../../store/hooks';
import { useTerminalSessions } from '../../terminal/useTerminalSessions';
import { useDeviceActions } from './useDeviceActions';
import type { DeviceAction } from './useDeviceActions';

interface QuickActionProps {
  action: DeviceAction;
  deviceName: string;
}

function QuickAction({ action, deviceName }: QuickActionProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = action.disabledReason !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={t('devices.action.label', {
        action: action.title,
        name: deviceName,
      })}
      accessibilityHint={action.disabledReason}
      disabled={isDisabled}
      onPress={action.onPress}
      className={clsx(
        'min-h-[52px] flex-1 items-center justify-center gap-1 rounded-tile bg-input px-0.5 py-1.5 active:opacity-60',
        isDisabled && 'opacity-50',
      )}
    >
      <Icon icon={action.icon} color={isDisabled ? 'muted' : 'link'} />
      <Text
        variant="caption"
        color={isDisabled ? 'muted' : 'foreground'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {action.title}
      </Text>
    </Pressable>
  );
}

interface DeviceCardProps {
  device: Device;
}

export function DeviceCard({ device }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = describeDeviceStatus(device, useIsOnline(), useNow());
  const terminalCount =
    useTerminalSessions(device.id)?.filter(({ state }) => state !== 'closed')
      .length ?? 0;
  const { icon, tone } = getDeviceIcon(device);
  const { screen, terminal, files, agent } = useDeviceActions(device);
  const actions =
    device.kind === 'computer'
      ? [screen, terminal, files, agent]
      : [screen, files];
  return (
    <Card>
      <Row
        icon={icon}
        tone={device.online ? tone : 'muted'}
        title={device.name}
        status={status.tone}
        detail={
          terminalCount === 0
            ? status.label
            : `${status.label} · ${t('terminal.list.count', { count: terminalCount })}`
        }
        onPress={() =>
          navigation.navigate('DeviceDetail', { deviceId: device.id })
        }
      />
      {device.online && (
        <View className="flex-row gap-2 px-4 pb-3.5 pt-0.5">
          {actions.map(action => (
            <QuickAction
              key={action.title}
              action={action}
              deviceName={device.name}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
