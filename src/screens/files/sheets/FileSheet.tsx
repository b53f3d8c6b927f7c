import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Sheet, Text } from '../../../components';
import type { FileEntry } from '../../../files/file-types';
import { getEntryDetail, getEntryTitle } from '../components/entry-appearance';
import type { FileActions } from '../hooks/useFileActions';
import { CopyPathRow } from './CopyPathRow';

interface FileSheetProps {
  entry: FileEntry;
  actions: FileActions;
  onClose: () => void;
}

export function FileSheet({
  entry,
  actions,
  onClose,
}: FileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { save, share, disabledReason } = actions;

  function closeAnd(action: (entry: FileEntry) => Promise<void>): () => void {
    return () => {
      onClose();
      void action(entry);
    };
  }

  return (
    <Sheet visible title={getEntryTitle(entry)} onClose={onClose}>
      <Text variant="detail" className="px-1">
        {getEntryDetail(entry)}
      </Text>
      <Card dividers="tile">
        {save && (
          <Row
            icon={Download}
            title={t('common.save')}
            detail={t('files.action.saveDetail')}
            disabledReason={disabledReason}
            accessory={null}
            onPress={closeAnd(save)}
          />
        )}
        <Row
          icon={Share}
          tone="success"
          title={t('common.share')}
          detail={t('files.action.shareDetail')}
          disabledReason={disabledReason}
          accessory={null}
          onPress={closeAnd(share)}
        />
        {save && <CopyPathRow path={entry.path} onCopy={onClose} />}
      </Card>
    </Sheet>
  );
}
