import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment, Text, useRefreshControl } from '../../../components';
import type { FileEntry, FilePage } from '../../../files/file-types';
import type { Listing } from '../../../files/useListing';
import { formatNumber } from '../../../i18n/format';
import { EntryRow } from './EntryRow';
import { PageFooter } from './PageFooter';

interface EntryListProps {
  listing: Listing;
  page: FilePage;
  /** Shown when the page has no items. */
  emptyState: ReactElement;
  onOpen: (entry: FileEntry) => void;
  onShowOptions?: (entry: FileEntry) => void;
}

/** A directory's entries as one card, which loads further pages as it is scrolled. */
export function EntryList({
  listing,
  page,
  emptyState,
  onOpen,
  onShowOptions,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listing.reload);
  const { items, totalCount } = page;

  function renderEntry({
    item,
    index,
  }: {
    item: FileEntry;
    index: number;
  }): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <EntryRow entry={item} onOpen={onOpen} onShowOptions={onShowOptions} />
      </CardSegment>
    );
  }

  return (
    <View
      aria-busy={listing.isOutdated}
      className="flex-1"
      style={listing.isOutdated && styles.outdated}
    >
      <FlashList
        key={listing.queryIndex}
        data={items}
        renderItem={renderEntry}
        keyExtractor={entry => entry.path}
        getItemType={entry => (entry.isDir ? 'directory' : 'file')}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={listing.loadMore}
        onEndReachedThreshold={4}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <PageFooter pages={listing}>
            {items.length > 0 && (
              <Text variant="detail">
                {t('files.itemCount', {
                  count: totalCount,
                  value: formatNumber(totalCount),
                })}
              </Text>
            )}
          </PageFooter>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16 },
  outdated: { opacity: 0.5 },
});
