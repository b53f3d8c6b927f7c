import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';

interface LibraryRowsProps {
  onImport: () => void;
  /** Runs before each row's action. */
  onSelect?: () => void;
}

export function LibraryRows({
  onImport,
  onSelect,
}: LibraryRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();

  function runAction(action: () => void): void {
    onSelect?.();
    action();
  }

  return (
    <Card dividers="tile">
      <Row
        icon={Bookmark}
        tone="agent"
        title={t('bookmarks.title')}
        onPress={() => runAction(() => navigation.navigate('Bookmarks', {}))}
      />
      <Row
        icon={Clock}
        tone="warning"
        title={t('history.title')}
        onPress={() => runAction(() => navigation.navigate('History'))}
      />
      <Row
        icon={FileUp}
        tone="success"
        title={t('bookmarks.import')}
        disabledReason={offlineReason}
        onPress={() => runAction(onImport)}
      />
    </Card>
  );
}
