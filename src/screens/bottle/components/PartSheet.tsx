import { useState } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { Segmented } from '../../../components/forms/Segmented';
import { useOverlay } from '../../../components/overlays/contexts';
import { Sheet } from '../../../components/overlays/Sheet';
import { withUndoToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { describeKind } from '../../../domain/bottles/wording';
import type { Bottle, Parting } from '../../../domain/records/bottle';
import { PARTING_NAMES } from '../../../domain/records/names';
import type { Day } from '../../../domain/time/stamp';
import { useAppDispatch } from '../../../state/hooks';
import { partWith } from '../../../state/thunks/bottles';

export function PartSheet({ bottle, today }: { bottle: Bottle; today: Day }) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const [how, setHow] = useState<Parting>('sold');
  const [date, setDate] = useState<{ on?: Day; error?: string }>({ on: today });
  const { on } = date;

  const save = () => {
    const report = `Marked as ${PARTING_NAMES[how].toLowerCase()}`;
    const error = dispatch(
      withUndoToast(report, partWith(bottle, { how, on })),
    );
    if (error) {
      setDate({ on, error });
    } else {
      close();
    }
  };

  return (
    <Sheet
      title={`Part with this ${describeKind(bottle)}`}
      footer={<Button label="Save" onPress={save} />}
    >
      <Text color="muted">
        It leaves your shelf and keeps its wears and what you paid. It is not
        counted as emptied, and you can take it back.
      </Text>
      <Segmented
        label="How it left"
        names={PARTING_NAMES}
        value={how}
        onChange={setHow}
      />
      <DateField
        label="Date"
        value={on}
        error={date.error}
        onChange={day => setDate({ on: day })}
        onClear={() => setDate({})}
      />
    </Sheet>
  );
}
