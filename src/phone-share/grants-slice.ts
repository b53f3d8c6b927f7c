import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export interface FolderGrant {
  id: string;
  /** Unique, and the first component of every path inside the directory. */
  displayName: string;
  bookmarkData: string;
  addedAt: string;
  isBroken: boolean;
}

export const grantsSlice = createSlice({
  name: 'folderGrants',
  initialState: [] as FolderGrant[],
  reducers: {
    grantAdded(state, action: PayloadAction<FolderGrant>) {
      state.push(action.payload);
    },
    grantChanged(
      state,
      action: PayloadAction<Pick<FolderGrant, 'id'> & Partial<FolderGrant>>,
    ) {
      const grant = state.find(({ id }) => id === action.payload.id);
      if (grant) {
        Object.assign(grant, action.payload);
      }
    },
    grantRemoved: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
});

export const { grantAdded, grantChanged, grantRemoved } = grantsSlice.actions;
