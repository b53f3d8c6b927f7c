import type { FeatureUi } from '../types';

export type SettingsParams = {};

export const settingsUi: FeatureUi = {};
