import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { EventPayload } from '../api/types';
import { Banner, useAnnouncement } from '../components';
import { signInNoticeChanged } from '../devices/devices-slice';
import { i18n } from '../i18n';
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

function getSignInTitle({
  deviceName,
}: EventPayload<'account:signIn'>): string {
  return deviceName === null
    ? i18n.t('devices.signInNotice.unnamed')
    : i18n.t('devices.signInNotice.title', { name: deviceName });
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
        title={getSignInTitle(notice)}
        detail={t('devices.signInNotice.detail', {
          time: formatDate(notice.at),
        })}
        onDismiss={() => dispatch(signInNoticeChanged(null))}
      />
    </View>
  );
}

/** Speaks the banners once, although every mounted screen draws them. */
export function BannerAnnouncements(): null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const notice = useAppSelector(state => state.devices.signInNotice);
  const [wasOffline, setWasOffline] = useState(false);
  if (status === 'offline' && !wasOffline) {
    setWasOffline(true);
  }
  useAnnouncement(status === 'offline' ? t('offline.title') : undefined);
  useAnnouncement(
    status === 'online' && wasOffline ? t('offline.ended') : undefined,
  );
  useAnnouncement(notice === null ? undefined : getSignInTitle(notice));
  return null;
}

interface AppBannersProps {
  /** Adds the banners that only a tab's first screen shows. */
  isTabRoute?: boolean;
}

/** Scrolls past 40% of the height, so that large text or several banners leave room for the screen. */
export function AppBanners({
  isTabRoute = false,
}: AppBannersProps): ReactElement {
  const isOffline = useConnectionStatus() === 'offline';
  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
    >
      {FEATURE_UIS.map((ui, index) => ui.Banner && <ui.Banner key={index} />)}
      {isOffline && <OfflineBanner />}
      {isTabRoute && <SignInNotice />}
      {isTabRoute &&
        FEATURE_UIS.map(
          (ui, index) => ui.TabBanner && <ui.TabBanner key={index} />,
        )}
    </ScrollView>
  );
}
