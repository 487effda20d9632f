import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useOverlay } from '../../components/overlays/contexts';
import { Sheet } from '../../components/overlays/Sheet';
import type { WearSheetProps } from '../../components/overlays/useWearSheet';
import { usePickOrAddPerfume } from '../../components/perfume/usePickOrAddPerfume';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../state/hooks';
import { selectPerfumeCount } from '../../state/selectors/records';
import { BottleFields } from './components/BottleFields';
import { PerfumeField } from './components/PerfumeField';
import { SceneField } from './components/SceneField';
import { SpraysField } from './components/SpraysField';
import { TimeFields } from './components/TimeFields';
import { useWearForm } from './hooks/useWearForm';

export function WearSheet(props: WearSheetProps) {
  const { close } = useOverlay();
  const { form, saved, perfume, save } = useWearForm(props);
  const pickOrAdd = usePickOrAddPerfume('lastWorn');
  const hasPerfumes = useAppSelector(state => selectPerfumeCount(state) > 0);

  const choose = (perfumeId: string) => form.change({ perfumeId });
  const chooseOther = () => pickOrAdd(choose);

  if (!hasPerfumes) {
    return (
      <Sheet title="Log wear">
        <EmptyState
          icon="spray"
          title="What are you wearing?"
          message="Add your first perfume to log it. Its name is enough for now."
        >
          <Button icon="plus" label="Add perfume" onPress={chooseOther} />
        </EmptyState>
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={saved ? 'Edit wear' : 'Log wear'}
      form={form}
      onSave={() => save() && close()}
    >
      <PerfumeField
        {...form}
        perfume={perfume}
        onChoose={choose}
        onOther={chooseOther}
      />
      <TimeFields {...form} />
      <SceneField {...form} />
      <SpraysField {...form} />
      <TextField
        hideLabel
        multiline
        numberOfLines={form.values.note ? 3 : 1}
        label="Note"
        placeholder="Note (optional)"
        value={form.values.note}
        error={form.errors.note}
        onChange={note => form.change({ note })}
      />
      <BottleFields {...form} saved={saved} />
    </FormSheet>
  );
}
