import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Look } from '../../domain/share/look';

interface ShareState {
  look: Look;
  showsPrices: boolean;
}

const initialState: ShareState = {
  look: { theme: 'light', ratio: 'portrait' },
  showsPrices: false,
};

export const shareSlice = createSlice({
  name: 'share',
  initialState,
  reducers: {
    lookChanged(state, { payload }: PayloadAction<Partial<Look>>) {
      Object.assign(state.look, payload);
    },
    pricesShown(state, { payload }: PayloadAction<boolean>) {
      state.showsPrices = payload;
    },
  },
  selectors: {
    selectLook: state => state.look,
    selectShowsPrices: state => state.showsPrices,
  },
});

export const { lookChanged, pricesShown } = shareSlice.actions;
export const { selectLook, selectShowsPrices } = shareSlice.selectors;
