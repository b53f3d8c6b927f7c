import CircleX from 'lucide-react-native/icons/circle-x';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader, IconButton } from '../../../components';
import { formatRelativeTime } from '../../../i18n/format';
import { useNow } from '../../../i18n/useNow';
import { selectDeviceName } from '../../../jobs/job-selectors';
import type { AgentJob } from '../../../jobs/types';
import { useAppSelector } from '../../../store/hooks';
import { useJobControl } from '../hooks/useJobControl';
import { DeleteJobButton } from './DeleteJobButton';
import { JobShortcuts } from './JobShortcuts';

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
  const deviceName = useAppSelector(state => selectDeviceName(state, job));
  const time = formatRelativeTime(job.createdAt, useNow());
  return (
    <View>
      <BackHeader
        title={job.title}
        subtitle={t('jobs.subtitle', { deviceName, time })}
        actions={
          job.finishedAt ? (
            <DeleteJobButton job={job} />
          ) : (
            <JobControls job={job} />
          )
        }
      />
      <JobShortcuts job={job} />
    </View>
  );
}
