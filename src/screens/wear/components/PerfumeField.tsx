import { useState } from 'react';
import { Field } from '../../../components/forms/Field';
import type { FormFields } from '../../../components/forms/useDraft';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import type { WearValues } from '../../../domain/forms/values';
import { notOwnedWarning } from '../../../domain/perfumes/warnings';
import type { Perfume } from '../../../domain/records/perfume';
import {
  likelyPerfumes,
  MOST_OFFERED,
} from '../../../domain/suggestions/likelyPerfumes';
import { suggestedTimeOfDay } from '../../../domain/wears/wearTime';
import { useOnOpening } from '../hooks/useOnOpening';
import { PerfumeTile } from './PerfumeTile';

interface Props extends FormFields<WearValues> {
  perfume: Perfume | undefined;
  onChoose(perfumeId: string): void;
  onOther(): void;
}

/** The likeliest perfumes, each a tap away, and the way to all the others. */
export function PerfumeField({
  values: { day, time },
  errors,
  perfume,
  onChoose,
  onOther,
}: Props) {
  const likely = useOnOpening(({ journal }) =>
    likelyPerfumes(journal, day, suggestedTimeOfDay(time)),
  );
  const [offered, setOffered] = useState(likely);
  if (perfume && !offered.some(({ id }) => id === perfume.id)) {
    setOffered([perfume, ...offered].slice(0, MOST_OFFERED));
  }
  const warning = perfume && notOwnedWarning(perfume);

  return (
    <Field hideLabel label="Perfume" error={errors.perfumeId}>
      <Row wrap align="stretch" role="radiogroup" aria-label="Perfume">
        {offered.map(one => (
          <PerfumeTile
            key={one.id}
            perfume={one}
            chosen={one.id === perfume?.id}
            onPress={() => onChoose(one.id)}
          />
        ))}
        <PerfumeTile onPress={onOther} />
      </Row>
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </Field>
  );
}
