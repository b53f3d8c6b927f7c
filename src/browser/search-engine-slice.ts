import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchEngineId } from './search-engines';

/** Null until the user picks an engine, which the first search asks for. */
export const searchEngineSlice = createSlice({
  name: 'searchEngine',
  initialState: null as SearchEngineId | null,
  reducers: {
    searchEngineChanged: (_state, action: PayloadAction<SearchEngineId>) =>
      action.payload,
  },
});

export const { searchEngineChanged } = searchEngineSlice.actions;
