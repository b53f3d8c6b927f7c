import type { StoreFeature } from '../types';

export const filesReducers = {};

export const filesFeature: StoreFeature = {};
