import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '../../../components';
import type { FileEntry } from '../../../files/file-types';
import type { DeviceFiles } from '../../../files/useFileSource';
import { getFileAppearance } from '../components/entry-appearance';
import type { FileActions } from '../hooks/useFileActions';

export type NoPreviewReason =
  'unsupported' | 'tooLarge' | 'undecodable' | 'empty';

/** What every kind of preview receives. */
export interface PreviewProps {
  entry: FileEntry;
  files: DeviceFiles;
  renderFallback: (reason: NoPreviewReason) => ReactElement;
}

interface NoPreviewProps {
  entry: FileEntry;
  reason: NoPreviewReason;
  actions: FileActions;
}

export function NoPreview({
  entry,
  reason,
  actions,
}: NoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { save, share, disabledReason } = actions;
  const disabled = disabledReason !== undefined;
  return (
    <ScrollView contentContainerClassName="grow px-2">
      <EmptyState
        {...getFileAppearance(entry.name)}
        title={t(`files.preview.${reason}`)}
        message={t(save ? 'files.preview.saveOrShare' : 'files.preview.share')}
        action={
          save && {
            label: t('files.action.saveToPhone'),
            disabled,
            onPress: () => save(entry),
          }
        }
      >
        <Button
          label={t('files.action.openElsewhere')}
          variant={save ? 'secondary' : 'primary'}
          disabledReason={disabledReason}
          onPress={() => share(entry)}
        />
      </EmptyState>
    </ScrollView>
  );
}
