import { createSlice } from '@reduxjs/toolkit';

export const finishingSlice = createSlice({
  name: 'finishing',
  initialState: {},
  reducers: {},
});
