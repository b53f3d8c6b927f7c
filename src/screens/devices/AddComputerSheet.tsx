import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Sheet, Text, useToast } from '../../components';
import { getSetupCommands } from '../../devices/setup-commands';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';

const STEPS = ['install', 'login', 'serve'] as const;

interface SetupStepProps {
  number: number;
  title: string;
  command: string;
}

function SetupStep({ number, title, command }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  function handleCopy(): void {
    clipboard.setText(command);
    showToast(t('common.copied'), 'success');
  }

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
      <Card className="flex-row items-center pl-4 pr-1">
        <Text variant="code" selectable className="flex-1 py-3.5">
          {command}
        </Text>
        <IconButton
          icon={Copy}
          size={18}
          label={t('devices.add.copy', { number })}
          onPress={handleCopy}
        />
      </Card>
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
