import type { StoreFeature } from '../types';

export const handoffReducers = {};

export const handoffFeature: StoreFeature = {};
