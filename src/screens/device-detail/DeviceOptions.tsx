import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../api/types';
import { ConfirmDialog, Row, Section, Sheet, useToast } from '../../components';
import { removeDevice } from '../../devices/device-actions';
import { getErrorMessage } from '../../i18n/error-message';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { RenameDeviceSheet } from './RenameDeviceSheet';

interface DeviceOptionsProps {
  device: Device;
  onClose: () => void;
  onRemoved: () => void;
}

/** The options sheet and the two steps that it leads to. Open while it is mounted. */
export function DeviceOptions({
  device,
  onClose,
  onRemoved,
}: DeviceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const disabledReason = useIsOnline()
    ? undefined
    : t('devices.reason.offline');
  const [step, setStep] = useState<'menu' | 'rename' | 'remove'>('menu');
  const [removalError, setRemovalError] = useState<string>();

  async function handleRemove(): Promise<void> {
    try {
      await dispatch(removeDevice(device.id));
      showToast(t('devices.remove.done', { name: device.name }), 'success');
      onRemoved();
    } catch (error) {
      setRemovalError(getErrorMessage(error));
    }
  }

  return (
    <>
      <Sheet visible={step === 'menu'} title={device.name} onClose={onClose}>
        <Section>
          <Row
            icon={Pencil}
            title={t('devices.rename.action')}
            disabledReason={disabledReason}
            onPress={() => setStep('rename')}
          />
          <Row
            icon={Trash}
            tone="danger"
            titleColor="danger"
            title={t('devices.remove.action')}
            detail={t('devices.remove.detail')}
            disabledReason={disabledReason}
            onPress={() => setStep('remove')}
          />
        </Section>
      </Sheet>
      {step === 'rename' && (
        <RenameDeviceSheet device={device} onClose={onClose} />
      )}
      <ConfirmDialog
        visible={step === 'remove'}
        title={t('devices.remove.title', { name: device.name })}
        message={t('devices.remove.message')}
        confirmLabel={t('common.remove')}
        destructive
        error={removalError}
        onConfirm={handleRemove}
        onCancel={onClose}
      />
    </>
  );
}
