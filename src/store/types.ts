import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppActivity } from '../realtime/app-activity';
import type { HubConnection } from '../realtime/hub-connection';
import type { HubSocket } from '../realtime/hub-socket';
import type { Services } from '../services';
import type { Unsubscribe } from '../utils/emitter';
import type { RootState } from './root-reducer';

export type { RootState };
export type StateKey = keyof RootState;

/** The third argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  socket: HubSocket;
  connection: HubConnection;
  activity: AppActivity;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** The app's long-lived objects. */
export interface Runtime extends ThunkExtra {
  store: AppStore;
}

/** A feature's state rules and background work. */
export interface StoreFeature {
  /** Slices that are saved to storage and restored at launch. */
  persistedKeys?: StateKey[];
  /** Slices that outlive sign-out. Every other slice is reset. */
  retainedKeys?: StateKey[];
  /** Runs when a session starts, before the socket connects. The result stops it. */
  start?: (runtime: Runtime) => Unsubscribe;
  /** Deletes what the feature keeps outside the store, after sign-out. */
  clear?: (runtime: Runtime) => Promise<void>;
}
