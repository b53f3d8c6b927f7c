import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandCard, SegmentedControl, Sheet, Text } from '../../components';
import { PLATFORM_NAMES } from '../../devices/device-status';
import {
  COMPUTER_PLATFORMS,
  getSetupCommands,
  SETUP_STEPS,
} from '../../devices/setup-commands';
import type {
  ComputerPlatform,
  SetupStepName,
} from '../../devices/setup-commands';
import { useAppSelector } from '../../store/hooks';

interface SetupStepProps {
  number: number;
  title: string;
  detail?: string;
  command: string;
}

function SetupStep({
  number,
  title,
  detail,
  command,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center gap-2.5 px-1">
        <View className="h-6 w-6 items-center justify-center rounded-full bg-link/tint">
          <Text variant="caption" color="link" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <Text variant="rowTitle" className="flex-1">
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="detail" className="px-1">
          {detail}
        </Text>
      )}
      <CommandCard
        command={command}
        copyLabel={t('devices.add.copy', { number })}
      />
    </View>
  );
}

interface AddComputerSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function AddComputerSheet({
  visible,
  onClose,
}: AddComputerSheetProps): ReactElement {
  const { t } = useTranslation();
  const hubUrl = useAppSelector(state => state.hub.url);
  const email = useAppSelector(state => state.account?.email ?? 'EMAIL');
  const [platform, setPlatform] = useState<ComputerPlatform>('macos');
  const commands = getSetupCommands(platform, hubUrl, email);
  const details: Partial<Record<SetupStepName, string>> = {
    login: t('devices.add.waiting'),
    status: t(`devices.add.status.${platform}`),
    startAtLogin: t(`devices.add.startAtLogin.${platform}`),
  };
  return (
    <Sheet visible={visible} title={t('devices.add.title')} onClose={onClose}>
      <SegmentedControl
        values={COMPUTER_PLATFORMS}
        value={platform}
        getLabel={value => PLATFORM_NAMES[value] ?? value}
        onChange={setPlatform}
      />
      <Text color="muted" className="px-1">
        {t(
          platform === 'windows'
            ? 'devices.add.introWindows'
            : 'devices.add.intro',
        )}
      </Text>
      {SETUP_STEPS.map((step, index) => (
        <SetupStep
          key={step}
          number={index + 1}
          title={t(`devices.add.${step}`)}
          detail={details[step]}
          command={commands[step]}
        />
      ))}
    </Sheet>
  );
}
