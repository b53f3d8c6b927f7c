import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useServices } from '../../services';
import { useAppSelector, useObservable } from '../../store/hooks';

/** Explains once, on the return from a system dialog, that the dialog ended the share. */
export function useShareEndNotice(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const isForeground = useObservable(useServices().isForeground);
  const isEndedByDialog = useAppSelector(
    ({ screenShare }) =>
      screenShare.state === 'ended' && screenShare.reason === 'systemDialog',
  );
  const isShownRef = useRef(false);
  useEffect(() => {
    if (!isEndedByDialog) {
      isShownRef.current = false;
    } else if (isForeground && !isShownRef.current) {
      isShownRef.current = true;
      showToast(t('share.systemDialog.notice'));
    }
  }, [isEndedByDialog, isForeground, showToast, t]);
}
