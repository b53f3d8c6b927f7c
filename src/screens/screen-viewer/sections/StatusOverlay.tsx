import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { EmptyState, ErrorState, Skeleton, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useColors } from '../../../theme';
import { useObservable } from '../../../store/hooks';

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
  const colors = useColors();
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
  const isReconnecting = status.state === 'reconnecting';
  return (
    <View
      testID="screen-dimmer"
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center bg-black/60"
    >
      {!hasPicture && (
        <Skeleton className="absolute aspect-video max-h-full w-full opacity-50" />
      )}
      <View
        className={`mx-6 items-center gap-1 rounded-card px-5 py-4 ${hasPicture ? 'bg-card' : 'bg-transparent'}`}
      >
        <ActivityIndicator color={colors.foreground} />
        <Text
          variant="rowTitle"
          numberOfLines={2}
          className="mt-1.5 text-center"
        >
          {t(isReconnecting ? 'screen.reconnecting' : 'screen.connecting', {
            name,
          })}
        </Text>
        {isReconnecting && (
          <Text variant="detail" className="text-center">
            {t('screen.reconnecting.detail')}
          </Text>
        )}
      </View>
    </View>
  );
}
