import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  Button,
  CardList,
  EmptyState,
  Screen,
} from '../../components';
import { removeTransfer } from '../../files/transfer-actions';
import { selectVisibleTransfers } from '../../files/transfers-slice';
import type { Transfer } from '../../files/transfers-slice';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { TransferRow } from './components/TransferRow';

function getSection({ status }: Transfer): 'active' | 'failed' | 'done' {
  return status === 'failed' || status === 'done' ? status : 'active';
}

export function TransfersScreen({
  navigation,
}: ScreenProps<'Transfers'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const transfers = useAppSelector(selectVisibleTransfers);
  const active = transfers.filter(item => getSection(item) === 'active');
  const failed = transfers.filter(item => getSection(item) === 'failed');
  const finished = transfers
    .filter(item => getSection(item) === 'done')
    .reverse();

  const header = (
    <BackHeader
      title={t('transfers.title')}
      actions={
        finished.length > 0 && (
          <Button
            label={t('transfers.clear')}
            variant="plain"
            className="pr-1"
            onPress={() =>
              finished.forEach(({ id }) => dispatch(removeTransfer(id)))
            }
          />
        )
      }
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <View className="w-full max-w-[720px] flex-1 self-center">
        <CardList
          items={[...active, ...failed, ...finished]}
          getKey={({ id }) => id}
          getSectionTitle={transfer =>
            t(`transfers.section.${getSection(transfer)}`)
          }
          renderRow={transfer => <TransferRow transfer={transfer} />}
          emptyState={
            <EmptyState
              icon={ArrowLeftRight}
              title={t('transfers.empty.title')}
              message={t('transfers.empty.message')}
              action={{
                label: t('transfers.empty.action'),
                variant: 'secondary',
                onPress: () => navigation.goBack(),
              }}
            />
          }
        />
      </View>
    </Screen>
  );
}
