import { terminalSlice } from '../../terminal/terminal-slice';
import type { StoreFeature } from '../types';

export const terminalReducers = { terminal: terminalSlice.reducer };

export const terminalFeature: StoreFeature = { persistedKeys: ['terminal'] };
