import type { FeatureUi } from '../types';

export type PhoneShareParams = {
  SharePhone: undefined;
};

export const phoneShareUi: FeatureUi = {};
