import { useState } from 'react';
import { BottleArt } from '../../../components/bottle/BottleArt';
import { Segmented } from '../../../components/forms/Segmented';
import { TextField } from '../../../components/forms/TextField';
import { useOverlay } from '../../../components/overlays/contexts';
import { Sheet } from '../../../components/overlays/Sheet';
import { withUndoToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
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

interface Entry {
  /** The last level that made sense. The drawing stays there while the user types. */
  pct: number;
  text?: string;
  error?: string;
}

const UNIT_NAMES: Names<LevelUnitName> = { percent: '%', ml: 'ml' };

export function LevelSheet({ bottle, perfume, from }: Props) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const [unitName, setUnitName] = useState<LevelUnitName>('percent');
  const [entry, setEntry] = useState<Entry>({ pct: from });

  const units = levelUnits(bottle.sizeMl);
  const unit = units[unitName] ?? units.percent;
  const { pct, text = unit.write(pct) } = entry;

  const save = () => {
    const { error } = unit.read(text);
    if (error) {
      setEntry({ pct, text, error });
      return;
    }
    close();
    if (pct === 0) {
      dispatch(markEmpty(bottle.id));
    } else {
      dispatch(
        withUndoToast(`Level set to ${pct}%`, updateLevel(bottle.id, pct)),
      );
    }
  };

  return (
    <Sheet title="Update level" footer={<Button label="Save" onPress={save} />}>
      <Row gap="xl" align="flex-start">
        <BottleArt
          perfume={perfume}
          kind={bottle.kind}
          level={pct}
          height={144}
        />
        <Column fill gap="sm">
          <TextField
            label={`Remaining (${UNIT_NAMES[unitName]})`}
            inputMode="decimal"
            selectTextOnFocus
            value={text}
            hint={unit.read(text).error ? undefined : unit.explain(pct)}
            error={entry.error}
            onChange={typed =>
              setEntry({ pct: unit.read(typed).value ?? pct, text: typed })
            }
            onSubmitEditing={save}
          />
          {units.ml && (
            <Segmented
              label="Unit"
              names={UNIT_NAMES}
              value={unitName}
              onChange={name => {
                setUnitName(name);
                setEntry({ pct });
              }}
            />
          )}
        </Column>
      </Row>
      <LevelSlider value={pct} onChange={level => setEntry({ pct: level })} />
    </Sheet>
  );
}
