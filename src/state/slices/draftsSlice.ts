import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  BottleValues,
  FinishValues,
  FormErrors,
  FormState,
  LevelValues,
  PartingValues,
  PastEmptyValues,
  PerfumeValues,
  WearValues,
} from '../../domain/forms/values';
import { finishSheetOpened } from './finishingSlice';
import {
  bottleDeleted,
  journalReplaced,
  perfumeDeleted,
  wearDeleted,
} from './journalSlice';

export interface DraftValues {
  perfume: PerfumeValues;
  bottle: BottleValues;
  wear: WearValues;
  pastEmpty: PastEmptyValues;
  finish: FinishValues;
  level: LevelValues;
  parting: PartingValues;
}

export type DraftKind = keyof DraftValues;

/** `id` is the record's. A new record gets its id when its form opens. */
export interface DraftRef<Kind extends DraftKind = DraftKind> {
  kind: Kind;
  id: string;
}

export interface DraftOf<Kind extends DraftKind>
  extends DraftRef<Kind>, FormState<DraftValues[Kind]> {
  errors: FormErrors<DraftValues[Kind]>;
}

export type Draft = { [Kind in DraftKind]: DraftOf<Kind> }[DraftKind];

type Drafts = Record<string, Draft>;

const keyOf = ({ kind, id }: DraftRef): string => `${kind}:${id}`;

const isAbout = (draft: Draft, perfumeId: string): boolean =>
  draft.kind === 'perfume'
    ? draft.id === perfumeId
    : [draft.initial, draft.values].some(
        values => 'perfumeId' in values && values.perfumeId === perfumeId,
      );

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<Draft>) {
      drafts[keyOf(payload)] = payload;
    },
    draftClosed(drafts, { payload }: PayloadAction<DraftRef>) {
      delete drafts[keyOf(payload)];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(journalReplaced, () => ({}))
      .addCase(perfumeDeleted, (drafts, { payload: perfumeId }) => {
        Object.values(drafts)
          .filter(draft => isAbout(draft, perfumeId))
          .forEach(draft => delete drafts[keyOf(draft)]);
      })
      .addCase(bottleDeleted, (drafts, { payload }) => {
        delete drafts[keyOf({ kind: 'bottle', id: payload.bottleId })];
      })
      .addCase(finishSheetOpened, (drafts, { payload: { bottle, undo } }) => {
        // Answers left from an earlier emptying would bring its date along.
        if (undo) {
          delete drafts[keyOf({ kind: 'finish', id: bottle.id })];
        }
      })
      .addCase(wearDeleted, (drafts, { payload }) => {
        delete drafts[keyOf({ kind: 'wear', id: payload.id })];
      }),
});

export const { draftChanged, draftClosed } = draftsSlice.actions;

export const selectDraft = <Kind extends DraftKind>(
  state: { drafts: Drafts },
  ref: DraftRef<Kind>,
) => state.drafts[keyOf(ref)] as DraftOf<Kind> | undefined;
