import { perfumeValues } from '../../domain/forms/perfumeForm';
import { duplicateWarning } from '../../domain/perfumes/warnings';
import { OWNERSHIP_NAMES } from '../../domain/records/names';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { savePerfume } from '../../state/thunks/perfumes';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FormSheet } from '../forms/FormSheet';
import { useDraft } from '../forms/useDraft';
import { useOverlay } from '../overlays/contexts';
import { Notice } from '../ui/Notice';
import { NameField } from './NameField';

interface Props {
  id: string;
  name: string;
  onAdded(perfumeId: string): void;
}

/** Adds a perfume in the middle of something else. Its notes and tags can wait. */
export function NewPerfumeSheet({ id, name, onAdded }: Props) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const form = useDraft('perfume', id, perfumeValues({ name }));
  const warning = useAppSelector(({ journal }) =>
    duplicateWarning(journal, { ...form.values, id }),
  );

  const add = () => {
    if (form.submit(draft => dispatch(savePerfume(id, draft)))) {
      close();
      onAdded(id);
    }
  };

  return (
    <FormSheet
      title="New perfume"
      form={form}
      saveLabel="Add to library"
      onSave={add}
    >
      <NameField field="name" {...form} />
      <NameField field="brand" {...form} />
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <ChoiceChips
        label="Ownership"
        options={OWNERSHIP_NAMES}
        value={form.values.ownership}
        onChange={ownership => form.change({ ownership })}
      />
    </FormSheet>
  );
}
