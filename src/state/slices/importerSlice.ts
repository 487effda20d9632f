import { createSlice } from '@reduxjs/toolkit';

export const importerSlice = createSlice({
  name: 'importer',
  initialState: {},
  reducers: {},
});
