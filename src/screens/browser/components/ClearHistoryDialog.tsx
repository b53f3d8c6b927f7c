import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clearHistory } from '../../../browser/browser-sync';
import { ConfirmDialog, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch } from '../../../store/hooks';

interface ClearHistoryDialogProps {
  onClose: () => void;
}

export function ClearHistoryDialog({
  onClose,
}: ClearHistoryDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleConfirm(): Promise<void> {
    try {
      await dispatch(clearHistory());
      onClose();
      showToast(t('history.cleared'), 'success');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('history.clear.title')}
      message={t('history.clear.message')}
      confirmLabel={t('history.clear.confirm')}
      error={errorMessage}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
