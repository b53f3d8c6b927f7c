import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner, Icon, Text, useAnnouncement } from '../../../components';
import { formatDuration } from '../../../i18n/format';
import { selectDeviceName, selectJobStatus } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppSelector } from '../../../store/hooks';
import { useColors } from '../../../theme';
import { STATUS_APPEARANCES } from '../components/job-appearance';

interface StatusLineProps {
  job: AgentJob;
}

/** The last line of the timeline: what the job is doing, or how it ended. */
export function StatusLine({ job }: StatusLineProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useAppSelector(state => selectJobStatus(state, job));
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const { icon, tone } = STATUS_APPEARANCES[status];
  const offlineTitle = t('jobs.status.computerOffline', { deviceName });
  // An approval card announces its own title.
  const stateLabel =
    job.prompt?.kind === 'approval' ? undefined : t(`jobs.state.${job.state}`);
  useAnnouncement(status === 'offline' ? offlineTitle : stateLabel);

  if (job.failure) {
    return (
      <Banner
        icon={icon}
        tone={tone}
        title={t(`jobs.failure.${job.failure.code}`)}
        detail={job.failure.detail || undefined}
      />
    );
  }
  if (status === 'offline') {
    const detail = t('jobs.status.computerOfflineDetail');
    return (
      <Banner icon={icon} tone={tone} title={offlineTitle} detail={detail} />
    );
  }
  if (job.state === 'awaiting_input' || job.state === 'failed') {
    return null;
  }

  const durationMs =
    Date.parse(job.finishedAt ?? job.createdAt) - Date.parse(job.createdAt);
  const duration = formatDuration(durationMs);
  return (
    <View role="status" className="min-h-6 flex-row items-center gap-2.5">
      {job.state === 'running' ? (
        <ActivityIndicator size="small" color={colors.agent} />
      ) : (
        <Icon icon={icon} color={tone} size={18} />
      )}
      <Text variant="detail" className="flex-1">
        {job.state === 'running' && job.allowsEverything
          ? t('jobs.status.runningWithoutApproval')
          : t(`jobs.status.${job.state}`, { deviceName, duration })}
      </Text>
    </View>
  );
}
