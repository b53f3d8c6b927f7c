import { memo, useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getPlacement } from '../../../screen-viewer/geometry';
import type { SceneImage } from '../../../screen-viewer/scene';
import type { MountedLayer } from '../../../screen-viewer/scene-presenter';
import { createDataUri } from '../../../utils/bytes';

interface LoadHandlers {
  onLoad?: (key: string) => void;
  onError?: (key: string) => void;
}

interface LayerImageProps extends LoadHandlers {
  imageKey: string;
  image: SceneImage;
  isVisible: boolean;
}

/** One image can be mounted in several layers and in the magnifier, and is encoded once. */
const sources = new WeakMap<SceneImage, { uri: string }>();

function getSource(image: SceneImage): { uri: string } {
  const source = sources.get(image) ?? {
    uri: createDataUri('image/jpeg', image.jpeg),
  };
  sources.set(image, source);
  return source;
}

/**
 * The source never changes, because Android blanks an `Image` that gets a new one. It is laid out
 * at the JPEG's size, because iOS decodes at the layout size, and is placed by a transform, which
 * the layout engine does not round.
 */
const LayerImage = memo(function LayerImageContent({
  imageKey,
  image,
  isVisible,
  onLoad,
  onError,
}: LayerImageProps): ReactElement {
  const placement = useMemo(() => {
    const size = { width: image.pixelWidth, height: image.pixelHeight };
    return { ...size, transform: getPlacement(size, image) };
  }, [image]);
  return (
    <Image
      testID="screen-image"
      source={getSource(image)}
      fadeDuration={0}
      resizeMethod="none"
      resizeMode="stretch"
      accessibilityIgnoresInvertColors
      onLoad={onLoad && (() => onLoad(imageKey))}
      onError={onError && (() => onError(imageKey))}
      style={[styles.origin, placement, !isVisible && styles.hidden]}
    />
  );
});

interface SceneLayersProps extends LoadHandlers {
  layers: MountedLayer[];
}

/** Draws a scene at one point per display pixel. The parent scales it. */
export function SceneLayers({
  layers,
  onLoad,
  onError,
}: SceneLayersProps): ReactElement {
  return (
    <>
      {layers.map(({ key, clip, offset, images }) => (
        <View
          key={key}
          style={[
            styles.clip,
            {
              left: clip.x,
              top: clip.y,
              width: clip.width,
              height: clip.height,
            },
          ]}
        >
          <View
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              {
                transform: [
                  { translateX: offset.x - clip.x },
                  { translateY: offset.y - clip.y },
                ],
              },
            ]}
          >
            {images.map(({ key: imageKey, image, isVisible }) => (
              <LayerImage
                key={imageKey}
                imageKey={imageKey}
                image={image}
                isVisible={isVisible}
                onLoad={onLoad}
                onError={onError}
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  origin: { position: 'absolute', left: 0, top: 0 },
  hidden: { opacity: 0 },
});
