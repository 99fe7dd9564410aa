import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: null },
  reducers: {
    toastShown: (state, { payload }) => ({ message: payload }),
    toastHidden: () => ({ message: null }),
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
export const selectToast = toastSlice.selectSlice;
