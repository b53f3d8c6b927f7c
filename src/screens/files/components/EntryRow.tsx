import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../../components';
import type { FileEntry } from '../../../files/file-types';
import {
  getEntryAppearance,
  getEntryDetail,
  getEntryTitle,
} from './entry-appearance';

interface EntryRowProps {
  entry: FileEntry;
  onOpen: (entry: FileEntry) => void;
  onShowOptions?: (entry: FileEntry) => void;
}

export const EntryRow = memo(function EntryRowContent({
  entry,
  onOpen,
  onShowOptions,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const title = getEntryTitle(entry);
  const isUnusable = entry.isBroken || entry.isSpecial;
  const handleShowOptions =
    onShowOptions && !entry.isDir && !isUnusable
      ? () => onShowOptions(entry)
      : undefined;
  return (
    <Row
      {...getEntryAppearance(entry)}
      title={title}
      titleColor={isUnusable ? 'muted' : undefined}
      detail={getEntryDetail(entry)}
      accessory={isUnusable ? null : undefined}
      action={
        handleShowOptions && (
          <IconButton
            icon={Ellipsis}
            label={t('files.optionsFor', { name: title })}
            color="muted"
            size={20}
            onPress={handleShowOptions}
          />
        )
      }
      onPress={() => onOpen(entry)}
      onLongPress={handleShowOptions}
    />
  );
});
