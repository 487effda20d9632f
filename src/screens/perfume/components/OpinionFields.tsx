import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { TextField } from '../../../components/forms/TextField';
import type { FormFields } from '../../../components/forms/useDraft';
import { Card } from '../../../components/ui/Card';
import type { PerfumeValues } from '../../../domain/forms/values';
import { OWNERSHIP_NAMES } from '../../../domain/records/names';
import { RatingField } from './RatingField';

export function OpinionFields({
  values,
  errors,
  change,
}: FormFields<PerfumeValues>) {
  return (
    <Card title="You and this perfume">
      <ChoiceChips
        label="Ownership"
        options={OWNERSHIP_NAMES}
        value={values.ownership}
        onChange={ownership => change({ ownership })}
      />
      <RatingField
        value={values.rating}
        onChange={rating => change({ rating })}
      />
      <TextField
        multiline
        label="Memory"
        placeholder="Where does it take you?"
        value={values.memory}
        error={errors.memory}
        onChange={memory => change({ memory })}
        style={styles.memory}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ memory: { minHeight: 128 } });
