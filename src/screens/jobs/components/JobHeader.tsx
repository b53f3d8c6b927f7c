import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cpu from 'lucide-react-native/icons/cpu';
import Monitor from 'lucide-react-native/icons/monitor';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BackHeader, Icon, IconButton, Text } from '../../../components';
import { useUnavailableReason } from '../../../devices/useDevice';
import { formatRelativeTime } from '../../../i18n/format';
import { useNow } from '../../../i18n/useNow';
import { selectDeviceName } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { useJobControl } from '../hooks/useJobControl';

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
      <View className="flex-row items-center gap-1.5 rounded-full bg-card px-3 py-[7px]">
        <Icon icon={icon} color={color} size={15} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
    </Pressable>
  );
}

interface JobHeaderProps {
  job: AgentJob;
}

function JobControls({ job }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sendControl, canControl } = useJobControl(job.id);
  const action = job.state === 'paused' ? 'resume' : 'pause';
  return (
    <>
      <IconButton
        icon={action === 'resume' ? Play : Pause}
        label={t(`jobs.detail.${action}`)}
        disabled={!canControl || !['running', 'paused'].includes(job.state)}
        onPress={() => sendControl({ action })}
      />
      <IconButton
        icon={CircleX}
        color="danger"
        label={t('jobs.detail.cancel')}
        disabled={!canControl}
        onPress={() => sendControl({ action: 'cancel' })}
      />
    </>
  );
}

export function JobHeader({ job }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const time = formatRelativeTime(job.createdAt, useNow());
  const deviceId = job.deviceId ?? '';
  const workingDirectory = job.workDir ?? undefined;
  return (
    <View>
      <BackHeader
        title={job.title}
        subtitle={t('jobs.subtitle', { deviceName, time })}
        actions={!job.finishedAt && <JobControls job={job} />}
      />
      <View className="-mt-1.5 flex-row items-center gap-2 px-4 pb-0.5">
        <View className="flex-1 flex-row items-center gap-1.5">
          {job.modelName && (
            <>
              <Icon icon={Cpu} color="muted" size={15} />
              <Text
                variant="detail"
                numberOfLines={1}
                aria-label={t('jobs.detail.model', {
                  modelName: job.modelName,
                })}
                className="shrink"
              >
                {job.modelName}
              </Text>
            </>
          )}
        </View>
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
            navigation.navigate('Terminal', { deviceId, workingDirectory })
          }
        />
      </View>
    </View>
  );
}
