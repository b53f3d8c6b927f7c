import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandCard, IconButton, Sheet, Text } from '../../../components';
import type { DeviceSlotProps } from '../../../navigation/types';

const SETUP_COMMAND =
  'reachdeck jobs setup --url http://localhost:11434/v1 --model NAME';

/** Explains how to give `device` the `agent` capability. Shows nothing if it has it or can't have it. */
export function ModelSetupButton({
  device,
}: DeviceSlotProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (device.kind !== 'computer' || device.capabilities.includes('agent')) {
    return null;
  }

  return (
    <>
      <IconButton
        icon={Info}
        size={20}
        label={t('jobs.setup.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('jobs.setup.title')}
        onClose={() => setIsOpen(false)}
      >
        <Text color="muted" className="px-1">
          {t('jobs.setup.intro')}
        </Text>
        <Text className="px-1">
          {t('jobs.setup.run', { deviceName: device.name })}
        </Text>
        <CommandCard command={SETUP_COMMAND} copyLabel={t('common.copy')} />
        <Text variant="detail" className="px-1">
          {t('jobs.setup.privacy')}
        </Text>
      </Sheet>
    </>
  );
}
