import uuid from 'react-native-uuid';
import { getErrorCode } from '../i18n/error-message';
import type { AppThunk } from '../store/types';
import { grantAdded, grantChanged, grantRemoved } from './grants-slice';
import type { FolderGrant } from './grants-slice';
import { APP_ROOT_NAME } from './shared-path';
import { getUniqueName } from './unique-name';

/** Resolves to the directory's address, or to null if the grant is lost, and stores which. */
export function openGrant({
  id,
  bookmarkData,
}: FolderGrant): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const opened = await services.directoryAccess
      .openGrant(bookmarkData)
      .catch((error: unknown) => {
        if (getErrorCode(error) !== 'permission_lost') {
          throw error;
        }
        return null;
      });
    const change = {
      id,
      bookmarkData: opened?.bookmarkData ?? bookmarkData,
      isBroken: opened === null,
    };
    // The user may have removed or re-added the directory meanwhile.
    const current = getState().folderGrants.find(grant => grant.id === id);
    if (
      current?.bookmarkData === bookmarkData &&
      (current.isBroken !== change.isBroken ||
        bookmarkData !== change.bookmarkData)
    ) {
      dispatch(grantChanged(change));
    }
    return opened?.uri ?? null;
  };
}

/** Resolves to the address of each grant's directory, or to null where it does not open. */
export function openAllGrants(): AppThunk<Promise<(string | null)[]>> {
  return (dispatch, getState) =>
    Promise.all(
      getState().folderGrants.map(grant =>
        dispatch(openGrant(grant)).catch(() => null),
      ),
    );
}

function releaseUnusedGrants(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.directoryAccess.retainGrants(
      getState().folderGrants.map(grant => grant.bookmarkData),
    );
}

export type AddResult = 'added' | 'cancelled' | 'duplicate';

/** Shows the picker. The picked directory replaces `brokenGrant`, if one is given. */
export function addDirectory(
  brokenGrant?: FolderGrant,
): AppThunk<Promise<AddResult>> {
  return async (dispatch, getState, { services, activity }) => {
    const { directoryAccess } = services;
    // Opened before the picker, which on Android revives a lost grant of the same directory.
    const sharedUris = [
      await directoryAccess.openAppDirectory(),
      ...(await dispatch(openAllGrants())),
    ];
    const picked = await activity.runSystemDialog(() =>
      directoryAccess.pickDirectory(),
    );
    if (picked === null) {
      return 'cancelled';
    }
    const isDuplicate = sharedUris.includes(picked.uri);
    if (!isDuplicate && getState().session.token !== null) {
      getState()
        .folderGrants.filter(
          ({ id, bookmarkData }) =>
            id === brokenGrant?.id || bookmarkData === picked.bookmarkData,
        )
        .forEach(({ id }) => dispatch(grantRemoved(id)));
      const usedNames = [
        APP_ROOT_NAME,
        ...getState().folderGrants.map(grant => grant.displayName),
      ];
      dispatch(
        grantAdded({
          id: uuid.v4(),
          displayName: getUniqueName(picked.name, name =>
            usedNames.includes(name),
          ),
          bookmarkData: picked.bookmarkData,
          addedAt: new Date().toISOString(),
          isBroken: false,
        }),
      );
    }
    await dispatch(releaseUnusedGrants());
    return isDuplicate ? 'duplicate' : 'added';
  };
}

export function removeDirectory(grantId: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(grantRemoved(grantId));
    return dispatch(releaseUnusedGrants());
  };
}
