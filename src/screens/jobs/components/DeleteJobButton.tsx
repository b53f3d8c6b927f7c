import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteJobMutation } from '../../../api/generated/endpoints';
import { ConfirmDialog, IconButton } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { jobRemoved } from '../../../jobs/jobs-slice';
import type { AgentJob } from '../../../jobs/types';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useIsOnline } from '../../../store/hooks';

interface DeleteJobButtonProps {
  job: AgentJob;
}

export function DeleteJobButton({ job }: DeleteJobButtonProps): ReactElement {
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

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        color="muted"
        size={20}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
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
    </>
  );
}
