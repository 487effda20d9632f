import { StyleSheet } from 'react-native';
import { Field } from '../../../components/forms/Field';
import { Input } from '../../../components/forms/Input';
import type { FormFields } from '../../../components/forms/useDraft';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { usualSprays } from '../../../domain/bottles/sprays';
import { readSprays } from '../../../domain/forms/typedAmounts';
import type { WearValues } from '../../../domain/forms/values';
import { LIMITS } from '../../../domain/records/fields';
import { useAppSelector } from '../../../state/hooks';
import { selectWearsOf } from '../../../state/selectors/records';

/** Blank until the user says. The first tap on + gives their usual number. */
export function SpraysField({
  values,
  errors,
  change,
}: FormFields<WearValues>) {
  const wears = useAppSelector(state =>
    selectWearsOf(state, values.perfumeId ?? ''),
  );
  const count = readSprays(values.sprays).value ?? 0;
  const stepTo = (next: number) =>
    change({
      sprays: next < 1 ? '' : String(Math.min(LIMITS.sprays, Math.round(next))),
    });

  return (
    <Field hideLabel label="Sprays" error={errors.sprays}>
      <Row wrap justify="space-between">
        <Text variant="control">Sprays</Text>
        <Row gap="sm">
          <IconButton
            look="quiet"
            icon="minus"
            label="Fewer sprays"
            disabled={values.sprays === ''}
            onPress={() => stepTo(count - 1)}
          />
          <Input
            label="Sprays"
            inputMode="numeric"
            selectTextOnFocus
            value={values.sprays}
            invalid={Boolean(errors.sprays)}
            onChange={sprays => change({ sprays })}
            style={styles.count}
          />
          <IconButton
            look="quiet"
            icon="plus"
            label="More sprays"
            disabled={count >= LIMITS.sprays}
            onPress={() => stepTo(count > 0 ? count + 1 : usualSprays(wears))}
          />
        </Row>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  count: { width: 56, paddingHorizontal: 0, textAlign: 'center' },
});
