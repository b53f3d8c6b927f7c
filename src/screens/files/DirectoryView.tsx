import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  IconButton,
  Screen,
  SearchField,
  SkeletonRows,
  useIsCompactHeight,
} from '../../components';
import { useDevice } from '../../devices/useDevice';
import type { FileBreadcrumb, FileEntry } from '../../files/file-types';
import { sendFiles } from '../../files/transfer-actions';
import { selectSentCount } from '../../files/transfers-slice';
import type { DeviceFiles } from '../../files/useFileSource';
import type { Listing } from '../../files/useListing';
import { getErrorCode } from '../../i18n/error-message';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { Breadcrumbs } from './components/Breadcrumbs';
import { EmptyDirectory } from './components/EmptyDirectory';
import { EntryList } from './components/EntryList';
import {
  FileErrorBanner,
  FileErrorState,
  LostGrantState,
} from './components/FileError';
import { useTransferBar } from './hooks/useTransferBar';
import { useErrorToast } from './hooks/useErrorToast';
import { useFileActions } from './hooks/useFileActions';
import { useFileHandoff } from './hooks/useFileHandoff';
import { useFileNavigation } from './hooks/useFileNavigation';
import { DirectorySheet } from './sheets/DirectorySheet';
import { FileSheet } from './sheets/FileSheet';
import { SortSheet } from './sheets/SortSheet';

const MAX_QUERY_LENGTH = 255;
const DEVICE_OFFLINE = { code: 'device_offline' };

function useReloadAfterSend(deviceId: string, { page, reload }: Listing): void {
  const sentCount = useAppSelector(state =>
    selectSentCount(state, deviceId, page?.entry?.path),
  );
  const previousCountRef = useRef(sentCount);
  useEffect(() => {
    if (sentCount > previousCountRef.current) {
      void reload();
    }
    previousCountRef.current = sentCount;
  }, [sentCount, reload]);
}

interface DirectoryViewProps {
  deviceId: string;
  title: string;
  breadcrumbs: FileBreadcrumb[];
  files: DeviceFiles;
  listing: Listing;
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

export function DirectoryView({
  deviceId,
  title,
  breadcrumbs,
  files,
  listing,
  searchText,
  onChangeSearchText,
}: DirectoryViewProps): ReactElement {
  const { t } = useTranslation();
  const transferBar = useTransferBar();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const device = useDevice(deviceId);
  const isOnline = useIsOnline();
  const isCompactHeight = useIsCompactHeight();
  const [openSheet, setOpenSheet] = useState<
    'sort' | 'directory' | FileEntry
  >();
  const { openEntry, openBreadcrumb } = useFileNavigation(
    deviceId,
    breadcrumbs,
    setOpenSheet,
  );
  const actions = useFileActions(files);
  const { page } = listing;
  const directory = page?.entry;
  useFileHandoff(directory);
  useReloadAfterSend(deviceId, listing);

  const isDeviceOffline = !files.localFiles && device?.online === false;
  const error = listing.error ?? (isDeviceOffline ? DEVICE_OFFLINE : undefined);
  const canSend =
    device?.kind === 'computer' && files.unavailableReason === undefined;
  const handleCloseSheet = (): void => setOpenSheet(undefined);

  function handleSend(): void {
    if (directory) {
      dispatch(sendFiles(deviceId, directory.path)).catch(showError);
    }
  }

  const header = (
    <BackHeader
      title={title}
      subtitle={device?.name}
      actions={
        directory && (
          <>
            <IconButton
              icon={ArrowUpDown}
              label={t('files.sort')}
              onPress={() => setOpenSheet('sort')}
            />
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => setOpenSheet('directory')}
            />
          </>
        )
      }
    />
  );

  if (!page && listing.error) {
    return (
      <Screen scroll={false} header={header}>
        <Breadcrumbs breadcrumbs={breadcrumbs} onOpen={openBreadcrumb} />
        {files.localFiles &&
        getErrorCode(listing.error) === 'permission_lost' ? (
          <LostGrantState onShowRoots={() => openBreadcrumb()} />
        ) : (
          <FileErrorState error={listing.error} onRetry={listing.retry} />
        )}
      </Screen>
    );
  }

  return (
    <Screen scroll={false} header={header} footer={transferBar}>
      <View className="w-full max-w-[720px] flex-1 self-center">
        {/* Without the hub, the app's own banner already explains it. */}
        {page && error && (isOnline || files.localFiles) ? (
          <FileErrorBanner error={error} onRetry={listing.reload} />
        ) : null}
        <View className={isCompactHeight ? 'flex-row' : undefined}>
          <View className={isCompactHeight ? 'flex-1' : undefined}>
            <Breadcrumbs breadcrumbs={breadcrumbs} onOpen={openBreadcrumb} />
          </View>
          <SearchField
            label={t('files.search')}
            value={searchText}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={onChangeSearchText}
            className={isCompactHeight ? 'w-72 pb-2 pr-4' : 'px-4 pb-3'}
          />
        </View>
        {page ? (
          <EntryList
            listing={listing}
            page={page}
            onOpen={openEntry}
            onShowOptions={setOpenSheet}
            emptyState={
              <EmptyDirectory
                query={searchText.trim()}
                onClearSearch={() => onChangeSearchText('')}
                onSend={canSend ? handleSend : undefined}
              />
            }
          />
        ) : (
          <View className="flex-1 overflow-hidden px-4">
            <SkeletonRows rowCount={7} />
          </View>
        )}
      </View>
      <SortSheet visible={openSheet === 'sort'} onClose={handleCloseSheet} />
      {directory && (
        <DirectorySheet
          visible={openSheet === 'directory'}
          directory={directory}
          onSend={handleSend}
          onRefresh={listing.reload}
          onClose={handleCloseSheet}
        />
      )}
      {typeof openSheet === 'object' && (
        <FileSheet
          entry={openSheet}
          actions={actions}
          onClose={handleCloseSheet}
        />
      )}
      {actions.dialog}
    </Screen>
  );
}
