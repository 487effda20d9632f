import { CurrencyField } from '../../../components/forms/CurrencyField';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import type { Form } from '../../../components/forms/useDraft';
import { Card } from '../../../components/ui/Card';
import type { BottleValues } from '../../../domain/forms/values';
import { understoodPrice } from '../../../domain/money/typedPrice';

export function PurchaseFields({ values, errors, change }: Form<BottleValues>) {
  return (
    <Card title="How you got it">
      <TextField
        label="Price"
        inputMode="decimal"
        placeholder="0 for a gift"
        value={values.price}
        hint={understoodPrice(values.price, values.currency)}
        error={errors.price}
        onChange={price => change({ price })}
      />
      <CurrencyField
        label="Currency"
        value={values.currency}
        onChange={currency => change({ currency })}
      />
      <DateField
        label="Acquired on"
        value={values.acquiredOn}
        error={errors.acquiredOn}
        onChange={acquiredOn => change({ acquiredOn })}
        onClear={() => change({ acquiredOn: undefined })}
      />
      <TextField
        label="Source"
        placeholder="A shop, a swap, a friend"
        value={values.source}
        error={errors.source}
        onChange={source => change({ source })}
      />
    </Card>
  );
}
