import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, IconTile, ProgressBar, Text } from '../../../components';
import { useDevice } from '../../../devices/useDevice';
import { getDisplayName } from '../../../files/file-names';
import {
  removeTransfer,
  retryTransfer,
  shareDownload,
} from '../../../files/transfer-actions';
import type { Transfer } from '../../../files/transfers-slice';
import { useAppDispatch, useIsOnline } from '../../../store/hooks';
import { useErrorToast } from '../hooks/useErrorToast';
import { getFileAppearance } from './entry-appearance';
import type { Appearance } from './entry-appearance';
import { getTransferDetail } from './transfer-detail';

function getTransferAppearance({ status, kind, name }: Transfer): Appearance {
  if (status === 'done') {
    return getFileAppearance(name);
  }
  if (status === 'failed') {
    return { icon: CircleAlert, tone: 'danger' };
  }
  return {
    icon: kind === 'send' ? ArrowUpFromLine : ArrowDownToLine,
    tone: status === 'running' ? 'link' : 'muted',
  };
}

interface TransferRowProps {
  transfer: Transfer;
  showIcon?: boolean;
}

export function TransferRow({
  transfer,
  showIcon = true,
}: TransferRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const detail = getTransferDetail(
    transfer,
    useDevice(transfer.deviceId),
    useIsOnline(),
  );
  const { id, status, kind, size, transferredSize } = transfer;
  const name = getDisplayName(transfer.finalName ?? transfer.name);
  return (
    <View className="py-2.5 pl-4">
      <View className="flex-row items-center pr-1">
        {showIcon && (
          <View className="pr-3">
            <IconTile {...getTransferAppearance(transfer)} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text
            variant="detail"
            color={status === 'failed' ? 'danger' : undefined}
            tabular
          >
            {detail}
          </Text>
        </View>
        {status === 'failed' && (
          <IconButton
            icon={RotateCw}
            label={t('transfers.retry', { name })}
            size={20}
            onPress={() => dispatch(retryTransfer(id))}
          />
        )}
        {status === 'done' && kind !== 'send' && (
          <IconButton
            icon={Share}
            label={t('transfers.share', { name })}
            size={20}
            onPress={() => dispatch(shareDownload(transfer)).catch(showError)}
          />
        )}
        {status !== 'done' && (
          <IconButton
            icon={X}
            label={t('transfers.cancel', { name })}
            color="muted"
            size={20}
            onPress={() => dispatch(removeTransfer(id))}
          />
        )}
      </View>
      {(status === 'running' || status === 'queued') && (
        <View
          className={
            showIcon ? 'pb-1 pl-[52px] pr-4 pt-1.5' : 'pb-1.5 pr-4 pt-1.5'
          }
        >
          <ProgressBar
            fraction={size === 0 ? 0 : transferredSize / size}
            label={name}
          />
        </View>
      )}
    </View>
  );
}
