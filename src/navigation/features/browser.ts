import type { FeatureUi } from '../types';

export type BrowserParams = {};

export const browserUi: FeatureUi = {};
