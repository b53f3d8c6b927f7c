import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardList,
  EmptyState,
  Screen,
  SearchField,
  type CardListProps,
} from '../../../components';

interface SearchableListProps<Item> extends CardListProps<Item> {
  header: ReactElement;
  /** `text` is what the field holds, and `query` is what `items` match. */
  search: {
    label: string;
    text: string;
    query: string;
    onChange: (text: string) => void;
  };
}

export function SearchableList<Item>({
  header,
  search,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header} scroll={false}>
      <View className="w-full max-w-[720px] flex-1 self-center">
        <SearchField
          label={search.label}
          value={search.text}
          onChangeText={search.onChange}
          className="px-4 pb-1"
        />
        <CardList
          // A new search starts at the top.
          key={search.query}
          {...listProps}
          emptyState={
            search.query === '' ? (
              emptyState
            ) : (
              <EmptyState
                icon={SearchX}
                tone="muted"
                title={t('browser.noResults.title')}
                message={t('browser.noResults.message', {
                  query: search.query,
                })}
                action={{
                  label: t('browser.noResults.clear'),
                  variant: 'secondary',
                  onPress: () => search.onChange(''),
                }}
              />
            )
          }
        />
      </View>
    </Screen>
  );
}
