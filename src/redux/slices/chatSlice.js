import { createSlice } from '@reduxjs/toolkit';

const chatSlice = createSlice({
  name: 'chat',
  initialState: {},
  reducers: {},
});

export default chatSlice.reducer;
