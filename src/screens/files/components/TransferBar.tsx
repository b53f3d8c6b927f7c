import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card } from '../../../components';
import {
  isUnfinished,
  selectVisibleTransfers,
} from '../../../files/transfers-slice';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { TransferRow } from './TransferRow';

/** The current transfer, at the bottom of the Files screens. */
export function TransferBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transfers = useAppSelector(selectVisibleTransfers).filter(isUnfinished);
  if (transfers.length === 0) {
    return null;
  }
  const current =
    transfers.find(({ status }) => status === 'running') ?? transfers[0];
  return (
    <View className="w-full max-w-[688px] self-center">
      <Card dividers="none">
        <TransferRow transfer={current} showIcon={false} />
        {transfers.length > 1 && (
          <Button
            label={t('transfers.more', { count: transfers.length - 1 })}
            variant="plain"
            onPress={() => navigation.navigate('Transfers')}
          />
        )}
      </Card>
    </View>
  );
}
