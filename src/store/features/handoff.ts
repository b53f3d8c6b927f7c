import { handoffSlice } from '../../handoff/handoff-slice';
import { startHandoffSync } from '../../handoff/handoff-sync';
import type { StoreFeature } from '../types';

export const handoffReducers = { handoff: handoffSlice.reducer };

export const handoffFeature: StoreFeature = {
  persistedKeys: ['handoff'],
  start: startHandoffSync,
};
