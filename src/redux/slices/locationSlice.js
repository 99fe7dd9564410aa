import { createAsyncThunk, createSlice, isFulfilled } from '@reduxjs/toolkit';

const updatePosition = createAsyncThunk(
  'location/updatePosition',
  (_, { extra }) => extra.location.getCurrentPosition(),
);

function createPermissionThunk(type, getStatus) {
  return createAsyncThunk(type, async (_, { dispatch, extra }) => {
    const status = await getStatus(extra.location);

    // Not awaited: a position fix can take many seconds indoors.
    if (status === 'granted') {
      dispatch(updatePosition());
    }
    return status;
  });
}

/** Shows the permission prompt. Resolves with the status; the position follows. */
export const requestLocation = createPermissionThunk(
  'location/request',
  location => location.requestPermission(),
);

/** Updates the permission status and the position without a prompt. */
export const refreshLocation = createPermissionThunk(
  'location/refresh',
  location => location.getPermissionStatus(),
);

const locationSlice = createSlice({
  name: 'location',
  initialState: {
    permissionStatus: 'undetermined',
    position: null,
    isLocating: false,
  },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(updatePosition.pending, state => {
        state.isLocating = true;
      })
      .addCase(updatePosition.fulfilled, (state, { payload: { lat, lng } }) => {
        state.isLocating = false;
        state.position = { lat, lng };
      })
      .addCase(updatePosition.rejected, state => {
        state.isLocating = false;
      })
      .addMatcher(
        isFulfilled(requestLocation, refreshLocation),
        (state, { payload: status }) => {
          state.permissionStatus = status;
          if (status !== 'granted') {
            state.position = null;
          }
        },
      );
  },
  selectors: {
    selectPosition: state => state.position,
    selectIsLocating: state => state.isLocating,
    selectLocationPermissionStatus: state => state.permissionStatus,
  },
});

export const {
  selectPosition,
  selectIsLocating,
  selectLocationPermissionStatus,
} = locationSlice.selectors;

export default locationSlice.reducer;
