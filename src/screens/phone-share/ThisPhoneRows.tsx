import Folder from 'lucide-react-native/icons/folder';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { selectThisDeviceId } from '../../devices/device-selectors';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppSelector } from '../../store/hooks';
import { useSharingLabel } from './useSharingLabel';

export function SharedDirectoriesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceId = useAppSelector(selectThisDeviceId);
  const grants = useAppSelector(state => state.folderGrants);
  const brokenCount = grants.filter(grant => grant.isBroken).length;

  function getDetail(): string {
    if (brokenCount > 0) {
      return t('folders.summary.broken', { count: brokenCount });
    }
    return grants.length === 0
      ? t('folders.app')
      : t('folders.summary', { count: grants.length });
  }

  return (
    <Row
      icon={Folder}
      title={t('folders.title')}
      detail={getDetail()}
      status={brokenCount > 0 ? 'warning' : undefined}
      disabledReason={deviceId ? undefined : t('folders.unregistered')}
      onPress={() => deviceId && navigation.navigate('Files', { deviceId })}
    />
  );
}

export function SharePhoneRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharingLabel = useSharingLabel();
  return (
    <Row
      icon={ScreenShare}
      tone={sharingLabel ? 'danger' : 'warning'}
      title={t('share.title')}
      detail={sharingLabel ?? t('share.row')}
      status={sharingLabel ? 'danger' : undefined}
      onPress={() => navigation.navigate('SharePhone')}
    />
  );
}
