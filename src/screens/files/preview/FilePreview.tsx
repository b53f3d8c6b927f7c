import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, IconButton, Screen } from '../../../components';
import { getFileKind } from '../../../files/file-kind';
import type { FileBreadcrumb, FileEntry } from '../../../files/file-types';
import { useFileSource } from '../../../files/useFileSource';
import { DarkScope } from '../../../theme';
import { getEntryDetail, getEntryTitle } from '../components/entry-appearance';
import { useTransferBar } from '../hooks/useTransferBar';
import { useFileActions } from '../hooks/useFileActions';
import { useFileHandoff } from '../hooks/useFileHandoff';
import { NO_BREADCRUMBS, useFileNavigation } from '../hooks/useFileNavigation';
import { DownloadedPreview } from './DownloadedPreview';
import { MediaPreview } from './MediaPreview';
import { NoPreview } from './NoPreview';
import type { NoPreviewReason } from './NoPreview';
import { TextPreview } from './TextPreview';

/** An image or a PDF is fetched whole, so a larger one waits for Save or Share. */
const MAX_DOWNLOADED_PREVIEW_SIZE = 100_000_000;

interface FilePreviewProps {
  entry: FileEntry;
  /** Set when the file was opened without passing through its directory. */
  breadcrumbs?: FileBreadcrumb[];
}

export function FilePreview({
  entry,
  breadcrumbs = NO_BREADCRUMBS,
}: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const transferBar = useTransferBar();
  const files = useFileSource(entry.deviceId);
  const actions = useFileActions(files);
  const { openBreadcrumb } = useFileNavigation(entry.deviceId, breadcrumbs);
  const parent = breadcrumbs.at(-1);
  const kind = getFileKind(entry.name);
  const isDark = kind === 'image' || kind === 'video' || kind === 'audio';
  const [localUri, setLocalUri] = useState<string>();
  const { save, share, disabledReason } = actions;
  useFileHandoff(entry);

  function renderFallback(reason: NoPreviewReason): ReactElement {
    return <NoPreview entry={entry} reason={reason} actions={actions} />;
  }

  function renderContent(): ReactElement {
    const props = { entry, files, renderFallback };
    if (kind === 'video' || kind === 'audio') {
      return <MediaPreview {...props} />;
    }
    if (kind !== 'image' && kind !== 'pdf') {
      return <TextPreview {...props} />;
    }
    return entry.size > MAX_DOWNLOADED_PREVIEW_SIZE ? (
      renderFallback('tooLarge')
    ) : (
      <DownloadedPreview {...props} kind={kind} onLoad={setLocalUri} />
    );
  }

  const screen = (
    <Screen
      scroll={false}
      background={isDark ? 'black' : 'background'}
      footer={transferBar}
      header={
        <BackHeader
          title={getEntryTitle(entry)}
          subtitle={getEntryDetail(entry)}
          actions={
            <>
              {parent && (
                <IconButton
                  icon={FolderOpen}
                  label={t('files.action.showFolder')}
                  onPress={() => openBreadcrumb(parent)}
                />
              )}
              {save && (
                <IconButton
                  icon={Download}
                  label={t('common.save')}
                  disabled={disabledReason !== undefined}
                  onPress={() => save(entry)}
                />
              )}
              <IconButton
                icon={Share}
                label={t('common.share')}
                disabled={
                  disabledReason !== undefined && localUri === undefined
                }
                onPress={() => share(entry, localUri)}
              />
            </>
          }
        />
      }
    >
      {renderContent()}
      {actions.dialog}
    </Screen>
  );
  return isDark ? <DarkScope>{screen}</DarkScope> : screen;
}
