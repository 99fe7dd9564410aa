import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';
import { authApi, selectStaffMember } from '../api/authApi';
import { baseApi } from '../api/baseApi';
import { accessDenied, signedOut } from './sessionSlice';

const { getStaffMember } = authApi.endpoints;

function handleForbiddenResponse(action, { dispatch }) {
  dispatch(
    getStaffMember.matchRejected(action)
      ? accessDenied()
      : baseApi.util.invalidateTags(['StaffMember']),
  );
}

function handleStaffMember({ payload }, { dispatch, getOriginalState }) {
  const previous = selectStaffMember(getOriginalState()) ?? payload;

  if (payload.role === 'pos') {
    dispatch(accessDenied());
  } else if (
    payload.role !== previous.role ||
    payload.pharmacyId !== previous.pharmacyId
  ) {
    // The cache may hold data that the new role must not see.
    dispatch(baseApi.util.resetApiState());
  }
}

export function startSessionListeners(startListening) {
  startListening({
    predicate: action =>
      isRejectedWithValue(action) && action.payload.status === 403,
    effect: handleForbiddenResponse,
  });

  startListening({
    matcher: getStaffMember.matchFulfilled,
    effect: handleStaffMember,
  });

  startListening({
    actionCreator: signedOut,
    effect: (action, { extra }) => extra.apiClient.endSession(),
  });

  startListening({
    matcher: isAnyOf(signedOut, accessDenied),
    effect: (action, { dispatch }) => dispatch(baseApi.util.resetApiState()),
  });
}
