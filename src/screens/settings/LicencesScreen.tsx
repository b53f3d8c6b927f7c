import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, Row, Sheet, Text } from '../../components';
import licences from '../../settings/generated/licences.json';
import { SearchableList } from '../browser/components/SearchableList';

type Package = (typeof licences.packages)[number];

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [shownPackage, setShownPackage] = useState<Package>();
  const query = searchText.trim().toLowerCase();
  return (
    <>
      <SearchableList
        header={<BackHeader title={t('about.licences')} />}
        search={{
          label: t('about.searchLicences'),
          text: searchText,
          query,
          onChange: setSearchText,
        }}
        items={licences.packages.filter(({ name }) =>
          name.toLowerCase().includes(query),
        )}
        dividers="text"
        getKey={({ name, version }) => `${name}@${version}`}
        getSectionTitle={() => t('about.packages')}
        renderRow={item => (
          <Row
            title={item.name}
            detail={`${item.version} · ${item.licence}`}
            onPress={() => setShownPackage(item)}
          />
        )}
      />
      {shownPackage && (
        <Sheet
          visible
          title={shownPackage.name}
          onClose={() => setShownPackage(undefined)}
        >
          <Text variant="detail" color="foreground" selectable className="px-1">
            {licences.texts[shownPackage.textIndex] || shownPackage.licence}
          </Text>
        </Sheet>
      )}
    </>
  );
}
