import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseBookmarks } from '../../../browser/bookmark-parser';
import { browserApi } from '../../../browser/browser-api';
import { useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { formatNumber } from '../../../i18n/format';
import { useRuntime } from '../../../store/hooks';

const MAX_FILE_SIZE = 5 * 1024 * 1024;

type ImportOutcome =
  | { step: 'done'; message: string; hasSkippedLinks: boolean }
  | { step: 'failed'; message: string };

export type ImportState =
  | { step: 'parsing'; fraction: number }
  | { step: 'saving'; linkCount: number }
  | ImportOutcome;

export interface BookmarkImport {
  state: ImportState | null;
  start: () => Promise<void>;
  /** Cancels the parse. Links that were already sent are stored, and a toast gives the result. */
  dismiss: () => void;
}

export function useBookmarkImport(): BookmarkImport {
  const { t } = useTranslation();
  const { services, activity, store } = useRuntime();
  const showToast = useToast();
  const [state, setState] = useState<ImportState | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function importFile(
    signal: AbortSignal,
  ): Promise<ImportOutcome | null> {
    const file = await activity.runSystemDialog(() =>
      services.pickTextFile(MAX_FILE_SIZE),
    );
    if (file === null) {
      return null;
    }
    if (file.isTooLarge) {
      return { step: 'failed', message: t('bookmarks.import.tooLarge') };
    }
    const links = await parseBookmarks(file.text, fraction => {
      if (signal.aborted) {
        throw new Error('The import was cancelled');
      }
      setState({ step: 'parsing', fraction });
    });
    if (links.length === 0) {
      return { step: 'failed', message: t('bookmarks.import.noBookmarks') };
    }
    setState({ step: 'saving', linkCount: links.length });
    const request = browserApi.endpoints.importBookmarks.initiate(
      { links },
      { track: false },
    );
    const { addedCount, skippedCount } = await store.dispatch(request).unwrap();
    return {
      step: 'done',
      message: t('bookmarks.import.result', {
        added: formatNumber(addedCount),
        skipped: formatNumber(skippedCount),
      }),
      hasSkippedLinks: skippedCount > 0,
    };
  }

  async function start(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState(null);
    const outcome = await importFile(controller.signal).catch(
      (error): ImportOutcome | null => {
        // The hub's refusals are plain objects. The picker and the parser throw errors.
        if (!(error instanceof Error)) {
          return { step: 'failed', message: getErrorMessage(error) };
        }
        return controller.signal.aborted
          ? null
          : { step: 'failed', message: t('bookmarks.import.unreadable') };
      },
    );
    if (!controller.signal.aborted) {
      setState(outcome);
    } else if (outcome !== null) {
      showToast(
        outcome.message,
        outcome.step === 'done' ? 'success' : 'danger',
      );
    }
  }

  function dismiss(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, start, dismiss };
}
