import { configureStore } from '@reduxjs/toolkit';
import { baseApi, tokenRejected } from '../api/base-api';
import { hubChanged } from '../auth/hub-slice';
import { signedIn } from '../auth/session-slice';
import { getDefaultDeviceName } from '../devices/device-name';
import { AppActivity } from '../realtime/app-activity';
import { HubConnection } from '../realtime/hub-connection';
import { HubSocket } from '../realtime/hub-socket';
import type { Services } from '../services';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { STORE_FEATURES } from './features';
import { loadState, StateWriter } from './persistence';
import { pickRetainedState, rootReducer } from './root-reducer';
import type { AppStore, RootState, Runtime } from './types';

function createRuntime(
  services: Services,
  preloadedState: Partial<RootState>,
): Runtime {
  const socket = new HubSocket(services.network.createSocket);
  const activity = new AppActivity(services);
  const connection = new HubConnection(socket, async () => ({
    deviceId: store.getState().thisPhone.deviceId,
    name: await getDefaultDeviceName(services.deviceInfo),
    platform: services.deviceInfo.platform,
  }));
  const extraArgument = { services, socket, connection, activity };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return { ...extraArgument, store };
}

/** Feeds the connection its inputs, and reports its events to the store. */
function startConnection({
  store,
  services,
  socket,
  connection,
  activity,
}: Runtime): Unsubscribe {
  function updateConnection(token = store.getState().session.token): void {
    const { hub, thisPhone } = store.getState();
    connection.update({
      hubUrl: hub.url,
      token,
      networkType: services.networkType.get(),
      isActive: activity.isActive.get(),
      isForeground: services.isForeground.get(),
      isReachable: thisPhone.isReachable,
    });
  }
  const handleChange = (): void => updateConnection();
  const unsubscribe = combineSubscriptions(
    store.subscribe(handleChange),
    services.networkType.subscribe(handleChange),
    services.isForeground.subscribe(handleChange),
    activity.isActive.subscribe(handleChange),
    socket.on('session:revoke', () => store.dispatch(tokenRejected())),
    socket.failures.subscribe(({ code }) => {
      if (code === 'unauthorized') {
        store.dispatch(tokenRejected());
      }
    }),
    socket.isConnected.subscribe(isConnected => {
      if (isConnected) {
        store.dispatch(baseApi.internalActions.onOnline());
      }
    }),
  );
  updateConnection();
  return () => {
    unsubscribe();
    updateConnection(null);
  };
}

/** Runs the features and the connection while there is a token, and cleans up after. */
function superviseSession(runtime: Runtime, writer: StateWriter): Unsubscribe {
  const { store, services } = runtime;
  let isSignedIn = false;
  let stopSession: Unsubscribe | undefined;

  function handleChange(): void {
    if (isSignedIn === (store.getState().session.token !== null)) {
      return;
    }
    isSignedIn = !isSignedIn;
    if (isSignedIn) {
      const stopFeatures = STORE_FEATURES.flatMap(
        feature => feature.start?.(runtime) ?? [],
      );
      stopSession = combineSubscriptions(
        ...stopFeatures,
        startConnection(runtime),
      );
    } else {
      stopSession?.();
      stopSession = undefined;
      store.dispatch(baseApi.util.resetApiState());
      void Promise.allSettled([
        services.keychain.clearToken(),
        ...STORE_FEATURES.map(feature => feature.clear?.(runtime)),
      ]);
    }
    writer.save();
  }

  const unsubscribe = store.subscribe(handleChange);
  handleChange();
  return () => {
    unsubscribe();
    stopSession?.();
  };
}

export interface StartedRuntime extends Runtime {
  stop(): void;
}

/** Restores the saved state and session. It does not wait for the network. */
export async function startRuntime(
  services: Services,
): Promise<StartedRuntime> {
  const persistedKeys = STORE_FEATURES.flatMap(
    feature => feature.persistedKeys ?? [],
  );
  const [{ savedState, unreadableKeys }, savedToken] = await Promise.all([
    loadState(services.storage, persistedKeys),
    // An unreadable keychain means signing in again.
    services.keychain.getToken().catch(() => null),
  ]);
  // Without its hub's address, the token would be sent to the default hub.
  const isHubUnknown = unreadableKeys.includes('hub');
  if (isHubUnknown) {
    await Promise.allSettled([services.keychain.clearToken()]);
  }
  const token = isHubUnknown ? null : savedToken;
  const runtime = createRuntime(
    services,
    token === null ? pickRetainedState(savedState) : savedState,
  );
  const { store, activity } = runtime;
  if (savedState.hub === undefined) {
    store.dispatch(
      hubChanged({ url: services.defaultHubUrl, isDefault: true }),
    );
  }
  if (token !== null) {
    store.dispatch(signedIn(token));
  }

  const writer = new StateWriter(store, services.storage, persistedKeys, {
    ...savedState,
  });
  const stop = combineSubscriptions(
    superviseSession(runtime, writer),
    // Timers stop in the background, where the system may also end the process.
    store.subscribe(() =>
      services.isForeground.get() ? writer.scheduleSave() : writer.save(),
    ),
    services.isForeground.subscribe(() => writer.save()),
    activity.dispose,
    () => store.dispatch(baseApi.util.resetApiState()),
    () => writer.save(),
  );
  return { ...runtime, stop };
}
