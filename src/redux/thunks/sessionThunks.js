import { isRetryableError } from '@calendula/domain/client/apiErrors.js';
import { usersApi } from '../../api/usersApi';
import {
  guestFavoritePharmacyChanged,
  selectGuestFavoritePharmacyId,
  selectIsSignedIn,
  selectUser,
  signedOut,
} from '../slices/sessionSlice';
import { selectLanguage } from '../slices/settingsSlice';

function updateUser(changes) {
  return usersApi.endpoints.updateMe.initiate(changes, { track: false });
}

/** Works offline too: the device does not wait for the server. */
export function signOut() {
  return async (dispatch, _getState, { revocationQueue, flushStorage }) => {
    const queueWrite = revocationQueue.addCurrentSession();
    dispatch(signedOut());

    await Promise.all([queueWrite, flushStorage()]);
  };
}

/** `pharmacyId` is null to remove the favorite. Resolves with `{data}` or `{error}`. */
export function changeFavoritePharmacy(pharmacyId) {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      dispatch(guestFavoritePharmacyChanged(pharmacyId));
      return { data: null };
    }

    const result = await dispatch(
      updateUser({ favoritePharmacyId: pharmacyId }),
    );
    if (!result.error || !isRetryableError(result.error)) {
      dispatch(guestFavoritePharmacyChanged(null));
    }
    return result;
  };
}

/** Sends the account what was chosen as a guest or offline. What fails is sent by the next call. */
export function uploadPreferences() {
  return async (dispatch, getState) => {
    const pharmacyId = selectGuestFavoritePharmacyId(getState());
    if (pharmacyId) {
      await dispatch(changeFavoritePharmacy(pharmacyId));
    }

    const user = selectUser(getState());
    const language = selectLanguage(getState());
    if (user && user.language !== language) {
      await dispatch(updateUser({ language }));
    }
  };
}
