import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { EmptyState, ErrorState, Skeleton, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useColors } from '../../../theme';
import { useObservable } from '../../../store/hooks';

/** A quick reconnect, such as a return from another app, only dims the picture. */
const NOTICE_DELAY_MS = 600;

interface ProgressNoticeProps {
  title: string;
  detail?: string;
  isOverPicture: boolean;
}

function ProgressNotice({
  title,
  detail,
  isOverPicture,
}: ProgressNoticeProps): ReactElement | null {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(!isOverPicture);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) {
    return null;
  }
  return (
    <View
      className={clsx(
        'mx-6 items-center gap-1 rounded-card px-5 py-4',
        isOverPicture ? 'bg-card' : 'bg-transparent',
      )}
    >
      <ActivityIndicator color={colors.foreground} />
      <Text variant="rowTitle" numberOfLines={2} className="mt-1.5 text-center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" className="text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}

interface StatusOverlayProps {
  viewer: ScreenViewer;
  deviceName: string;
}

/** Covers the canvas in every state but `live`. */
export function StatusOverlay({
  viewer,
  deviceName: name,
}: StatusOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useObservable(viewer.session.status);
  const hasPicture = useObservable(viewer.display) !== null;
  const handleRetry = (): void => viewer.session.start();

  if (status.state === 'live') {
    return null;
  }
  if (status.state === 'failed' || status.state === 'ended') {
    return (
      <ScrollView
        className="absolute inset-0 bg-black"
        contentContainerClassName="grow"
      >
        {status.state === 'failed' ? (
          <ErrorState
            title={t('screen.failed')}
            message={getErrorMessage(status.error)}
            onRetry={handleRetry}
          />
        ) : (
          <EmptyState
            icon={MonitorOff}
            tone="muted"
            title={t('screen.ended')}
            message={t('screen.ended.detail', { name })}
            action={{ label: t('screen.connectAgain'), onPress: handleRetry }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center bg-black/60"
    >
      {!hasPicture && (
        <Skeleton className="absolute aspect-video max-h-full w-full opacity-50" />
      )}
      <ProgressNotice
        title={t(
          status.state === 'reconnecting'
            ? 'screen.reconnecting'
            : 'screen.connecting',
          { name },
        )}
        detail={
          status.state === 'reconnecting'
            ? t('screen.reconnecting.detail')
            : undefined
        }
        isOverPicture={hasPicture}
      />
    </View>
  );
}
