import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandCard, Sheet, Text } from '../../components';
import { getSetupCommands } from '../../devices/setup-commands';
import { useAppSelector } from '../../store/hooks';

const STEPS = ['install', 'login', 'serve'] as const;

interface SetupStepProps {
  number: number;
  title: string;
  command: string;
}

function SetupStep({ number, title, command }: SetupStepProps): ReactElement {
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
  const commands = getSetupCommands(hubUrl, email);
  return (
    <Sheet visible={visible} title={t('devices.add.title')} onClose={onClose}>
      <Text color="muted" className="px-1">
        {t('devices.add.intro')}
      </Text>
      {STEPS.map((step, index) => (
        <SetupStep
          key={step}
          number={index + 1}
          title={t(`devices.add.${step}`)}
          command={commands[step]}
        />
      ))}
      <Text variant="detail" className="px-1 pt-1">
        {t('devices.add.waiting')}
      </Text>
    </Sheet>
  );
}
