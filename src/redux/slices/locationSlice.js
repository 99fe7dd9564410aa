import { createAsyncThunk, createSlice, isFulfilled } from '@reduxjs/toolkit';

export const updatePosition = createAsyncThunk(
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
  initialState: { position: null },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(updatePosition.fulfilled, (state, { payload: { lat, lng } }) => {
        state.position = { lat, lng };
      })
      .addMatcher(
        isFulfilled(requestLocation, refreshLocation),
        (state, { payload: status }) => {
          if (status !== 'granted') {
            state.position = null;
          }
        },
      );
  },
  selectors: { selectPosition: state => state.position },
});

export const { selectPosition } = locationSlice.selectors;

export default locationSlice.reducer;
