import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  Portal,
  Skeleton,
  Text,
  useBackHandler,
} from '../../../components';
import { ZoomableImage } from '../../../components/ZoomableImage';
import { useGetScreenshotQuery } from '../../../jobs/screenshot-api';
import type { AgentStep } from '../../../jobs/types';
import { DarkScope } from '../../../theme';

interface ScreenshotViewerProps {
  uri: string;
  onClose: () => void;
}

function ScreenshotViewer({
  uri,
  onClose,
}: ScreenshotViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);
  return (
    <View role="dialog" aria-modal className="flex-1 bg-black">
      <ZoomableImage uri={uri} label={t('jobs.call.screenshot')} />
      <View
        className="absolute"
        style={{ top: insets.top + 8, right: insets.right + 12 }}
      >
        <IconButton
          icon={X}
          variant="card"
          color="foreground"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

interface ScreenshotThumbnailProps {
  step: AgentStep;
  marker?: NonNullable<AgentStep['clickTarget']>;
}

export function ScreenshotThumbnail({
  step: { imageRef, imageAspectRatio },
  marker,
}: ScreenshotThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    currentData: uri,
    isError,
    refetch,
  } = useGetScreenshotQuery(imageRef ?? '', { refetchOnReconnect: false });
  return (
    <View style={{ aspectRatio: imageAspectRatio ?? 16 / 9 }}>
      {uri ? (
        <Pressable
          role="button"
          aria-label={t('jobs.call.openScreenshot')}
          onPress={() => setIsOpen(true)}
          className="flex-1 active:opacity-80"
        >
          <Image source={{ uri }} fadeDuration={0} className="flex-1" />
          {marker && (
            <View
              className="absolute -ml-4 -mt-4 h-8 w-8 items-center justify-center rounded-full border-2 border-white bg-destructive/50"
              style={{ left: `${marker.x * 100}%`, top: `${marker.y * 100}%` }}
            >
              <View className="h-1.5 w-1.5 rounded-full bg-white" />
            </View>
          )}
        </Pressable>
      ) : isError ? (
        <View className="flex-1 items-center justify-center">
          <Text variant="detail">{t('jobs.call.screenshotFailed')}</Text>
          <Button label={t('common.retry')} variant="plain" onPress={refetch} />
        </View>
      ) : (
        <Skeleton className="flex-1" />
      )}
      {isOpen && uri && (
        <Portal>
          <DarkScope>
            <ScreenshotViewer uri={uri} onClose={() => setIsOpen(false)} />
          </DarkScope>
        </Portal>
      )}
    </View>
  );
}
