import { useState } from 'react';
import { useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  useAppNavigation,
  useParams,
} from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import {
  IdentityFields,
  NoteFields,
  TagFields,
} from '../../components/perfume/PerfumeFields';
import { Button } from '../../components/ui/Button';
import { perfumeValues } from '../../domain/forms/perfumeForm';
import { duplicateWarning } from '../../domain/perfumes/warnings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPerfume } from '../../state/selectors/records';
import { savePerfume } from '../../state/thunks/perfumes';
import { OpinionFields } from './components/OpinionFields';

export function PerfumeEditorScreen() {
  const { perfumeId } = useParams<'PerfumeEditor'>();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const saved = useAppSelector(state => selectPerfume(state, perfumeId));
  const [isNew] = useState(!saved);
  const form = useDraft('perfume', perfumeId, perfumeValues(saved));
  const warning = useAppSelector(({ journal }) =>
    duplicateWarning(journal, { ...form.values, id: perfumeId }),
  );

  useLeaveGuard(form);
  useLeaveWhen(!isNew && !saved);

  const save = () => {
    if (form.submit(draft => dispatch(savePerfume(perfumeId, draft)))) {
      navigation.popTo('Perfume', { perfumeId });
    }
  };

  return (
    <Screen
      header={<StackHeader title={isNew ? 'New perfume' : 'Edit perfume'} />}
      footer={<Button label="Save" onPress={save} />}
    >
      <Scroll refusals={form.refusals}>
        <Flow narrowest={252}>
          <>
            <IdentityFields {...form} warning={warning} />
            <NoteFields {...form} />
          </>
          <>
            <TagFields {...form} />
            <OpinionFields {...form} />
          </>
        </Flow>
      </Scroll>
    </Screen>
  );
}
