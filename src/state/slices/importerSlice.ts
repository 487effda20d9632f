import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { perfumeValues } from '../../domain/forms/perfumeForm';
import type { PerfumeValues } from '../../domain/forms/values';
import type { ImportDraft } from '../../domain/import/importDraft';

export type ImportMode = 'description' | 'json';

export interface Preview {
  values: PerfumeValues;
  warnings: string[];
}

interface Importer {
  mode: ImportMode;
  sources: Record<ImportMode, { text: string; problem?: string }>;
  /** The extraction that is awaited. An answer to any other is dropped. */
  requestId?: string;
  /** Tells a new result from an edit of the last one. */
  attempt: number;
  /** One for each perfume that was found, as the user has edited it. */
  previews: Preview[];
  chosen?: number;
}

const initialState: Importer = {
  mode: 'description',
  sources: { description: { text: '' }, json: { text: '' } },
  attempt: 0,
  previews: [],
};

const chosenIn = ({ previews, chosen }: Importer) =>
  chosen === undefined ? undefined : previews[chosen];

function show(state: Importer, found: ImportDraft[]) {
  state.requestId = undefined;
  state.attempt++;
  state.previews = found.map(draft => ({
    values: perfumeValues(draft),
    warnings: draft.warnings,
  }));
  state.chosen = found.length === 1 ? 0 : undefined;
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
      state.chosen = index;
    },
    previewEdited(state, { payload }: PayloadAction<Partial<PerfumeValues>>) {
      const preview = chosenIn(state);
      if (preview) {
        Object.assign(preview.values, payload);
      }
    },
    // Several perfumes stay at hand, so that the next needs no second request.
    previewAccepted: state =>
      state.previews.length > 1
        ? { ...state, chosen: undefined }
        : { ...initialState, mode: state.mode },
  },
  selectors: { selectPreview: chosenIn },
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
export const { selectPreview } = importerSlice.selectors;
