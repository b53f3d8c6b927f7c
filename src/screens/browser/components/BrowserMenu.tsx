import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import Monitor from 'lucide-react-native/icons/monitor';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteBookmarkMutation,
  useListBookmarksQuery,
} from '../../../api/generated/endpoints';
import { getSyncedUrl } from '../../../browser/address';
import { tabUpdated, type Tab } from '../../../browser/tabs-slice';
import { Card, Row, Sheet, SwitchRow, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch, useRuntime } from '../../../store/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';
import { getPageTitle } from '../page-title';
import { AddBookmarkSheet } from './AddBookmarkSheet';
import { LibraryRows } from './LibraryRows';

interface BrowserMenuProps {
  visible: boolean;
  tab: Tab;
  onImport: () => void;
  onClose: () => void;
}

export function BrowserMenu({
  visible,
  tab,
  onImport,
  onClose,
}: BrowserMenuProps): ReactElement {
  const { t } = useTranslation();
  const { services, activity } = useRuntime();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isAddingBookmark, setIsAddingBookmark] = useState(false);
  const [deleteBookmark] = useDeleteBookmarkMutation();
  const url = getSyncedUrl(tab.url ?? '');
  const { currentData } = useListBookmarksQuery(
    { url },
    { skip: !visible || url === null },
  );
  const bookmark = currentData?.items[0];

  async function handleToggleBookmark(): Promise<void> {
    onClose();
    if (bookmark === undefined) {
      setIsAddingBookmark(true);
      return;
    }
    const { error } = await deleteBookmark({ bookmarkId: bookmark.id });
    showToast(
      error ? getErrorMessage(error) : t('bookmarks.deleted'),
      error ? 'danger' : 'success',
    );
  }

  function handleShare(pageUrl: string): void {
    onClose();
    activity
      .runSystemDialog(() => services.shareSheet.shareUrl(pageUrl))
      .catch(() => showToast(t('error.unknown'), 'danger'));
  }

  function handleCopy(pageUrl: string): void {
    onClose();
    services.clipboard.setText(pageUrl);
    showToast(t('common.copied'), 'success');
  }

  function handleDesktopSiteChange(isDesktopSite: boolean): void {
    onClose();
    dispatch(tabUpdated({ id: tab.id, isDesktopSite }));
  }

  return (
    <>
      <Sheet visible={visible} title={getPageTitle(tab)} onClose={onClose}>
        {url !== null && (
          <Card dividers="tile">
            <Row
              icon={bookmark ? BookmarkMinus : BookmarkPlus}
              title={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
              accessory={null}
              disabledReason={offlineReason}
              onPress={handleToggleBookmark}
            />
            <Row
              icon={Share}
              title={t('common.share')}
              accessory={null}
              onPress={() => handleShare(url)}
            />
            <Row
              icon={Copy}
              title={t('browser.copyAddress')}
              accessory={null}
              onPress={() => handleCopy(url)}
            />
            <SwitchRow
              icon={Monitor}
              title={t('browser.desktopSite')}
              value={tab.isDesktopSite}
              onValueChange={handleDesktopSiteChange}
            />
          </Card>
        )}
        <LibraryRows onImport={onImport} onSelect={onClose} />
      </Sheet>
      {isAddingBookmark && (
        <AddBookmarkSheet
          initialValues={{ title: tab.title, address: url ?? '', folder: '' }}
          onClose={() => setIsAddingBookmark(false)}
        />
      )}
    </>
  );
}
