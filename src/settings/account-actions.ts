import { hubApi } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';
import { signOut } from '../auth/session-actions';
import { removeDevice } from '../devices/device-actions';
import type { AppThunk } from '../store/types';

const { endpoints } = hubApi;

export function confirmEmail(code: string): AppThunk<Promise<unknown>> {
  return dispatch =>
    dispatch(
      endpoints.confirmEmail.initiate(
        { emailConfirmation: { code } },
        { track: false },
      ),
    ).unwrap();
}

export function changePassword(
  passwordChange: Schemas['PasswordChange'],
): AppThunk<Promise<unknown>> {
  return dispatch =>
    dispatch(
      endpoints.changePassword.initiate({ passwordChange }, { track: false }),
    ).unwrap();
}

/** Waits for a request that ends this session, then signs out without a revocation notice. */
function signOutAfter(request: Promise<unknown>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { socket }) => {
    // The hub revokes the socket before it replies, which signs out and aborts the request.
    let wasRevoked = false;
    const unsubscribe = socket.on('session:revoke', () => (wasRevoked = true));
    try {
      await request;
    } catch (error) {
      if (!wasRevoked) {
        throw error;
      }
    } finally {
      unsubscribe();
    }
    dispatch(signOut());
  };
}

export function deleteThisDevice(deviceId: string): AppThunk<Promise<void>> {
  return dispatch => dispatch(signOutAfter(dispatch(removeDevice(deviceId))));
}

export function deleteAccount(
  identityProof: Schemas['IdentityProof'],
): AppThunk<Promise<void>> {
  return dispatch => {
    const request = dispatch(
      endpoints.deleteAccount.initiate({ identityProof }, { track: false }),
    );
    return dispatch(signOutAfter(request.unwrap()));
  };
}
