import type { FeatureUi } from '../types';

export type ScreenViewerParams = {
  ScreenViewer: { deviceId: string };
};

export const screenViewerUi: FeatureUi = {};
