import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components';
import { formatRelativeTime } from '../../../i18n/format';
import { selectDeviceName } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { STATE_APPEARANCES } from './job-appearance';

interface JobRowProps {
  job: AgentJob;
  now: number;
}

export function JobRow({ job, now }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const { icon, tone } = STATE_APPEARANCES[job.state];
  const status = t(`jobs.state.${job.state}`);
  const time = formatRelativeTime(job.createdAt, now);
  const detail = t('jobs.subtitle', { deviceName, time });
  return (
    <Row
      title={job.title}
      detail={detail}
      icon={icon}
      tone={tone}
      accessory={<Badge label={status} tone={tone} />}
      accessibilityLabel={`${job.title}, ${status}, ${detail}`}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
