import { StyleSheet } from 'react-native';
import { Field } from '../../../../components/forms/Field';
import { PickerButton } from '../../../../components/forms/PickerButton';
import type { FormFields } from '../../../../components/forms/useDraft';
import { useOpenOverlay } from '../../../../components/overlays/contexts';
import { PerfumePicker } from '../../../../components/perfume/PerfumePicker';
import { Swatch } from '../../../../components/perfume/Swatch';
import { IconButton } from '../../../../components/ui/IconButton';
import { Row } from '../../../../components/ui/Stack';
import type { PastEmptyValues } from '../../../../domain/forms/values';
import { dotted } from '../../../../domain/text/wording';
import { useAppSelector } from '../../../../state/hooks';
import {
  selectPerfume,
  selectPerfumeCount,
} from '../../../../state/selectors/records';
import { TOUCH_TARGET } from '../../../../theme/spacing';
import { NewPerfumeFields } from './NewPerfumeFields';

/** A perfume from the library, or a new one by name. */
export function PerfumeChoice(form: FormFields<PastEmptyValues>) {
  const { values, change } = form;
  const open = useOpenOverlay();
  const hasPerfumes = useAppSelector(selectPerfumeCount) > 0;
  const perfume = useAppSelector(state =>
    selectPerfume(state, values.perfumeId),
  );

  return (
    <>
      {hasPerfumes && (
        <Field label="Perfume">
          <Row gap="sm">
            {perfume && <Swatch perfume={perfume} size={TOUCH_TARGET} />}
            <PickerButton
              label="Perfume"
              icon="magnify"
              placeholder="Choose from your library"
              value={perfume && dotted(perfume.name, perfume.brand)}
              style={styles.picker}
              onPress={() =>
                open(
                  <PerfumePicker
                    onPick={({ id }) => change({ perfumeId: id })}
                  />,
                )
              }
            />
            {perfume && (
              <IconButton
                look="quiet"
                label="Clear perfume"
                icon="close"
                onPress={() => change({ perfumeId: undefined })}
              />
            )}
          </Row>
        </Field>
      )}
      {!perfume && (
        <NewPerfumeFields
          {...form}
          placeholder={
            hasPerfumes ? 'Or name a new one' : 'The perfume you finished'
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
