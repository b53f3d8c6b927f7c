import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { SortKey } from './file-types';

export interface FilePreferences {
  sortKey: SortKey;
  descending: boolean;
  includeHidden: boolean;
}

const initialState: FilePreferences = {
  sortKey: 'name',
  descending: false,
  includeHidden: false,
};

export const filePreferencesSlice = createSlice({
  name: 'filePreferences',
  initialState,
  reducers: {
    filePreferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<FilePreferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { filePreferencesChanged } = filePreferencesSlice.actions;
