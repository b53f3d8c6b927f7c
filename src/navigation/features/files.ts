import type { FeatureUi } from '../types';

export type FilesParams = {
  Files: { deviceId: string; path?: string };
};

export const filesUi: FeatureUi = {};
