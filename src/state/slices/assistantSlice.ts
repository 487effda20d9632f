import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FormErrors } from '../../domain/forms/values';
import { hostOf, type Provider } from '../../domain/import/provider';
import type { ExtractConnection } from '../../services/extract';

type Errors = FormErrors<ExtractConnection>;

interface Assistant {
  provider: Provider;
  /** The fields in Settings, until they are saved. */
  edited?: Provider;
  errors?: Errors;
  aiKeyPresent: boolean;
}

const initialState: Assistant = {
  provider: { endpoint: '', model: '' },
  aiKeyPresent: false,
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    providerEdited(state, { payload }: PayloadAction<Partial<Provider>>) {
      state.edited = { ...state.provider, ...state.edited, ...payload };
      state.errors = undefined;
    },
    connectionRefused(state, { payload }: PayloadAction<Errors>) {
      state.errors = payload;
    },
    providerSaved(state, { payload }: PayloadAction<Provider>) {
      state.provider = payload;
      state.edited = undefined;
      state.errors = undefined;
    },
    keyChecked(state, { payload }: PayloadAction<boolean>) {
      state.aiKeyPresent = payload;
    },
  },
  selectors: {
    selectProvider: state => state.provider,
    selectProviderFields: state => state.edited ?? state.provider,
    selectConnectionErrors: state => state.errors,
    /** The host that the stored key is for, if there is a key. */
    selectKeyHost: state =>
      state.aiKeyPresent ? hostOf(state.provider.endpoint) : undefined,
  },
});

export const { providerEdited, connectionRefused, providerSaved, keyChecked } =
  assistantSlice.actions;

export const {
  selectProvider,
  selectProviderFields,
  selectConnectionErrors,
  selectKeyHost,
} = assistantSlice.selectors;
