import { combineReducers } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { tokenRejected } from '../api/base-api';
import { signedOut } from '../auth/session-slice';
import { REDUCERS, STORE_FEATURES } from './features';

const combinedReducer = combineReducers(REDUCERS);

export type RootState = ReturnType<typeof combinedReducer>;

/** Returns the slices of `state` that do not belong to an account. */
export function pickRetainedState(
  state: Partial<RootState>,
): Partial<RootState> {
  const keys: string[] = STORE_FEATURES.flatMap(
    feature => feature.retainedKeys ?? [],
  );
  return Object.fromEntries(
    Object.entries(state).filter(([key]) => keys.includes(key)),
  );
}

export function rootReducer(
  state: Partial<RootState> = {},
  action: UnknownAction,
): RootState {
  if (tokenRejected.match(action) && state.session?.token) {
    return rootReducer(state, signedOut({ wasRevoked: true }));
  }
  return combinedReducer(
    signedOut.match(action) ? pickRetainedState(state) : state,
    action,
  );
}
