import type { StoreFeature } from '../types';

export const settingsReducers = {};

export const settingsFeature: StoreFeature = {};
