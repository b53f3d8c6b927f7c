import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteJobMutation } from '../../../api/generated/endpoints';
import { Button, ConfirmDialog } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { jobRemoved } from '../../../jobs/jobs-slice';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useIsOnline } from '../../../store/hooks';

interface FinishedJobActionsProps {
  job: AgentJob;
  /** Follow-ups that the job never read. Run again adds them to the instruction. */
  unreadTexts: string[];
}

export function FinishedJobActions({
  job,
  unreadTexts,
}: FinishedJobActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [deleteJob, { error }] = useDeleteJobMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleDelete(): Promise<void> {
    if (!(await deleteJob({ jobId: job.id })).error) {
      dispatch(jobRemoved(job.id));
      navigation.goBack();
    }
  }

  function handleRunAgain(): void {
    navigation.navigate('NewJob', {
      deviceId: job.deviceId ?? '',
      instruction: [job.instruction, ...unreadTexts].join('\n\n'),
      workDir: job.workDir ?? undefined,
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('common.delete')}
        icon={Trash2}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        className="flex-1"
      />
      <Button
        label={t('jobs.detail.runAgain')}
        icon={RotateCw}
        disabled={!isOnline}
        onPress={handleRunAgain}
        className="flex-1"
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('jobs.detail.deleteTitle')}
        message={t('jobs.detail.deleteMessage', { title: job.title })}
        confirmLabel={t('jobs.detail.deleteConfirm')}
        destructive
        error={error && getErrorMessage(error)}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
