import type { PropsWithChildren } from 'react';
import { useOverlay } from '../overlays/contexts';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import type { Form } from './useDraft';

interface Props {
  title: string;
  form: Pick<Form<unknown>, 'refusals' | 'discard'>;
  saveLabel?: string;
  onSave(): void;
}

/** A sheet with Save at its foot, which asks before it discards anything. */
export function FormSheet({
  form,
  saveLabel = 'Save',
  onSave,
  ...sheet
}: PropsWithChildren<Props>) {
  const { close } = useOverlay();
  return (
    <Sheet
      {...sheet}
      refusals={form.refusals}
      onDismiss={async () => (await form.discard()) && close()}
      footer={<Button label={saveLabel} onPress={onSave} />}
    />
  );
}
