import type { ReactElement } from 'react';
import { selectHasUnfinishedTransfers } from '../../../files/transfers-slice';
import { useAppSelector } from '../../../store/hooks';
import { TransferBar } from '../components/TransferBar';

/** Returns a screen's footer while there is a transfer to show. Progress redraws only the bar. */
export function useTransferBar(): ReactElement | undefined {
  return useAppSelector(selectHasUnfinishedTransfers) ? (
    <TransferBar />
  ) : undefined;
}
