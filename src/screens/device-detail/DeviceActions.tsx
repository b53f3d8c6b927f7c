import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card, IconTile, Row, Text, useIsLargeText } from '../../components';
import type { DeviceSlotProps } from '../../navigation/types';
import type { Tone } from '../../theme';
import { useDeviceActions } from '../devices/useDeviceActions';
import type { DeviceAction } from '../devices/useDeviceActions';
import { ModelSetupButton } from '../jobs/components/ModelSetupButton';
import { ScreenCard } from './ScreenCard';

/** From this width, the screen's picture is beside the other actions. */
const MIN_WIDTH_FOR_COLUMNS = 640;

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
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasColumns =
    width >= MIN_WIDTH_FOR_COLUMNS && !isLargeText && !screen.disabledReason;
  const columnClass = hasColumns ? 'flex-1' : 'w-full';
  const tiles: ActionTileProps[] = [
    { ...terminal, tone: 'success', detail: t('devices.detail.terminal') },
    {
      ...files,
      tone: 'link',
      detail: t(
        device.kind === 'phone'
          ? 'devices.detail.sharedFolders'
          : 'devices.detail.wholeDisk',
      ),
    },
  ];
  return (
    <View className={clsx('gap-3', hasColumns && 'flex-row')}>
      <View className={columnClass}>
        <ScreenCard device={device} action={screen} />
      </View>
      <View className={clsx('gap-3', columnClass)}>
        {isLargeText ? (
          <Card dividers="tile">
            {tiles.map(tile => (
              <Row key={tile.title} {...tile} />
            ))}
          </Card>
        ) : (
          <View className="grow flex-row gap-3">
            {tiles.map(tile => (
              <ActionTile key={tile.title} {...tile} />
            ))}
          </View>
        )}
        <Card>
          <Row
            {...agent}
            title={t('devices.action.runAgent')}
            tone="agent"
            detail={t('devices.detail.agent')}
            action={
              agent.disabledReason && <ModelSetupButton device={device} />
            }
          />
        </Card>
      </View>
    </View>
  );
}
