import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  BottleValues,
  FormErrors,
  FormState,
  PerfumeValues,
  WearValues,
} from '../../domain/forms/values';

export interface DraftValues {
  perfume: PerfumeValues;
  bottle: BottleValues;
  wear: WearValues;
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
});

export const { draftChanged, draftClosed } = draftsSlice.actions;

export const selectDraft = <Kind extends DraftKind>(
  state: { drafts: Drafts },
  ref: DraftRef<Kind>,
) => state.drafts[keyOf(ref)] as DraftOf<Kind> | undefined;
