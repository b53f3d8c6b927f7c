import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackHeader,
  Button,
  EmptyState,
  Screen,
  SectionLabel,
} from '../../components';
import { removeTransfer } from '../../files/transfer-actions';
import {
  isUnfinished,
  selectVisibleTransfers,
} from '../../files/transfers-slice';
import type { Transfer } from '../../files/transfers-slice';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CardSegment } from './components/CardSegment';
import { TransferRow } from './components/TransferRow';

export function TransfersScreen({
  navigation,
}: ScreenProps<'Transfers'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const transfers = useAppSelector(selectVisibleTransfers);
  const finished = transfers
    .filter(transfer => !isUnfinished(transfer))
    .reverse();
  const rows = [...transfers.filter(isUnfinished), ...finished];

  function renderTransfer({
    item,
    index,
  }: {
    item: Transfer;
    index: number;
  }): ReactElement {
    const isInSection = (other?: Transfer): boolean =>
      other !== undefined && isUnfinished(other) === isUnfinished(item);
    const isFirst = !isInSection(rows[index - 1]);
    const isLast = !isInSection(rows[index + 1]);
    return (
      <View className={clsx(isLast && 'pb-3')}>
        {isFirst && (
          <SectionLabel
            title={t(
              isUnfinished(item)
                ? 'transfers.section.unfinished'
                : 'transfers.section.done',
            )}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <TransferRow transfer={item} />
        </CardSegment>
      </View>
    );
  }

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

  return rows.length === 0 ? (
    <Screen header={header}>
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
    </Screen>
  ) : (
    <Screen scroll={false} header={header}>
      <View className="w-full max-w-[720px] flex-1 self-center">
        <FlashList
          data={rows}
          renderItem={renderTransfer}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });
