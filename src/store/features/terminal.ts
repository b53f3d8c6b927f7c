import type { StoreFeature } from '../types';

export const terminalReducers = {};

export const terminalFeature: StoreFeature = {};
