import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Button, EmptyState, ErrorState, Skeleton } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type { StepLoader } from '../../../jobs/step-loader';
import type { AgentJob } from '../../../jobs/types';
import { useConnectionStatus, useObservable } from '../../../store/hooks';
import { useColors } from '../../../theme';
import { Instruction } from './Instruction';
import { StatusLine } from './StatusLine';
import { TimelineList } from './TimelineList';
import { UserBubble } from './UserBubble';

export function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3"
    >
      <Skeleton className="h-4 w-2/3 rounded-full" />
      <Skeleton className="h-11 rounded-card" />
      <Skeleton className="h-28 rounded-card" />
    </View>
  );
}

interface TimelineProps {
  job: AgentJob;
  loader: StepLoader;
  /** A follow-up that was still being typed when the job ended. */
  unsentText: string;
}

export function Timeline({
  job,
  loader,
  unsentText,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useConnectionStatus() === 'offline';
  const { steps, hasLoaded, hasOlder, error } = useObservable(loader.state);
  const instruction = <Instruction text={job.instruction} />;

  if (!hasLoaded) {
    return (
      <ScrollView contentContainerClassName="w-full max-w-[720px] grow gap-3 self-center px-4 py-3">
        {instruction}
        {isOffline ? (
          <EmptyState
            icon={CloudOff}
            tone="muted"
            title={t('jobs.detail.offlineTitle')}
            message={t('jobs.detail.offlineMessage')}
          />
        ) : error ? (
          <ErrorState
            title={t('jobs.detail.loadFailed')}
            message={getErrorMessage(error)}
            onRetry={() => loader.synchronize()}
          />
        ) : (
          <TimelineSkeleton />
        )}
      </ScrollView>
    );
  }

  const retryButton = error !== undefined && (
    <Button
      label={t('jobs.detail.retrySteps')}
      variant="plain"
      onPress={() => Promise.all([loader.synchronize(), loader.loadOlder()])}
    />
  );
  const pendingNote = t(
    job.finishedAt
      ? 'jobs.detail.followUpNotRead'
      : 'jobs.detail.followUpWaiting',
  );
  return (
    <TimelineList
      job={job}
      steps={steps}
      onStartReached={() => loader.loadOlder()}
      header={
        hasOlder
          ? retryButton || <ActivityIndicator color={colors.muted} />
          : instruction
      }
      footer={
        <>
          {retryButton}
          <StatusLine job={job} />
          {job.followUps.map(({ id, text }) => (
            <UserBubble key={id} text={text} note={pendingNote} />
          ))}
          {unsentText !== '' && (
            <UserBubble text={unsentText} note={t('jobs.detail.unsent')} />
          )}
        </>
      }
    />
  );
}
