import type { StoreFeature } from '../types';

export const browserReducers = {};

export const browserFeature: StoreFeature = {};
