import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteHistoryItemMutation } from '../../api/generated/endpoints';
import type { Schemas } from '../../api/types';
import { formatUrl } from '../../browser/address';
import {
  browserApi,
  LIST_HOOK_OPTIONS,
  listItems,
  removeCachedItem,
} from '../../browser/browser-api';
import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  useToast,
} from '../../components';
import { getErrorMessage } from '../../i18n/error-message';
import { formatDate, formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { useOfflineReason } from '../../store/useOfflineReason';
import { ClearHistoryDialog } from './components/ClearHistoryDialog';
import { PageRow } from './components/PageRow';
import { SearchableList } from './components/SearchableList';
import { useSearchQuery } from './hooks/useSearchQuery';
import { getPageTitle } from './page-title';

type HistoryItem = Schemas['HistoryItem'];

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useOfflineReason() !== undefined;
  const [deleteItem] = useDeleteHistoryItemMutation();
  const [searchText, setSearchText] = useState('');
  const [isClearing, setIsClearing] = useState(false);
  const searchQuery = useSearchQuery(searchText);
  const query = browserApi.useHistoryPagesInfiniteQuery(
    { query: searchQuery },
    LIST_HOOK_OPTIONS,
  );
  const items = useMemo(
    () => listItems(query.currentData),
    [query.currentData],
  );

  function getDayTitle({ visitedAt }: HistoryItem): string {
    const isToday =
      new Date(visitedAt).toDateString() === new Date().toDateString();
    return isToday ? t('history.today') : formatDate(visitedAt);
  }

  async function handleDelete(item: HistoryItem): Promise<void> {
    const { error } = await deleteItem({ itemId: item.id });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      dispatch(removeCachedItem('historyPages', item.id));
    }
  }

  return (
    <>
      <SearchableList
        header={
          <BackHeader
            title={t('history.title')}
            actions={
              <Button
                label={t('history.clearAll')}
                variant="plain"
                disabled={
                  isOffline || (searchQuery === '' && items?.length === 0)
                }
                onPress={() => setIsClearing(true)}
                className="pr-1"
              />
            }
          />
        }
        search={{
          label: t('history.search'),
          text: searchText,
          query: searchQuery,
          onChange: setSearchText,
        }}
        items={items}
        query={query}
        getKey={item => item.id}
        getSectionTitle={getDayTitle}
        renderRow={(item, index) => (
          <PageRow
            page={item}
            index={index}
            detail={`${formatTime(item.visitedAt)} · ${formatUrl(item.url)}`}
            action={
              <IconButton
                icon={X}
                label={t('browser.deleteItem', { title: getPageTitle(item) })}
                color="muted"
                size={18}
                disabled={isOffline}
                onPress={() => handleDelete(item)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Clock}
            tone="warning"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('history.empty.action'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
      {isClearing && (
        <ClearHistoryDialog onClose={() => setIsClearing(false)} />
      )}
    </>
  );
}
