import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';

interface DiscardGuardProps {
  hasUnsentText: boolean;
  title: string;
}

/** Asks before the screen closes while it holds text that was not sent. */
export function DiscardGuard({
  hasUnsentText,
  title,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      visible={blockedAction !== undefined}
      title={title}
      message={t('jobs.form.discardMessage')}
      confirmLabel={t('jobs.form.discard')}
      cancelLabel={t('jobs.form.keepEditing')}
      destructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
