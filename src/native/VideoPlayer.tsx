import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../services/files';

export function VideoPlayer({
  uri,
  headers,
  startSeconds,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(
    () => ({ uri, headers, startPosition: Math.round(startSeconds * 1000) }),
    [uri, headers, startSeconds],
  );
  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onSeek={({ seekTime }) => onProgress(seekTime)}
      onError={onError}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
