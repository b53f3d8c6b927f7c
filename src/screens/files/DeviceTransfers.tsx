import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../components';
import {
  isUnfinished,
  selectVisibleTransfers,
} from '../../files/transfers-slice';
import { useAppNavigation } from '../../navigation/hooks';
import type { DeviceSlotProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { TransferRow } from './components/TransferRow';

const MAX_ROW_COUNT = 3;

/** The device's unfinished transfers, which stay within reach while it is offline. */
export function DeviceTransfers({
  device,
}: DeviceSlotProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transfers = useAppSelector(selectVisibleTransfers).filter(
    transfer => transfer.deviceId === device.id && isUnfinished(transfer),
  );
  if (transfers.length === 0) {
    return null;
  }
  return (
    <Section title={t('transfers.title')}>
      {transfers.slice(0, MAX_ROW_COUNT).map(transfer => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
      {transfers.length > MAX_ROW_COUNT && (
        <Button
          label={t('transfers.more', {
            count: transfers.length - MAX_ROW_COUNT,
          })}
          variant="plain"
          onPress={() => navigation.navigate('Transfers')}
        />
      )}
    </Section>
  );
}
