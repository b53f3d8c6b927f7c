import { useCallback, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import uuid from 'react-native-uuid';
import { usePages } from '../../../files/usePages';
import { useServices } from '../../../services';
import { useColors } from '../../../theme';
import { FileErrorState } from '../components/FileError';
import type { PreviewProps } from './NoPreview';

/** Plays from the device as it goes. After an error it carries on once, from a new address. */
export function MediaPreview({
  entry,
  files,
  renderFallback,
}: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { VideoPlayer } = useServices();
  const { source, unavailableReason } = files;
  const secondsRef = useRef(0);
  const failedAtSecondsRef = useRef<number>(undefined);
  const [isUndecodable, setIsUndecodable] = useState(false);

  const loadStream = useCallback(
    async () => ({
      ...(await source.getMediaSource(entry)),
      startSeconds: secondsRef.current,
      loadId: uuid.v4(),
      items: [],
      nextCursor: null,
    }),
    [source, entry],
  );
  const { page, error, reload, retry } = usePages(
    loadStream,
    unavailableReason === undefined,
  );

  function handleError(): void {
    // A new address didn't help, so the fault is in the file.
    if (failedAtSecondsRef.current === secondsRef.current) {
      setIsUndecodable(true);
    } else {
      failedAtSecondsRef.current = secondsRef.current;
      void reload();
    }
  }

  if (error) {
    return <FileErrorState error={error} onRetry={retry} />;
  }
  if (isUndecodable) {
    return renderFallback('undecodable');
  }
  return (
    <View className="flex-1 justify-center">
      {page ? (
        <VideoPlayer
          key={page.loadId}
          uri={page.uri}
          headers={page.headers}
          startSeconds={page.startSeconds}
          onProgress={seconds => (secondsRef.current = seconds)}
          onError={handleError}
        />
      ) : (
        <ActivityIndicator
          color={colors.white}
          aria-label={t('common.loading')}
        />
      )}
    </View>
  );
}
