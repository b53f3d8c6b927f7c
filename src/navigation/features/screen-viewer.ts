import { ScreenThumbnail } from '../../screens/screen-viewer/ScreenThumbnail';
import { ScreenViewerScreen } from '../../screens/screen-viewer/ScreenViewerScreen';
import type { FeatureUi } from '../types';

export type ScreenViewerParams = {
  ScreenViewer: { deviceId: string };
};

export const screenViewerUi: FeatureUi = {
  fullScreenRoutes: [
    {
      name: 'ScreenViewer',
      getComponent: () => ScreenViewerScreen,
      // iOS's swipe to go back would take over drags on the picture.
      options: { gestureEnabled: false },
    },
  ],
  DeviceThumbnail: ScreenThumbnail,
};
