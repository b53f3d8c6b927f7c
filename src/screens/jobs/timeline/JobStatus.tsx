import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner, Icon, Text, useAnnouncement } from '../../../components';
import { useDevice } from '../../../devices/useDevice';
import { formatDuration } from '../../../i18n/format';
import { selectDeviceName } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppSelector } from '../../../store/hooks';
import { useColors } from '../../../theme';
import { STATE_APPEARANCES } from '../components/job-appearance';

interface JobStatusProps {
  job: AgentJob;
}

/** The last line of the timeline: what the job is doing, or how it ended. */
export function JobStatus({ job }: JobStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const device = useDevice(job.deviceId ?? '');
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const { icon, tone } = STATE_APPEARANCES[job.state];
  // An approval card announces its own title.
  useAnnouncement(
    job.prompt?.kind === 'approval' ? undefined : t(`jobs.state.${job.state}`),
  );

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
  if (!job.finishedAt && device?.online === false) {
    const title = t('jobs.status.computerOffline', { deviceName });
    const detail = t('jobs.status.computerOfflineDetail');
    return (
      <Banner icon={CloudOff} tone="warning" title={title} detail={detail} />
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
