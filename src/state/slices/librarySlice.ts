import { createSlice } from '@reduxjs/toolkit';

export const librarySlice = createSlice({
  name: 'library',
  initialState: { display: { sort: 'name', grid: false } },
  reducers: {},
});
