import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import type { ButtonLook } from '../ui/buttonLooks';
import { MenuRow, type MenuItem } from '../ui/MenuRow';
import { useOpenOverlay, type OpenOverlay } from './contexts';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

interface Question<Value> {
  title: string;
  message: string;
  answers: { value: Value; label: string; look?: ButtonLook }[];
}

interface Confirmation {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

interface Menu<Value> {
  title: string;
  items: (MenuItem & { value: Value })[];
  /** Makes it a choice of one, with a tick on this value. */
  chosen?: Value;
}

function createDialogs(open: OpenOverlay) {
  const prompt = <Value,>(
    render: (answer: (value?: Value) => void) => ReactElement,
  ) =>
    new Promise<Value | undefined>(resolve => {
      const close = open(
        render(value => {
          close();
          resolve(value);
        }),
      );
    });

  const ask = <const Value,>({ answers, ...words }: Question<Value>) =>
    prompt<Value>(answer => (
      <Dialog
        {...words}
        onDismiss={() => answer()}
        buttons={answers.map(({ value, ...button }) => (
          <Button
            key={button.label}
            fill
            {...button}
            onPress={() => answer(value)}
          />
        ))}
      />
    ));

  const confirm = async ({
    confirm: label,
    cancel = 'Cancel',
    danger,
    ...words
  }: Confirmation) =>
    (await ask({
      ...words,
      answers: [
        { value: false, label: cancel, look: 'quiet' },
        { value: true, label, look: danger ? 'danger' : 'primary' },
      ],
    })) ?? false;

  const choose = <const Value,>({ title, items, chosen }: Menu<Value>) =>
    prompt<Value>(answer => (
      <Sheet title={title} onDismiss={() => answer()}>
        <View>
          {items.map(({ value, ...item }, index) => (
            <MenuRow
              key={index}
              {...item}
              {...(chosen !== undefined && {
                role: 'radio',
                'aria-checked': value === chosen,
              })}
              endIcon={value === chosen ? 'check' : undefined}
              onPress={() => answer(value)}
            />
          ))}
        </View>
      </Sheet>
    ));

  return { ask, confirm, choose };
}

/** Questions as promises. `ask` and `choose` give undefined when dismissed. */
export function useDialogs() {
  const open = useOpenOverlay();
  return useMemo(() => createDialogs(open), [open]);
}
