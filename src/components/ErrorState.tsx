import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const heading = title ?? t('error.title');
  useAnnouncement([heading, message].filter(Boolean).join('. '));
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={heading}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
