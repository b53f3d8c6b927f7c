import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components';
import { summarizeJob } from '../../../jobs/job-summary';
import type { StepLoader } from '../../../jobs/step-loader';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useIsOnline, useObservable } from '../../../store/hooks';

// Side by side, or stacked when large text makes a label too wide.
const BUTTON_CLASS = 'min-w-[45%] grow';

interface FinishedJobActionsProps {
  job: AgentJob;
  loader: StepLoader;
  /** Follow-ups that the job never read. Both actions add them to the new instruction. */
  unreadTexts: string[];
}

export function FinishedJobActions({
  job,
  loader,
  unreadTexts,
}: FinishedJobActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { steps, hasLoaded } = useObservable(loader.state);
  const target = {
    deviceId: job.deviceId ?? '',
    workDir: job.workDir ?? undefined,
  };

  function handleRunAgain(): void {
    navigation.navigate('NewJob', {
      ...target,
      instruction: [job.instruction, ...unreadTexts].join('\n\n'),
    });
  }

  function handleFollowUp(): void {
    navigation.navigate('NewJob', {
      ...target,
      instruction: unreadTexts.join('\n\n'),
      earlierJob: { title: job.title, summary: summarizeJob(job, steps) },
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('jobs.detail.runAgain')}
        icon={RotateCw}
        variant="secondary"
        disabled={!isOnline}
        onPress={handleRunAgain}
        className={BUTTON_CLASS}
      />
      <Button
        label={t('jobs.detail.followUpJob')}
        icon={CornerDownRight}
        disabled={!isOnline || !hasLoaded}
        onPress={handleFollowUp}
        className={BUTTON_CLASS}
      />
    </View>
  );
}
