import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components';
import type { Page } from '../../../files/paged-loader';
import type { Pages } from '../../../files/usePages';
import { useColors } from '../../../theme';

interface PageFooterProps {
  pages: Pages<Page<unknown, unknown>>;
  /** Shown once everything has been loaded. */
  children?: ReactNode;
}

export function PageFooter({
  pages: { page, error, retry },
  children,
}: PageFooterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pendingContent = error ? (
    <Button label={t('files.loadMore')} variant="plain" onPress={retry} />
  ) : (
    <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
  );
  return (
    <View className="items-center py-4">
      {page?.nextCursor ? pendingContent : children}
    </View>
  );
}
