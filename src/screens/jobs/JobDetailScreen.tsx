import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  Divider,
  EmptyState,
  ErrorState,
  Screen,
} from '../../components';
import { useReportHandoff } from '../../handoff/useReportHandoff';
import { getErrorMessage } from '../../i18n/error-message';
import type { AgentJob } from '../../jobs/types';
import type { ScreenProps } from '../../navigation/types';
import { DiscardGuard } from './components/DiscardGuard';
import { FinishedJobActions } from './components/FinishedJobActions';
import { FollowUpComposer } from './components/FollowUpComposer';
import { JobHeader } from './components/JobHeader';
import { useJob } from './hooks/useJob';
import { useStepLoader } from './hooks/useStepLoader';
import { Timeline, TimelineSkeleton } from './timeline/Timeline';

interface JobViewProps {
  job: AgentJob;
}

function JobView({ job }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const loader = useStepLoader(job.id);
  const { id, title, deviceId, finishedAt, followUps } = job;
  useReportHandoff(deviceId ? { kind: 'job', ref: id, title, deviceId } : null);

  const unsentText = finishedAt ? draft.trim() : '';
  const unreadTexts = [...followUps.map(item => item.text), unsentText];
  return (
    <Screen
      scroll={false}
      header={<JobHeader job={job} />}
      footer={
        <View className="w-full max-w-[688px] self-center">
          {finishedAt ? (
            <FinishedJobActions
              job={job}
              loader={loader}
              unreadTexts={unreadTexts.filter(Boolean)}
            />
          ) : (
            <FollowUpComposer job={job} text={draft} onChangeText={setDraft} />
          )}
        </View>
      }
    >
      <Divider inset="none" />
      <Timeline job={job} loader={loader} unsentText={unsentText} />
      <DiscardGuard
        title={t('jobs.detail.discardTitle')}
        hasUnsentText={!finishedAt && draft.trim() !== ''}
      />
    </Screen>
  );
}

export function JobDetailScreen({
  route,
  navigation,
}: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const { job, isGone, error, refetch } = useJob(route.params.jobId);
  if (job) {
    return <JobView key={job.id} job={job} />;
  }
  return (
    <Screen header={<BackHeader title={t('jobs.detail.title')} />}>
      {isGone ? (
        <EmptyState
          icon={Sparkles}
          tone="muted"
          title={t('jobs.detail.goneTitle')}
          message={t('jobs.detail.goneMessage')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      ) : error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <TimelineSkeleton />
      )}
    </Screen>
  );
}
