import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Loaded from the keychain. This slice is never written to storage. */
  token: string | null;
  /** True after the hub ended the session, until the next sign-in. */
  wasRevoked: boolean;
}

const initialState: SessionState = { token: null, wasRevoked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>) => ({
      token: action.payload,
      wasRevoked: false,
    }),
    /** The root reducer also clears the account's data on this action. */
    signedOut: (_state, action: PayloadAction<{ wasRevoked: boolean }>) => ({
      token: null,
      ...action.payload,
    }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
