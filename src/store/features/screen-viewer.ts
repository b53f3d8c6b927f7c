import type { StoreFeature } from '../types';

export const screenViewerReducers = {};

export const screenViewerFeature: StoreFeature = {};
