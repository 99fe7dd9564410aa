import { createSlice } from '@reduxjs/toolkit';

const coursesSlice = createSlice({
  name: 'courses',
  initialState: {},
  reducers: {},
});

export default coursesSlice.reducer;
