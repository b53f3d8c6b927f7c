import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchEngineChanged } from '../../../browser/search-engine-slice';
import {
  SEARCH_ENGINE_IDS,
  SEARCH_ENGINES,
  type SearchEngineId,
} from '../../../browser/search-engines';
import { ChoiceRow, Section, Sheet } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface SearchEngineSheetProps {
  visible: boolean;
  onChoose?: (engineId: SearchEngineId) => void;
  onClose: () => void;
}

export function SearchEngineSheet({
  visible,
  onChoose,
  onClose,
}: SearchEngineSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentId = useAppSelector(state => state.searchEngine);

  function handleChoose(engineId: SearchEngineId): void {
    dispatch(searchEngineChanged(engineId));
    onClose();
    onChoose?.(engineId);
  }

  return (
    <Sheet
      visible={visible}
      title={t('browser.engine.title')}
      onClose={onClose}
    >
      <Section dividers="text" footer={t('browser.engine.footer')}>
        {SEARCH_ENGINE_IDS.map(engineId => (
          <ChoiceRow
            key={engineId}
            title={SEARCH_ENGINES[engineId].name}
            checked={engineId === currentId}
            onPress={() => handleChoose(engineId)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
