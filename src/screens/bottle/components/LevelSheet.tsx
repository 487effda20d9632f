import { BottleArt } from '../../../components/bottle/BottleArt';
import { FormSheet } from '../../../components/forms/FormSheet';
import { Segmented } from '../../../components/forms/Segmented';
import { TextField } from '../../../components/forms/TextField';
import { useDraft } from '../../../components/forms/useDraft';
import { useOverlay } from '../../../components/overlays/contexts';
import { withUndoToast } from '../../../components/overlays/toast';
import { Column, Row } from '../../../components/ui/Stack';
import {
  levelUnits,
  type LevelUnitName,
} from '../../../domain/forms/levelUnits';
import type { Bottle } from '../../../domain/records/bottle';
import type { Names } from '../../../domain/records/names';
import type { Perfume } from '../../../domain/records/perfume';
import { useAppDispatch } from '../../../state/hooks';
import { markEmpty, updateLevel } from '../../../state/thunks/bottles';
import { LevelSlider } from './LevelSlider';

interface Props {
  bottle: Bottle;
  perfume: Perfume;
  /** The level that it starts at. */
  from: number;
}

const UNIT_NAMES: Names<LevelUnitName> = { percent: '%', ml: 'ml' };

export function LevelSheet({ bottle, perfume, from }: Props) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const form = useDraft('level', bottle.id, { unit: 'percent', pct: from });
  const { values, errors, change } = form;

  const units = levelUnits(bottle.sizeMl);
  const unit = units[values.unit] ?? units.percent;
  const { pct, typed: text = unit.write(pct) } = values;
  const { error } = unit.read(text);

  const record = () => {
    if (error) {
      return { typed: error };
    }
    close();
    dispatch(
      pct === 0
        ? markEmpty(bottle.id)
        : withUndoToast(`Level set to ${pct}%`, updateLevel(bottle.id, pct)),
    );
  };
  const save = () => form.submit(record);

  return (
    <FormSheet title="Update level" form={form} onSave={save}>
      <Row gap="xl" align="flex-start">
        <BottleArt
          perfume={perfume}
          kind={bottle.kind}
          level={pct}
          height={144}
        />
        <Column fill gap="sm">
          <TextField
            label={`Remaining (${UNIT_NAMES[values.unit]})`}
            inputMode="decimal"
            selectTextOnFocus
            value={text}
            hint={error ? undefined : unit.explain(pct)}
            error={errors.typed}
            onChange={typed =>
              change({ pct: unit.read(typed).value ?? pct, typed })
            }
            onSubmitEditing={save}
          />
          {units.ml && (
            <Segmented
              label="Unit"
              names={UNIT_NAMES}
              value={values.unit}
              onChange={name => change({ unit: name, typed: undefined })}
            />
          )}
        </Column>
      </Row>
      <LevelSlider
        value={pct}
        onChange={level => change({ pct: level, typed: undefined })}
      />
    </FormSheet>
  );
}
