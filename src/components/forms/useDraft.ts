import { useRef, useState } from 'react';
import {
  changedFields,
  type FormErrors,
  type FormState,
} from '../../domain/forms/values';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  draftChanged,
  draftClosed,
  selectDraft,
  type Draft,
  type DraftKind,
  type DraftOf,
  type DraftValues,
} from '../../state/slices/draftsSlice';
import { useDialogs } from '../overlays/useDialogs';

export interface FormFields<Values> {
  values: Values;
  errors: FormErrors<Values>;
  change(patch: Partial<Values>): void;
}

export interface Form<Values> extends FormFields<Values> {
  /** For the `Scroll` or `Sheet`, which then shows the first error. */
  refusals: number;
  /** `save` gives its errors, if any. True the one time that it succeeds. */
  submit(
    save: (form: FormState<Values>) => FormErrors<Values> | undefined,
  ): boolean;
  isUnsaved(): boolean;
  /** Drops the draft, asking first if that loses anything. False if the user stays. */
  discard(): Promise<boolean>;
}

const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  cancel: 'Keep editing',
  confirm: 'Discard',
  danger: true,
};

/** Any form. It enters the store with its first change, and so outlives the app. */
export function useDraft<Kind extends DraftKind>(
  kind: Kind,
  id: string,
  initial: DraftValues[Kind],
): Form<DraftValues[Kind]> {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const [refusals, setRefusals] = useState(0);
  const saved = useRef(false);

  const untouched: DraftOf<Kind> = {
    kind,
    id,
    initial,
    values: initial,
    errors: {},
  };
  const { values, errors } =
    useAppSelector(state => selectDraft(state, untouched)) ?? untouched;

  // Handlers read the store itself: two of them can run between renders.
  const latest = () =>
    dispatch((_, getState) => selectDraft(getState(), untouched)) ?? untouched;
  const keep = (draft: DraftOf<Kind>) =>
    saved.current || dispatch(draftChanged(draft as Draft));
  const isUnsaved = () => changedFields(latest()).length > 0;
  const close = () => dispatch(draftClosed({ kind, id }));

  return {
    values,
    errors,
    refusals,
    isUnsaved,

    change(patch) {
      const draft = latest();
      const remaining = { ...draft.errors };
      for (const field in patch) {
        delete remaining[field];
      }
      keep({
        ...draft,
        values: { ...draft.values, ...patch },
        errors: remaining,
      });
    },

    submit(save) {
      if (saved.current) {
        return false;
      }
      const draft = latest();
      const refused = save(draft);
      if (refused) {
        keep({ ...draft, errors: refused });
        setRefusals(count => count + 1);
      } else {
        saved.current = true;
        close();
      }
      return !refused;
    },

    async discard() {
      const agreed = !isUnsaved() || (await confirm(DISCARD_QUESTION));
      if (agreed) {
        close();
      }
      return agreed;
    },
  };
}
