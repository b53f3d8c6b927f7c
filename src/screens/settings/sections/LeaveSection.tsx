import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../auth/session-actions';
import { Card, ConfirmDialog, Row } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { deleteThisDevice } from '../../../settings/account-actions';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { useThisDevice } from '../hooks/useThisDevice';

export function LeaveSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const account = useAppSelector(state => state.account);
  const device = useThisDevice();
  const [openDialog, setOpenDialog] = useState<
    'signOut' | 'device' | 'account'
  >();
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeDialog(): void {
    setOpenDialog(undefined);
    setErrorMessage(undefined);
  }

  function handleDeleteDevice(deviceId: string): Promise<void> {
    return dispatch(deleteThisDevice(deviceId)).catch(error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }

  return (
    <>
      <Card dividers="text" className="mt-3">
        <Row
          title={t('settings.signOut')}
          titleColor="link"
          accessory={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <Row
          title={t('settings.deleteDevice')}
          titleColor="danger"
          accessory={null}
          disabled={device === undefined}
          disabledReason={offlineReason}
          onPress={() => setOpenDialog('device')}
        />
        <Row
          title={t('settings.deleteAccount')}
          titleColor="danger"
          accessory={null}
          disabled={account === null}
          disabledReason={offlineReason}
          onPress={() => setOpenDialog('account')}
        />
      </Card>
      <ConfirmDialog
        visible={openDialog === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => dispatch(signOut())}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        visible={openDialog === 'device'}
        destructive
        title={t('settings.deleteDevice.title', { name: device?.name ?? '' })}
        message={t('settings.deleteDevice.message')}
        confirmLabel={t('settings.deleteDevice.confirm')}
        error={errorMessage}
        onConfirm={() => device && handleDeleteDevice(device.id)}
        onCancel={closeDialog}
      />
      {openDialog === 'account' && account && (
        <DeleteAccountSheet account={account} onClose={closeDialog} />
      )}
    </>
  );
}
