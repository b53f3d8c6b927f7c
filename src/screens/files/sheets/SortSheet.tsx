import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Section, Sheet } from '../../../components';
import type { SortKey } from '../../../files/file-types';
import { filePreferencesChanged } from '../../../files/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const SORT_KEYS: SortKey[] = ['name', 'modifiedAt', 'size'];
const DIRECTIONS = ['ascending', 'descending'] as const;

interface SortSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SortSheet({ visible, onClose }: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sortKey, descending } = useAppSelector(
    state => state.filePreferences,
  );
  return (
    <Sheet visible={visible} title={t('files.sortBy')} onClose={onClose}>
      <Card dividers="text">
        {SORT_KEYS.map(key => (
          <ChoiceRow
            key={key}
            title={t(`files.sort.${key}`)}
            checked={key === sortKey}
            // The newest and the largest files are the ones that people look for.
            onPress={() =>
              dispatch(
                filePreferencesChanged({
                  sortKey: key,
                  descending: key !== 'name',
                }),
              )
            }
          />
        ))}
      </Card>
      <Section title={t('files.sort.order')} dividers="text">
        {DIRECTIONS.map(direction => (
          <ChoiceRow
            key={direction}
            title={t(`files.sort.${sortKey}.${direction}`)}
            checked={descending === (direction === 'descending')}
            onPress={() =>
              dispatch(
                filePreferencesChanged({
                  descending: direction === 'descending',
                }),
              )
            }
          />
        ))}
      </Section>
    </Sheet>
  );
}
