import { ChoiceChips } from '../../../../components/forms/ChoiceChips';
import type { FormFields } from '../../../../components/forms/useDraft';
import { NameField } from '../../../../components/perfume/NameField';
import { Chip, ChipRow } from '../../../../components/ui/Chip';
import { Notice } from '../../../../components/ui/Notice';
import { Column } from '../../../../components/ui/Stack';
import type { PastEmptyValues } from '../../../../domain/forms/values';
import { duplicateWarning } from '../../../../domain/perfumes/warnings';
import { OWNERSHIP_NAMES } from '../../../../domain/records/names';
import { namedLike } from '../../../../domain/shelf/namedLike';
import { dotted, spoken } from '../../../../domain/text/wording';
import { useAppSelector } from '../../../../state/hooks';
import { selectSortedPerfumes } from '../../../../state/selectors/library';

export function NewPerfumeFields({
  values,
  errors,
  change,
  placeholder,
}: FormFields<PastEmptyValues> & { placeholder: string }) {
  const isNamed = values.name.trim() !== '';
  const library = useAppSelector(state => selectSortedPerfumes(state, 'name'));
  const alike = isNamed ? namedLike(library, values.name) : [];
  const warning = useAppSelector(
    state => isNamed && duplicateWarning(state.journal, { ...values, id: '' }),
  );

  const form = { values, errors, change };

  return (
    <>
      <Column>
        <NameField field="name" placeholder={placeholder} {...form} />
        <ChipRow>
          {alike.map(({ id, name, brand }) => (
            <Chip
              key={id}
              label={dotted(name, brand)}
              aria-label={`Use ${spoken(name, brand)}`}
              onPress={() => change({ perfumeId: id })}
            />
          ))}
        </ChipRow>
      </Column>
      {isNamed && (
        <>
          <NameField field="brand" {...form} />
          {warning && <Notice tone="warning" message={warning} />}
          <ChoiceChips
            label="Do you own it now?"
            hint="It joins your library with this badge."
            options={OWNERSHIP_NAMES}
            value={values.ownership}
            error={errors.ownership}
            onChange={ownership => change({ ownership })}
          />
        </>
      )}
    </>
  );
}
