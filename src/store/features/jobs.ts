import type { StoreFeature } from '../types';

export const jobsReducers = {};

export const jobsFeature: StoreFeature = {};
