import type { FeatureUi } from '../types';

export const handoffUi: FeatureUi = {};
