import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { cleanTitle } from '../browser/clean-title';
import { useAppDispatch } from '../store/hooks';
import { reportQueued } from './handoff-slice';

/** `ref` is the URL, the path, the terminal's id or the job's id. */
export type HandoffItem = { ref: string; title: string } & (
  | { kind: 'url'; deviceId?: undefined }
  | { kind: 'file' | 'terminal' | 'job'; deviceId: string }
);

/** Offers `item` on the account's other devices whenever the calling screen shows it. */
export function useReportHandoff(item: HandoffItem | null): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { kind, ref, deviceId, title = '' } = item ?? {};

  useEffect(() => {
    if (isFocused && kind !== undefined && ref !== undefined) {
      dispatch(reportQueued({ kind, ref, deviceId, title: cleanTitle(title) }));
    }
  }, [dispatch, isFocused, kind, ref, deviceId, title]);
}
