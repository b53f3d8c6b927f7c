import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../components';
import { getDeviceIcon } from '../../../devices/device-icon';
import { describeDeviceStatus } from '../../../devices/device-status';
import { useUnavailableReason } from '../../../devices/useDevice';
import { useNow } from '../../../i18n/useNow';
import type { DeviceSlotProps } from '../../../navigation/types';
import { ModelSetupButton } from './ModelSetupButton';

interface ComputerChoiceProps extends DeviceSlotProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function ComputerChoice({
  device,
  isSelected,
  onSelect,
}: ComputerChoiceProps): ReactElement {
  const disabledReason = useUnavailableReason(device.id, 'agent');
  const status = describeDeviceStatus(device, true, useNow());
  const isReady = disabledReason === undefined;
  return (
    <ChoiceRow
      {...getDeviceIcon(device)}
      title={device.name}
      detail={status.label}
      status={isReady ? status.tone : undefined}
      checked={isSelected && isReady}
      disabledReason={disabledReason}
      onPress={onSelect}
      action={!isReady && <ModelSetupButton device={device} />}
    />
  );
}
