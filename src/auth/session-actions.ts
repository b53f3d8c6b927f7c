import { hubApi } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';
import { getDefaultDeviceName } from '../devices/device-name';
import type { AppThunk } from '../store/types';
import { accountLoaded } from './account-slice';
import { hubChanged } from './hub-slice';
import { signedIn, signedOut } from './session-slice';

const { endpoints } = hubApi;
/** Keeps passwords and tokens out of the query cache. */
const UNTRACKED = { track: false };

function startSession({
  token,
  user,
}: Schemas['SignInResult']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.keychain.setToken(token);
    dispatch(accountLoaded(user));
    dispatch(signedIn(token));
  };
}

export function signUp(
  signupRequest: Schemas['SignupRequest'],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(
      endpoints.signUp.initiate({ signupRequest }, UNTRACKED),
    ).unwrap();
    await dispatch(startSession(result));
  };
}

export function signInWithPassword(
  credentials: Schemas['LoginRequest'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const loginRequest = {
      ...credentials,
      deviceName: await getDefaultDeviceName(services.deviceInfo),
    };
    const result = await dispatch(
      endpoints.logIn.initiate({ loginRequest }, UNTRACKED),
    ).unwrap();
    await dispatch(startSession(result));
  };
}

export function requestCode(email: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      endpoints.requestCode.initiate({ codeRequest: { email } }, UNTRACKED),
    ).unwrap();
  };
}

export function signInWithCode(
  verification: Schemas['CodeVerification'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const codeVerification = {
      ...verification,
      deviceName: await getDefaultDeviceName(services.deviceInfo),
    };
    const result = await dispatch(
      endpoints.verifyCode.initiate({ codeVerification }, UNTRACKED),
    ).unwrap();
    await dispatch(startSession(result));
  };
}

/** Signs out at once, and tells the hub if it can be reached. */
export function signOut(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { hub, session } = getState();
    dispatch(signedOut({ wasRevoked: false }));
    if (session.token !== null) {
      // The generated endpoint reads the token from the store, which no longer has it.
      const headers = { Authorization: `Bearer ${session.token}` };
      services.network
        .fetch(
          new Request(`${hub.url}/auth/logout`, { method: 'POST', headers }),
        )
        .catch(() => {});
    }
  };
}

/** Signs out, clears the cached data and switches to `url`, a result of `parseHubUrl`. */
export function changeHub(url: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (url === getState().hub.url) {
      return;
    }
    // One hub's token must never be stored beside another hub's address.
    await services.keychain.clearToken();
    dispatch(signOut());
    dispatch(hubChanged({ url, isDefault: url === services.defaultHubUrl }));
  };
}
