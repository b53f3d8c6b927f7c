import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { lastPictures } from '../../../screen-viewer/last-pictures';
import type {
  ScreenMode,
  ScreenQuality,
} from '../../../screen-viewer/screen-types';
import { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useObservable, useRuntime } from '../../../store/hooks';

/** Streams the device's screen while this screen is focused and the app is in the foreground. */
export function useScreenViewer(
  deviceId: string,
  mode: ScreenMode,
  quality: ScreenQuality,
): ScreenViewer {
  const { socket, services, store } = useRuntime();
  const showToast = useToast();
  const { width, height } = useWindowDimensions();
  const [viewer] = useState(() => {
    const viewport = {
      pixelWidth: PixelRatio.getPixelSizeForLayoutSize(width),
      pixelHeight: PixelRatio.getPixelSizeForLayoutSize(height),
    };
    const lastScene = lastPictures.get()[deviceId]?.scene;
    return new ScreenViewer(
      socket,
      deviceId,
      { mode, quality, viewport, displayId: lastScene?.displayId },
      lastScene,
    );
  });
  const { session, presenter } = viewer;
  const isFocused = useIsFocused();
  const isVisible = useObservable(services.isForeground) && isFocused;
  const { state } = useObservable(session.status);
  const isRunning = isVisible && state !== 'ended' && state !== 'failed';

  useEffect(
    () => session.configure({ mode, quality }),
    [session, mode, quality],
  );

  useEffect(
    () =>
      session.inputErrors.subscribe(error =>
        showToast(getErrorMessage(error), 'danger'),
      ),
    [session, showToast],
  );

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    session.resume();
    return () => {
      session.suspend();
      const { scene } = presenter.presentation.get();
      const displayCount = session.displays.get().length;
      // A sign-out also closes the viewer, and must leave no picture behind.
      if (
        scene &&
        displayCount > 0 &&
        store.getState().session.token !== null
      ) {
        lastPictures.set({
          ...lastPictures.get(),
          [deviceId]: { scene, displayCount },
        });
      }
    };
  }, [deviceId, isVisible, presenter, session, store]);

  useEffect(() => {
    if (isRunning) {
      services.keepAwake.setEnabled(true);
      return () => services.keepAwake.setEnabled(false);
    }
  }, [isRunning, services]);

  return viewer;
}
