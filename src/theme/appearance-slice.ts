import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from './colors';

export type Appearance = ColorScheme | 'system';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system' as Appearance,
  reducers: {
    appearanceChanged: (_state, action: PayloadAction<Appearance>) =>
      action.payload,
  },
});

export const { appearanceChanged } = appearanceSlice.actions;
