import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useObservable } from '../../../store/hooks';
import { SceneLayers } from './SceneLayers';

interface PictureProps {
  viewer: ScreenViewer;
}

/**
 * The only component that renders for each frame. It acknowledges a frame once it is
 * committed. Benchmarks count drawn frames by the changes of `nativeID`.
 */
export function Picture({ viewer }: PictureProps): ReactElement {
  const { presenter, session } = viewer;
  const { scene, layers } = useObservable(presenter.presentation);
  useEffect(() => {
    if (scene) {
      session.acknowledge(scene);
    }
  }, [scene, session]);
  return (
    <View
      testID="screen-picture"
      nativeID={`frame-${scene?.sequence ?? 0}`}
      className="absolute inset-0"
    >
      <SceneLayers
        layers={layers}
        onLoad={presenter.markLoaded}
        onError={presenter.markFailed}
      />
    </View>
  );
}
