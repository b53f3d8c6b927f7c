import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, IconTile, Row, Text } from '../../components';
import type { DeviceSlotProps } from '../../navigation/types';
import type { Tone } from '../../theme';
import { useDeviceActions } from '../devices/useDeviceActions';
import type { DeviceAction } from '../devices/useDeviceActions';
import { ModelSetupButton } from '../jobs/components/ModelSetupButton';
import { ScreenCard } from './ScreenCard';

interface ActionTileProps extends DeviceAction {
  tone: Tone;
  detail: string;
}

function ActionTile({
  title,
  icon,
  tone,
  detail,
  disabledReason,
  onPress,
}: ActionTileProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${disabledReason ?? detail}`}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-card bg-card px-4 py-3.5 active:bg-input"
    >
      <IconTile icon={icon} tone={isDisabled ? 'muted' : tone} />
      <Text
        variant="rowTitle"
        color={isDisabled ? 'muted' : 'foreground'}
        className="mt-2"
      >
        {title}
      </Text>
      <Text variant="detail">{disabledReason ?? detail}</Text>
    </Pressable>
  );
}

export function DeviceActions({ device }: DeviceSlotProps): ReactElement {
  const { t } = useTranslation();
  const { screen, terminal, files, agent } = useDeviceActions(device);
  return (
    <>
      <ScreenCard device={device} action={screen} />
      <View className="flex-row gap-3">
        <ActionTile
          {...terminal}
          tone="success"
          detail={t('devices.detail.terminal')}
        />
        <ActionTile
          {...files}
          tone="link"
          detail={t(
            device.kind === 'phone'
              ? 'devices.detail.sharedFolders'
              : 'devices.detail.wholeDisk',
          )}
        />
      </View>
      <Card>
        <Row
          {...agent}
          title={t('devices.action.runAgent')}
          tone="agent"
          detail={t('devices.detail.agent')}
          action={agent.disabledReason && <ModelSetupButton device={device} />}
        />
      </Card>
    </>
  );
}
