import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEARCH_ENGINES } from '../../../browser/search-engines';
import { Row, Section } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useServices } from '../../../services';
import { useAppSelector } from '../../../store/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';
import { ClearHistoryDialog } from '../../browser/components/ClearHistoryDialog';
import { SearchEngineSheet } from '../../browser/components/SearchEngineSheet';
import { AppearanceSheet } from '../components/AppearanceSheet';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const appearance = useAppSelector(state => state.appearance);
  const engineId = useAppSelector(state => state.searchEngine);
  const [openSheet, setOpenSheet] = useState<
    'appearance' | 'engine' | 'history'
  >();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <Section title={t('settings.app')}>
        <Row
          icon={SunMoon}
          tone="agent"
          title={t('settings.appearance')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <Row
          icon={Search}
          title={t('settings.searchEngine')}
          value={
            engineId === null
              ? t('settings.searchEngine.unset')
              : SEARCH_ENGINES[engineId].name
          }
          onPress={() => setOpenSheet('engine')}
        />
        <Row
          icon={Clock}
          tone="warning"
          title={t('settings.clearHistory')}
          accessory={null}
          disabledReason={offlineReason}
          onPress={() => setOpenSheet('history')}
        />
        <Row
          icon={Info}
          tone="muted"
          title={t('settings.about')}
          value={deviceInfo.appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      {openSheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
      <SearchEngineSheet
        visible={openSheet === 'engine'}
        onClose={closeSheet}
      />
      {openSheet === 'history' && <ClearHistoryDialog onClose={closeSheet} />}
    </>
  );
}
