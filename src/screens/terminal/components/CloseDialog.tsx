import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

interface CloseDialogProps {
  viewer: TerminalViewer;
  onClosed(): void;
  onKeepRunning(): void;
  onCancel(): void;
}

export function CloseDialog({
  viewer,
  onClosed,
  onKeepRunning,
  onCancel,
}: CloseDialogProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const command = viewer.session.get()?.command;
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('terminal.close.title')}
      message={
        command
          ? t('terminal.close.running', { command })
          : t('terminal.close.idle')
      }
      confirmLabel={t('terminal.close.confirm')}
      alternative={{
        label: t('terminal.close.keepRunning'),
        onPress: onKeepRunning,
      }}
      error={error}
      onConfirm={() =>
        viewer.channel
          .closeTerminal()
          .then(onClosed, failure => setError(getErrorMessage(failure)))
      }
      onCancel={onCancel}
    />
  );
}
