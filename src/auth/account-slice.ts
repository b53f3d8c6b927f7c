import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { hubApi } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';

type Account = Schemas['Account'];

const { changePassword, confirmEmail, getAccount } = hubApi.endpoints;

/** The last account that the hub returned, kept for offline use. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {
    accountLoaded: (_state, action: PayloadAction<Account>) => action.payload,
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        getAccount.matchFulfilled,
        confirmEmail.matchFulfilled,
        changePassword.matchFulfilled,
      ),
      (_state, action) => action.payload,
    );
  },
});

export const { accountLoaded } = accountSlice.actions;
