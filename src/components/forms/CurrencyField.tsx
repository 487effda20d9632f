import { useState } from 'react';
import { CURRENCIES } from '../../domain/money/currencies';
import { fold } from '../../domain/text/fold';
import { matcherFor } from '../../domain/text/search';
import { useOpenOverlay, useOverlay } from '../overlays/contexts';
import { SearchSheet } from '../overlays/SearchSheet';
import { MenuRow } from '../ui/MenuRow';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface Props extends FieldProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField(props: Props) {
  const open = useOpenOverlay();
  return (
    <Field {...props}>
      <PickerButton
        label={props.label}
        icon="cash-multiple"
        value={props.value}
        onPress={() => open(<CurrencySheet {...props} />)}
      />
    </Field>
  );
}

function CurrencySheet({ label, value, onChange }: Props) {
  const { close } = useOverlay();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);

  return (
    <SearchSheet
      title={label}
      search={search}
      onSearch={setSearch}
      matches={CURRENCIES.filter(({ code, name }) =>
        matches(fold(`${code} ${name}`)),
      ).sort((a, b) => Number(b.code === value) - Number(a.code === value))}
      rowFor={({ code, name }) => (
        <MenuRow
          role="radio"
          aria-checked={code === value}
          label={`${code} · ${name}`}
          endIcon={code === value ? 'check' : undefined}
          onPress={() => {
            onChange(code);
            close();
          }}
        />
      )}
    />
  );
}
