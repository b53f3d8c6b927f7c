import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import uuid from 'react-native-uuid';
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
  const reportIdRef = useRef('');
  const { kind, ref, deviceId, title = '' } = item ?? {};

  // A changed title keeps the report's id, so it does not bring back a dismissed banner.
  useEffect(() => {
    reportIdRef.current = uuid.v4();
  }, [isFocused, kind, ref, deviceId]);

  useEffect(() => {
    if (isFocused && kind !== undefined && ref !== undefined) {
      dispatch(
        reportQueued({
          reportId: reportIdRef.current,
          kind,
          ref,
          deviceId,
          title: cleanTitle(title),
        }),
      );
    }
  }, [dispatch, isFocused, kind, ref, deviceId, title]);
}
