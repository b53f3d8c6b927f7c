import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import FileUp from 'lucide-react-native/icons/file-up';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteBookmarkMutation } from '../../api/generated/endpoints';
import { formatHost, formatUrl } from '../../browser/address';
import { removeCachedItem } from '../../browser/browser-api';
import {
  BackHeader,
  ConfirmDialog,
  EmptyState,
  IconButton,
  Row,
} from '../../components';
import { getErrorMessage } from '../../i18n/error-message';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { useOfflineReason } from '../../store/useOfflineReason';
import { AddBookmarkSheet } from './components/AddBookmarkSheet';
import { ImportSheet } from './components/ImportSheet';
import { PageRow } from './components/PageRow';
import { SearchableList } from './components/SearchableList';
import {
  useBookmarkEntries,
  type Bookmark,
  type BookmarkEntry,
} from './hooks/useBookmarkEntries';
import { useBookmarkImport } from './hooks/useBookmarkImport';
import { useSearchQuery } from './hooks/useSearchQuery';
import { getPageTitle } from './page-title';

interface DeleteDialogProps {
  bookmark: Bookmark;
  onClose: () => void;
}

function DeleteDialog({ bookmark, onClose }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteBookmark, { error }] = useDeleteBookmarkMutation();

  async function handleConfirm(): Promise<void> {
    if (!(await deleteBookmark({ bookmarkId: bookmark.id })).error) {
      dispatch(removeCachedItem('bookmarkPages', bookmark.id));
      onClose();
    }
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('bookmarks.delete.title')}
      message={t('bookmarks.delete.message', { title: getPageTitle(bookmark) })}
      confirmLabel={t('common.delete')}
      error={error && getErrorMessage(error)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

export function BookmarksScreen({
  navigation,
  route,
}: ScreenProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation();
  const { folder } = route.params;
  const offlineReason = useOfflineReason();
  const bookmarkImport = useBookmarkImport();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [deletedBookmark, setDeletedBookmark] = useState<Bookmark>();
  const searchQuery = useSearchQuery(searchText);
  const { entries, query } = useBookmarkEntries(
    folder?.path ?? '',
    searchQuery,
  );
  const isOffline = offlineReason !== undefined;

  function getSectionTitle(entry: BookmarkEntry): string {
    if (searchQuery !== '') {
      return t('browser.results');
    }
    return t('path' in entry ? 'bookmarks.folders' : 'bookmarks.pages');
  }

  function renderRow(entry: BookmarkEntry, index: number): ReactElement {
    if ('path' in entry) {
      return (
        <Row
          icon={Folder}
          title={entry.name}
          onPress={() => navigation.push('Bookmarks', { folder: entry })}
        />
      );
    }
    const hasFolderDetail = searchQuery !== '' && entry.folder !== null;
    return (
      <PageRow
        page={entry}
        index={index}
        detail={
          hasFolderDetail
            ? `${formatHost(entry.url)} · ${entry.folder}`
            : formatUrl(entry.url)
        }
        action={
          <IconButton
            icon={Trash}
            label={t('browser.deleteItem', { title: getPageTitle(entry) })}
            color="muted"
            size={18}
            disabled={isOffline}
            onPress={() => setDeletedBookmark(entry)}
          />
        }
      />
    );
  }

  return (
    <>
      <SearchableList
        header={
          <BackHeader
            title={folder?.name ?? t('bookmarks.title')}
            subtitle={folder && t('bookmarks.title')}
            actions={
              <>
                <IconButton
                  icon={FileUp}
                  label={t('bookmarks.import')}
                  disabled={isOffline}
                  onPress={bookmarkImport.start}
                />
                <IconButton
                  icon={Plus}
                  label={t('bookmarks.add')}
                  disabled={isOffline}
                  onPress={() => setIsAdding(true)}
                />
              </>
            }
          />
        }
        search={{
          label: t('bookmarks.search'),
          text: searchText,
          query: searchQuery,
          onChange: setSearchText,
        }}
        items={entries}
        query={query}
        getKey={entry => ('path' in entry ? entry.path : entry.id)}
        getSectionTitle={getSectionTitle}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={BookmarkIcon}
            tone="agent"
            title={t('bookmarks.empty.title')}
            message={t('bookmarks.empty.message')}
            action={{
              label: t('bookmarks.import.chooseFile'),
              onPress: bookmarkImport.start,
              disabledReason: offlineReason,
            }}
          />
        }
      />
      <ImportSheet bookmarkImport={bookmarkImport} />
      {isAdding && (
        <AddBookmarkSheet
          initialValues={{ title: '', address: '', folder: folder?.path ?? '' }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {deletedBookmark && (
        <DeleteDialog
          bookmark={deletedBookmark}
          onClose={() => setDeletedBookmark(undefined)}
        />
      )}
    </>
  );
}
