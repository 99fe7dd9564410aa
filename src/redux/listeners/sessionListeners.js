import { isAnyOf } from '@reduxjs/toolkit';
import { usersApi } from '../../api/usersApi';
import { appForegrounded, appStarted } from '../lifecycleActions';
import { cartAddressSelected, selectCart } from '../slices/cartSlice';
import { connectionRestored } from '../slices/networkSlice';
import {
  selectIsSignedIn,
  signedIn,
  signedOut,
  userUpdated,
} from '../slices/sessionSlice';
import { languageChanged } from '../slices/settingsSlice';
import { uploadPreferences } from '../thunks/sessionThunks';

const { getMe, updateMe, confirmDeletion, deleteAddress } = usersApi.endpoints;

async function refreshUser(
  action,
  { cancelActiveListeners, dispatch, getState, pause, extra },
) {
  // A response that was requested before an update or a sign-out would undo it.
  cancelActiveListeners();
  if (
    isAnyOf(updateMe.matchFulfilled, signedOut)(action) ||
    !(await extra.apiClient.getAccessToken())
  ) {
    return;
  }

  const { isSuccess, data: user } = await pause(
    dispatch(
      getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ),
  );
  if (!isSuccess) {
    return;
  }

  if (selectIsSignedIn(getState())) {
    dispatch(userUpdated(user));
    await dispatch(uploadPreferences());
  } else {
    // The tokens have outlived a corrupt stored session.
    dispatch(signedIn(user));
  }
}

// The root reducer has already reset the account's slices.
async function clearAccountData(_, { dispatch, extra }) {
  dispatch(usersApi.util.resetApiState());

  await Promise.all([
    extra.apiClient.endSession(),
    extra.flushStorage(),
    extra.notifications.cancelAllNotifications(),
    extra.imagePicker.deleteAllImages(),
  ]);
}

export function startSessionListeners(startListening) {
  startListening({ actionCreator: signedOut, effect: clearAccountData });

  startListening({
    matcher: isAnyOf(
      signedOut,
      appStarted,
      appForegrounded,
      connectionRestored,
    ),
    effect: (_, { extra }) => extra.revocationQueue.revokePendingSessions(),
  });

  startListening({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      connectionRestored,
      updateMe.matchFulfilled,
      signedOut,
    ),
    effect: refreshUser,
  });

  startListening({
    matcher: isAnyOf(signedIn, languageChanged),
    effect: (_, { dispatch }) => dispatch(uploadPreferences()),
  });

  startListening({
    matcher: updateMe.matchFulfilled,
    effect: ({ payload: user }, { dispatch }) => dispatch(userUpdated(user)),
  });

  startListening({
    matcher: confirmDeletion.matchFulfilled,
    effect: (_, { dispatch }) => dispatch(signedOut()),
  });

  startListening({
    matcher: deleteAddress.matchFulfilled,
    effect: ({ meta }, { dispatch, getState }) => {
      if (selectCart(getState()).addressId === meta.arg.originalArgs) {
        dispatch(cartAddressSelected(null));
      }
    },
  });
}
