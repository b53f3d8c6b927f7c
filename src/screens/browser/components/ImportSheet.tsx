import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ProgressBar,
  Sheet,
  useAnnouncement,
} from '../../../components';
import { formatNumber } from '../../../i18n/format';
import type { BookmarkImport } from '../hooks/useBookmarkImport';

/** The part of the bar that parsing fills. The hub reports no progress while it saves. */
const PARSING_FRACTION = 0.7;

interface ImportSheetProps {
  bookmarkImport: BookmarkImport;
  onShowBookmarks?: () => void;
}

export function ImportSheet({
  bookmarkImport,
  onShowBookmarks,
}: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, dismiss } = bookmarkImport;
  useAnnouncement(
    state !== null && 'message' in state ? state.message : undefined,
  );
  return (
    <Sheet
      visible={state !== null}
      title={t('bookmarks.import')}
      onClose={dismiss}
    >
      {state?.step === 'parsing' && (
        <EmptyState icon={FileUp} title={t('bookmarks.import.parsing')}>
          <ProgressBar
            fraction={state.fraction * PARSING_FRACTION}
            label={t('bookmarks.import.parsing')}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={dismiss}
            className="mt-3"
          />
        </EmptyState>
      )}
      {state?.step === 'saving' && (
        <EmptyState
          icon={FileUp}
          title={t('bookmarks.import.saving', {
            count: state.linkCount,
            value: formatNumber(state.linkCount),
          })}
        >
          <ProgressBar
            fraction={PARSING_FRACTION}
            label={t('bookmarks.import')}
          />
          <Button
            label={t('bookmarks.import.hide')}
            variant="secondary"
            onPress={dismiss}
            className="mt-3"
          />
        </EmptyState>
      )}
      {state?.step === 'done' && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={state.message}
          message={
            state.hasSkippedLinks
              ? t('bookmarks.import.skippedReason')
              : undefined
          }
          action={{ label: t('common.done'), onPress: dismiss }}
        >
          {onShowBookmarks && (
            <Button
              label={t('bookmarks.import.show')}
              variant="secondary"
              onPress={() => {
                dismiss();
                onShowBookmarks();
              }}
            />
          )}
        </EmptyState>
      )}
      {state?.step === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('bookmarks.import.failed')}
          message={state.message}
          action={{ label: t('bookmarks.import.chooseFile'), onPress: start }}
        />
      )}
    </Sheet>
  );
}
