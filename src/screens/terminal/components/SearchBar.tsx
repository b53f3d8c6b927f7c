import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  SearchField,
  Text,
  useAnnouncement,
  useBackHandler,
} from '../../../components';
import { MAX_MATCH_COUNT } from '../../../terminal/search';
import type { Search } from '../hooks/useSearch';

interface SearchBarProps {
  search: Search;
  onClose(): void;
}

export function SearchBar({
  search: { query, matches, index, setQuery, step },
  onClose,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  useBackHandler(onClose, useIsFocused());
  const matchCount = matches?.length ?? 0;
  const total = matchCount === MAX_MATCH_COUNT ? `${matchCount}+` : matchCount;
  const status = matchCount === 0 ? 'none' : 'position';
  const values = { position: index + 1, total };
  const announcement = t(`terminal.search.${status}Announcement`, values);
  useAnnouncement(matches ? announcement : undefined);
  return (
    <View className="flex-row items-center border-t border-card py-2 pl-3 pr-1">
      <SearchField
        autoFocus
        className="flex-1"
        label={t('terminal.search.label')}
        value={query}
        onChangeText={setQuery}
        submitBehavior="submit"
        onSubmitEditing={() => step(1)}
        action={
          matches && (
            <Text
              variant="detail"
              aria-label={announcement}
              maxFontSizeMultiplier={1.2}
              className="pr-3"
            >
              {t(`terminal.search.${status}`, values)}
            </Text>
          )
        }
      />
      <IconButton
        icon={ChevronUp}
        label={t('terminal.search.older')}
        disabled={matchCount < 2}
        onPress={() => step(1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('terminal.search.newer')}
        disabled={matchCount < 2}
        onPress={() => step(-1)}
      />
      <Button variant="plain" label={t('common.done')} onPress={onClose} />
    </View>
  );
}
