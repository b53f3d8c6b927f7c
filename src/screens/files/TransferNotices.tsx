import { useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { getDisplayName } from '../../files/file-names';
import { shareDownload } from '../../files/transfer-actions';
import { getErrorMessage } from '../../i18n/error-message';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useErrorToast } from './hooks/useErrorToast';

/** Announces each transfer that ends, on whichever screen is open. */
export function TransferNotices({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const { isForeground } = useServices();
  const transfers = useAppSelector(state => state.transfers);
  const previousRef = useRef(transfers);

  useEffect(() => {
    const previousStatuses = new Map(
      previousRef.current.map(({ id, status }) => [id, status]),
    );
    previousRef.current = transfers;
    for (const transfer of transfers.filter(
      ({ id, status }) => previousStatuses.get(id) !== status,
    )) {
      const name = getDisplayName(transfer.finalName ?? transfer.name);
      if (transfer.status === 'failed') {
        showToast(
          t('transfers.notice.failed', {
            name,
            reason: getErrorMessage(transfer.error),
          }),
          'danger',
        );
      } else if (transfer.status === 'done' && transfer.kind !== 'share') {
        showToast(t(`transfers.notice.${transfer.kind}`, { name }), 'success');
      } else if (transfer.status === 'done' && isForeground.get()) {
        dispatch(shareDownload(transfer)).catch(showError);
      }
    }
  }, [transfers, dispatch, isForeground, showError, showToast, t]);

  return children;
}
