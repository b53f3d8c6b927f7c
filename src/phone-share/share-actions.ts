import { getErrorCode } from '../i18n/error-message';
import type { AppThunk } from '../store/types';
import {
  shareEnded,
  shareFailed,
  shareRequested,
  shareStarted,
} from './share-slice';
import type { EndReason } from './share-slice';

/** The only way a share starts. Nothing but the Start button may dispatch it. */
export function startShare(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, activity }) => {
    const { screenShare, thisPhone } = getState();
    if (
      screenShare.state === 'requested' ||
      screenShare.state === 'live' ||
      !thisPhone.isReachable
    ) {
      return;
    }
    dispatch(shareRequested());
    const outcome = await activity
      .runSystemDialog(() => services.screenCapture.startCapture())
      .then(
        () => shareStarted(),
        (error: unknown) =>
          shareFailed(
            getErrorCode(error) === 'consent_refused' ? 'refused' : 'failed',
          ),
      );
    if (getState().screenShare.state === 'requested') {
      dispatch(outcome);
    } else {
      // The request was withdrawn while the system asked, as by a sign-out.
      services.screenCapture.stopCapture();
    }
  };
}

export function endShare(reason: EndReason): AppThunk {
  return (dispatch, getState) => {
    const { state } = getState().screenShare;
    if (state === 'requested' || state === 'live') {
      dispatch(shareEnded(reason));
    }
  };
}
