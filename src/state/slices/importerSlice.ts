import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { perfumeValues } from '../../domain/forms/perfumeForm';
import type { PerfumeValues } from '../../domain/forms/values';
import type { ImportDraft } from '../../domain/import/importDraft';

export type ImportMode = 'description' | 'json';

interface Importer {
  mode: ImportMode;
  sources: Record<ImportMode, { text: string; problem?: string }>;
  /** The extraction that is awaited. An answer to any other is dropped. */
  requestId?: string;
  found: ImportDraft[];
  /** Which of `found` is shown, as the user has edited it. */
  preview?: { index: number; values: PerfumeValues };
}

const initialState: Importer = {
  mode: 'description',
  sources: { description: { text: '' }, json: { text: '' } },
  found: [],
};

const previewOf = (found: ImportDraft[], index: number) => ({
  index,
  values: perfumeValues(found[index]),
});

function show(state: Importer, found: ImportDraft[]) {
  state.requestId = undefined;
  state.found = found;
  state.preview = found.length === 1 ? previewOf(found, 0) : undefined;
}

type ForMode<Payload> = PayloadAction<{ mode: ImportMode } & Payload>;

export const importerSlice = createSlice({
  name: 'importer',
  initialState,
  reducers: {
    importModeChosen(state, { payload }: PayloadAction<ImportMode>) {
      state.mode = payload;
    },
    sourceChanged(state, { payload }: ForMode<{ text: string }>) {
      state.sources[payload.mode] = { text: payload.text };
    },
    extractStarted(state, { payload: requestId }: PayloadAction<string>) {
      state.requestId = requestId;
      state.sources.description.problem = undefined;
    },
    perfumesFound(state, { payload }: ForMode<{ found: ImportDraft[] }>) {
      state.sources[payload.mode].problem = undefined;
      show(state, payload.found);
    },
    importFailed(state, { payload }: ForMode<{ problem: string }>) {
      state.sources[payload.mode].problem = payload.problem;
      show(state, []);
    },
    previewChosen(state, { payload: index }: PayloadAction<number>) {
      if (index !== state.preview?.index) {
        state.preview = previewOf(state.found, index);
      }
    },
    previewEdited(state, { payload }: PayloadAction<Partial<PerfumeValues>>) {
      if (state.preview) {
        Object.assign(state.preview.values, payload);
      }
    },
    // Several perfumes stay at hand, so that the next needs no second request.
    previewAccepted: state =>
      state.found.length > 1
        ? { ...state, preview: undefined }
        : { ...initialState, mode: state.mode },
  },
});

export const {
  importModeChosen,
  sourceChanged,
  extractStarted,
  perfumesFound,
  importFailed,
  previewChosen,
  previewEdited,
  previewAccepted,
} = importerSlice.actions;

export const selectImporter = importerSlice.selectSlice;
