import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useUnavailableReason } from '../../../devices/useDevice';
import { selectDeviceName } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';

const HOME_PATH = '~';

function getBaseName(path: string): string {
  return path.split(/[/\\]/).filter(Boolean).pop() ?? path;
}

interface ShortcutProps {
  icon: LucideIcon;
  title: string;
  label: string;
  disabledReason: string | undefined;
  onPress: () => void;
}

function Shortcut({
  icon,
  title,
  label,
  disabledReason,
  onPress,
}: ShortcutProps): ReactElement {
  const color = disabledReason ? 'muted' : 'link';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={disabledReason}
      disabled={disabledReason !== undefined}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-card px-2.5 py-[7px]">
        <Icon icon={icon} color={color} size={15} />
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="max-w-28"
        >
          {title}
        </Text>
      </View>
    </Pressable>
  );
}

interface JobShortcutsProps {
  job: AgentJob;
}

/** Opens the job's directory, screen or shell, and names its model. */
export function JobShortcuts({ job }: JobShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const { modelName, workDir } = job;
  const deviceId = job.deviceId ?? '';
  const homeTitle = t('jobs.form.home');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mt-1.5 grow-0"
      contentContainerClassName="items-center gap-1.5 px-4 pb-0.5"
    >
      <Shortcut
        icon={Folder}
        title={workDir ? getBaseName(workDir) : homeTitle}
        label={t('jobs.detail.openWorkDir', { path: workDir ?? homeTitle })}
        disabledReason={useUnavailableReason(deviceId, 'files')}
        onPress={() =>
          navigation.push('Files', { deviceId, path: workDir ?? HOME_PATH })
        }
      />
      <Shortcut
        icon={Monitor}
        title={t('jobs.detail.screen')}
        label={t('jobs.detail.openScreen', { deviceName })}
        disabledReason={useUnavailableReason(deviceId, 'screenView')}
        onPress={() => navigation.navigate('ScreenViewer', { deviceId })}
      />
      <Shortcut
        icon={SquareTerminal}
        title={t('jobs.detail.terminal')}
        label={t('jobs.detail.openTerminal')}
        disabledReason={useUnavailableReason(deviceId, 'terminal')}
        onPress={() =>
          navigation.navigate('Terminal', {
            deviceId,
            workingDirectory: workDir ?? undefined,
          })
        }
      />
      {modelName && (
        <Text
          variant="detail"
          maxFontSizeMultiplier={1.3}
          aria-label={t('jobs.detail.model', { modelName })}
          className="pl-1"
        >
          {modelName}
        </Text>
      )}
    </ScrollView>
  );
}
