import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { parseBookmarks } from '../../../browser/bookmark-parser';
import { browserApi } from '../../../browser/browser-api';
import { getErrorMessage } from '../../../i18n/error-message';
import { useRuntime } from '../../../store/hooks';

export const MAX_FILE_SIZE = 5 * 1024 * 1024;

export type ImportState =
  | { step: 'parsing'; fraction: number }
  | { step: 'saving'; linkCount: number }
  | { step: 'done'; result: Schemas['BookmarkImportResult'] }
  | { step: 'failed'; message: string };

export interface BookmarkImport {
  state: ImportState | null;
  start: () => Promise<void>;
  /** Cancels the parse. Links that were already sent are stored, and the result is then shown. */
  dismiss: () => void;
}

export function useBookmarkImport(): BookmarkImport {
  const { t } = useTranslation();
  const { services, activity, store } = useRuntime();
  const [state, setState] = useState<ImportState | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function importFile(signal: AbortSignal): Promise<ImportState | null> {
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
    return { step: 'done', result: await store.dispatch(request).unwrap() };
  }

  async function start(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState(null);
    try {
      setState(await importFile(controller.signal));
    } catch (error) {
      // The hub's refusals are plain objects. The picker and the parser throw errors.
      if (!(error instanceof Error)) {
        setState({ step: 'failed', message: getErrorMessage(error) });
      } else if (!controller.signal.aborted) {
        setState({ step: 'failed', message: t('bookmarks.import.unreadable') });
      }
    }
  }

  function dismiss(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, start, dismiss };
}
