import type { Device } from '../../../api/types';
import type { Transfer } from '../../../files/transfers-slice';
import { i18n } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/error-message';
import { formatDuration, formatSize } from '../../../i18n/format';

export function formatProgress(transferredSize: number, size: number): string {
  return i18n.t('transfers.progress', {
    transferred: formatSize(transferredSize),
    size: formatSize(size),
  });
}

function describeRate({
  size,
  transferredSize,
  bytesPerSecond,
}: Transfer): string[] {
  if (!bytesPerSecond) {
    return [];
  }
  const secondsLeft = Math.ceil((size - transferredSize) / bytesPerSecond);
  return [
    i18n.t('transfers.speed', { size: formatSize(bytesPerSecond) }),
    i18n.t('transfers.timeLeft', {
      duration: formatDuration(secondsLeft * 1000),
    }),
  ];
}

function describeWait(device: Device | undefined, isOnline: boolean): string {
  if (!isOnline) {
    return i18n.t('transfers.pausedOffline');
  }
  return i18n.t(
    device?.online === false ? 'error.device_offline' : 'transfers.queued',
  );
}

export function getTransferDetail(
  transfer: Transfer,
  device: Device | undefined,
  isOnline: boolean,
): string {
  const progress = formatProgress(transfer.transferredSize, transfer.size);
  switch (transfer.status) {
    case 'running':
      return [progress, ...describeRate(transfer)].join(' · ');
    case 'queued':
      return `${progress} · ${describeWait(device, isOnline)}`;
    case 'failed':
      return getErrorMessage(transfer.error);
    default: {
      const deviceName = device?.name ?? i18n.t('transfers.unknownDevice');
      const outcome = i18n.t(`transfers.done.${transfer.kind}`, {
        device: deviceName,
      });
      return `${formatSize(transfer.size)} · ${outcome}`;
    }
  }
}
