import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InputMode } from './gestures/gesture-types';
import type { ScreenQuality } from './screen-types';

export interface ScreenPreferences {
  inputMode: InputMode;
  quality: ScreenQuality;
  /** Off by default: the keyboard would alter commands, and learn passwords. */
  hasAutocorrect: boolean;
  hasSeenGestures: boolean;
}

const initialState: ScreenPreferences = {
  inputMode: 'touch',
  quality: 'auto',
  hasAutocorrect: false,
  hasSeenGestures: false,
};

export const screenPreferencesSlice = createSlice({
  name: 'screenPreferences',
  initialState,
  reducers: {
    screenPreferencesChanged(
      state,
      action: PayloadAction<Partial<ScreenPreferences>>,
    ) {
      Object.assign(state, action.payload);
    },
  },
});

export const { screenPreferencesChanged } = screenPreferencesSlice.actions;
