import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge, Row } from '../../../components';
import { formatRelativeTime } from '../../../i18n/format';
import { selectDeviceName, selectJobStatus } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { STATUS_APPEARANCES } from './job-appearance';

// Below this, in points at the default text size, the badge leaves the title too little width.
const MIN_WIDTH_FOR_BADGE = 350;

interface JobRowProps {
  job: AgentJob;
  now: number;
}

export function JobRow({ job, now }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const status = useAppSelector(state => selectJobStatus(state, job));
  const { icon, tone } = STATUS_APPEARANCES[status];
  const label = t(`jobs.state.${status}`);
  const time = formatRelativeTime(job.createdAt, now);
  const detail = t('jobs.subtitle', { deviceName, time });
  return (
    <Row
      title={job.title}
      detail={hasBadge ? detail : `${label} · ${detail}`}
      icon={icon}
      tone={tone}
      accessory={hasBadge ? <Badge label={label} tone={tone} /> : null}
      accessibilityLabel={`${job.title}, ${label}, ${detail}`}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
