import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { filePreferencesChanged } from '../../../files/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface EmptyDirectoryProps {
  query: string;
  onClearSearch: () => void;
  onSend?: () => void;
}

export function EmptyDirectory({
  query,
  onClearSearch,
  onSend,
}: EmptyDirectoryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const includeHidden = useAppSelector(
    state => state.filePreferences.includeHidden,
  );
  const hiddenFilesButton = !includeHidden && (
    <Button
      label={t('files.action.hidden')}
      variant="plain"
      onPress={() => dispatch(filePreferencesChanged({ includeHidden: true }))}
    />
  );
  return query === '' ? (
    <EmptyState
      icon={FolderOpen}
      title={t('files.empty.title')}
      message={t(onSend ? 'files.empty.sendMessage' : 'files.empty.message')}
      action={onSend && { label: t('files.action.send'), onPress: onSend }}
    >
      {hiddenFilesButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title={t('files.noMatch.title')}
      message={t('files.noMatch.message', { query })}
      action={{
        label: t('files.noMatch.clear'),
        variant: 'secondary',
        onPress: onClearSearch,
      }}
    >
      {hiddenFilesButton}
    </EmptyState>
  );
}
