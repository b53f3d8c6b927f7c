import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../components';
import { signInNoticeChanged } from '../devices/devices-slice';
import { formatDate, formatRelativeTime } from '../i18n/format';
import { useNow } from '../i18n/useNow';
import {
  useAppDispatch,
  useAppSelector,
  useConnectionStatus,
  useObservable,
  useRuntime,
} from '../store/hooks';
import { FEATURE_UIS } from './features';

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const refusal = useObservable(useRuntime().connection.refusal);
  const syncedAt = useAppSelector(state => state.devices.syncedAt);
  return (
    <View className="mx-4 mb-3">
      <Banner
        icon={CloudOff}
        tone="warning"
        title={t('offline.title')}
        detail={
          refusal ??
          (syncedAt === null
            ? t('offline.reconnecting')
            : t('offline.savedAt', { time: formatRelativeTime(syncedAt, now) }))
        }
      />
    </View>
  );
}

function SignInNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.devices.signInNotice);
  if (notice === null) {
    return null;
  }
  return (
    <View className="mx-4 mb-3">
      <Banner
        icon={ShieldAlert}
        title={
          notice.deviceName === null
            ? t('devices.signInNotice.unnamed')
            : t('devices.signInNotice.title', { name: notice.deviceName })
        }
        detail={t('devices.signInNotice.detail', {
          time: formatDate(notice.at),
        })}
        onDismiss={() => dispatch(signInNoticeChanged(null))}
      />
    </View>
  );
}

interface AppBannersProps {
  /** Adds the banners that only a tab's first screen shows. */
  isTabRoute?: boolean;
}

export function AppBanners({
  isTabRoute = false,
}: AppBannersProps): ReactElement {
  const isOffline = useConnectionStatus() === 'offline';
  return (
    <View>
      {isOffline && <OfflineBanner />}
      {FEATURE_UIS.map((ui, index) => ui.Banner && <ui.Banner key={index} />)}
      {isTabRoute && <SignInNotice />}
      {isTabRoute &&
        FEATURE_UIS.map(
          (ui, index) => ui.TabBanner && <ui.TabBanner key={index} />,
        )}
    </View>
  );
}
