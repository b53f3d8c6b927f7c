import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountQuery } from '../../../api/generated/endpoints';
import { formatHubUrl } from '../../../auth/hub-url';
import { Row, Section } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { useOfflineReason } from '../../../store/useOfflineReason';
import { RenameDeviceSheet } from '../../device-detail/RenameDeviceSheet';
import { ChangeHubSheet } from '../components/ChangeHubSheet';
import { ChangePasswordSheet } from '../components/ChangePasswordSheet';
import { ConfirmEmailSheet } from '../components/ConfirmEmailSheet';
import { useThisDevice } from '../hooks/useThisDevice';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const hubUrl = useAppSelector(state => state.hub.url);
  const account = useAppSelector(state => state.account);
  const device = useThisDevice();
  const [openSheet, setOpenSheet] = useState<
    'email' | 'hub' | 'name' | 'password'
  >();
  const closeSheet = (): void => setOpenSheet(undefined);

  // Another device may have confirmed the address. The reply updates `state.account`.
  useGetAccountQuery();

  return (
    <>
      <Section title={t('settings.account')}>
        {account && (
          <Row
            icon={User}
            title={account.email}
            detail={t(
              account.emailConfirmed
                ? 'settings.email.confirmed'
                : 'settings.email.unconfirmed',
            )}
            status={account.emailConfirmed ? undefined : 'warning'}
            onPress={
              account.emailConfirmed || offlineReason
                ? undefined
                : () => setOpenSheet('email')
            }
          />
        )}
        <Row
          icon={Server}
          title={t('settings.hub')}
          detail={formatHubUrl(hubUrl)}
          onPress={() => setOpenSheet('hub')}
        />
        <Row
          icon={Smartphone}
          tone="success"
          title={t('settings.deviceName')}
          detail={device?.name}
          disabled={device === undefined || offlineReason !== undefined}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          icon={KeyRound}
          tone="warning"
          title={t(
            account?.hasPassword === false
              ? 'settings.password.set'
              : 'settings.password.change',
          )}
          disabled={account === null}
          disabledReason={offlineReason}
          onPress={() => setOpenSheet('password')}
        />
      </Section>
      {openSheet === 'email' && account && (
        <ConfirmEmailSheet account={account} onClose={closeSheet} />
      )}
      {openSheet === 'hub' && <ChangeHubSheet onClose={closeSheet} />}
      {openSheet === 'name' && device && (
        <RenameDeviceSheet device={device} onClose={closeSheet} />
      )}
      {openSheet === 'password' && account && (
        <ChangePasswordSheet account={account} onClose={closeSheet} />
      )}
    </>
  );
}
