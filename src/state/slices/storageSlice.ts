import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';
import { LoadError, type LoadFault } from '../persistence/loadError';

interface StorageState {
  load: 'idle' | 'loading' | 'ready' | LoadFault;
  saveFailed: boolean;
}

const initialState: StorageState = { load: 'idle', saveFailed: false };

const faultOf = (error: unknown): LoadFault =>
  error instanceof LoadError ? error.fault : 'unreadable';

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted(state) {
      state.load = 'loading';
    },
    saveEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.saveFailed = payload.failed;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (_, { payload, err }: RehydrateAction) => ({
      load: payload ? 'ready' : faultOf(err),
      saveFailed: false,
    })),
  selectors: {
    selectLoadStatus: state => state.load,
    selectSaveFailed: state => state.saveFailed,
  },
});

export const { loadStarted, saveEnded } = storageSlice.actions;
export const { selectLoadStatus, selectSaveFailed } = storageSlice.selectors;
