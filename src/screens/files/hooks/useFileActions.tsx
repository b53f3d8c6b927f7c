import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useToast } from '../../../components';
import { getDisplayName } from '../../../files/file-names';
import type { FileEntry } from '../../../files/file-types';
import {
  LARGE_FILE_SIZE,
  shareUri,
  startDownload,
} from '../../../files/transfer-actions';
import type { DeviceFiles } from '../../../files/useFileSource';
import { getErrorCode } from '../../../i18n/error-message';
import { formatSize } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { useErrorToast } from './useErrorToast';

interface DownloadChoice {
  entry: FileEntry;
  kind: 'save' | 'share';
}

export interface FileActions {
  /** Missing for this phone's own files. */
  save?: (entry: FileEntry) => Promise<void>;
  /** `localUri` is a copy that is already on the phone. */
  share: (entry: FileEntry, localUri?: string) => Promise<void>;
  /** Why a download can't start now. */
  disabledReason: string | undefined;
  /** The caller renders this. */
  dialog: ReactElement;
}

export function useFileActions({
  localFiles,
  unavailableReason,
}: DeviceFiles): FileActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [unconfirmed, setUnconfirmed] = useState<DownloadChoice>();

  async function download({ entry, kind }: DownloadChoice): Promise<void> {
    setUnconfirmed(undefined);
    try {
      await dispatch(startDownload(entry, kind));
    } catch (error) {
      if (getErrorCode(error) === 'phone_full') {
        showToast(
          t('files.noSpace', { size: formatSize(entry.size) }),
          'danger',
        );
      } else {
        showError(error);
      }
    }
  }

  async function requestDownload(choice: DownloadChoice): Promise<void> {
    if (choice.entry.size > LARGE_FILE_SIZE) {
      setUnconfirmed(choice);
    } else {
      await download(choice);
    }
  }

  async function share(entry: FileEntry, localUri?: string): Promise<void> {
    const uri = localUri ?? (await localFiles?.getShareUri(entry));
    await (uri === undefined
      ? requestDownload({ entry, kind: 'share' })
      : dispatch(shareUri(uri, entry)));
  }

  return {
    save: localFiles
      ? undefined
      : entry => requestDownload({ entry, kind: 'save' }),
    share: (entry, localUri) => share(entry, localUri).catch(showError),
    disabledReason: unavailableReason,
    dialog: (
      <ConfirmDialog
        visible={unconfirmed !== undefined}
        title={t('files.large.title', {
          size: formatSize(unconfirmed?.entry.size ?? 0),
        })}
        message={t('files.large.message', {
          name: getDisplayName(unconfirmed?.entry.name ?? ''),
        })}
        confirmLabel={t('files.large.confirm')}
        onConfirm={() => unconfirmed && download(unconfirmed)}
        onCancel={() => setUnconfirmed(undefined)}
      />
    ),
  };
}
