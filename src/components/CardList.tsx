import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../i18n/error-message';
import { Button } from './Button';
import { SectionLabel } from './Card';
import { CardSegment } from './CardSegment';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** The part of an infinite query's result that a list needs. */
export interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface CardListProps<Item> {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  /** Omitted for a list that is complete. */
  query?: PagedQuery;
  dividers?: 'tile' | 'text';
  getKey: (item: Item) => string;
  /** Consecutive items with the same title share a card. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list that looks like `Section`s, with its loading, error and empty states. */
export function CardList<Item>({
  items,
  query,
  dividers,
  getKey,
  getSectionTitle,
  renderRow,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const hasFailed = query?.error !== undefined && !query.isFetching;

  if (items === undefined || items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-4 pt-3"
      >
        {items !== undefined && emptyState}
        {items === undefined &&
          (hasFailed ? (
            <ErrorState
              message={getErrorMessage(query.error)}
              onRetry={query.refetch}
            />
          ) : (
            <SkeletonRows rowCount={6} />
          ))}
      </ScrollView>
    );
  }

  const renderItem = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement => {
    const title = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== title;
    const isLast =
      index === items.length - 1 || getSectionTitle(items[index + 1]) !== title;
    return (
      <View className={isLast ? 'pb-3' : 'pb-0'}>
        {isFirst && <SectionLabel title={title} />}
        <CardSegment isFirst={isFirst} isLast={isLast} dividers={dividers}>
          {renderRow(item, index)}
        </CardSegment>
      </View>
    );
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={4}
      onEndReached={() => query?.hasNextPage && query.fetchNextPage()}
      ListFooterComponent={
        query?.hasNextPage ? (
          <Button
            label={t('browser.loadMore')}
            variant="plain"
            busy={query.isFetching}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 4 },
});
