import type { StoreFeature } from '../types';

export const phoneShareReducers = {};

export const phoneShareFeature: StoreFeature = {};
