import { useIsFocused } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatUrl, parseAddress } from '../../../browser/address';
import {
  buildSearchUrl,
  SEARCH_ENGINES,
} from '../../../browser/search-engines';
import {
  Button,
  Card,
  Row,
  Screen,
  SearchField,
  Section,
  useBackHandler,
} from '../../../components';
import { useServices } from '../../../services';
import { useAppSelector } from '../../../store/hooks';
import { SharingBanner } from '../../phone-share/SharingBanner';
import { useSuggestions } from '../hooks/useSuggestions';
import { getPageTitle } from '../page-title';
import { SearchEngineSheet } from './SearchEngineSheet';

interface AddressEditorProps {
  currentUrl: string | null;
  onNavigate: (url: string) => void;
  onCancel: () => void;
}

/** Covers the browser while the user types an address or a search. */
export function AddressEditor({
  currentUrl,
  onNavigate,
  onCancel,
}: AddressEditorProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices().deviceInfo;
  const engineId = useAppSelector(state => state.searchEngine);
  const [text, setText] = useState(currentUrl ?? '');
  const [isChoosingEngine, setIsChoosingEngine] = useState(false);
  const isEdited = text !== currentUrl && text.trim() !== '';
  const suggestions = useSuggestions(isEdited ? text : '');
  const address = parseAddress(text);

  useBackHandler(onCancel, useIsFocused());

  function handleSubmit(): void {
    if (address.kind === 'url') {
      onNavigate(address.url);
    } else if (address.kind === 'search' && engineId !== null) {
      onNavigate(buildSearchUrl(engineId, address.query));
    } else if (address.kind === 'search') {
      setIsChoosingEngine(true);
    }
  }

  return (
    <View className="absolute inset-0">
      <Screen
        showBanners={false}
        header={
          <View className="flex-row items-start gap-1 py-2 pl-4 pr-2">
            <SearchField
              label={t('browser.addressPlaceholder')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={handleSubmit}
              error={
                address.kind === 'unsupported'
                  ? t('browser.unsupportedUrl')
                  : undefined
              }
              keyboardType={platform === 'ios' ? 'web-search' : 'url'}
              role="searchbox"
              returnKeyType="go"
              autoFocus
              selectTextOnFocus
              className="flex-1"
            />
            <Button
              label={t('common.cancel')}
              variant="plain"
              onPress={onCancel}
              className="pt-0.5"
            />
          </View>
        }
      >
        <View className="-mx-4 -mb-3">
          <SharingBanner />
        </View>
        {isEdited && address.kind === 'url' && (
          <Card>
            <Row
              icon={Globe}
              title={formatUrl(address.url)}
              detail={t('browser.openAddress')}
              onPress={handleSubmit}
            />
          </Card>
        )}
        {address.kind === 'search' && (
          <Card>
            <Row
              icon={Search}
              title={address.query}
              detail={
                engineId === null
                  ? t('browser.searchWeb')
                  : t('browser.searchWith', {
                      engine: SEARCH_ENGINES[engineId].name,
                    })
              }
              onPress={handleSubmit}
            />
          </Card>
        )}
        {suggestions.length > 0 && (
          <Section
            title={t(isEdited ? 'browser.suggestions' : 'browser.recent')}
          >
            {suggestions.map(suggestion => (
              <Row
                key={suggestion.url}
                icon={suggestion.source === 'bookmark' ? Bookmark : Clock}
                tone={suggestion.source === 'bookmark' ? 'agent' : 'muted'}
                title={getPageTitle(suggestion)}
                detail={formatUrl(suggestion.url)}
                accessory={null}
                onPress={() => onNavigate(suggestion.url)}
              />
            ))}
          </Section>
        )}
      </Screen>
      <SearchEngineSheet
        visible={isChoosingEngine}
        onChoose={chosenId => onNavigate(buildSearchUrl(chosenId, text.trim()))}
        onClose={() => setIsChoosingEngine(false)}
      />
    </View>
  );
}
