import { useState } from 'react';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { Field } from '../../../components/forms/Field';
import { Input } from '../../../components/forms/Input';
import { Suggestions } from '../../../components/forms/Suggestions';
import type { FormFields } from '../../../components/forms/useDraft';
import { usePane } from '../../../components/layout/contexts';
import { IconButton } from '../../../components/ui/IconButton';
import type { WearValues } from '../../../domain/forms/values';
import { usualScenes } from '../../../domain/suggestions/habits';
import { labelKey, uniqueLabels } from '../../../domain/text/labels';
import { selectVocabulary } from '../../../state/selectors/suggestions';
import { selectToday } from '../../../state/slices/todaySlice';
import { useOnOpening } from '../hooks/useOnOpening';

const CHIP_WIDTH = 70;

export function SceneField({
  values: { scene },
  errors,
  change,
}: FormFields<WearValues>) {
  const [typing, setTyping] = useState(false);
  const known = useOnOpening(state =>
    uniqueLabels([
      ...usualScenes(state.journal.wears, selectToday(state)),
      ...selectVocabulary(state, 'scenes'),
    ]),
  );
  // About a line of them, with room left for the + button.
  const usual = known.slice(
    0,
    Math.floor(usePane().contentWidth / CHIP_WIDTH) - 1,
  );
  const options = typing ? usual : uniqueLabels([...usual, scene]);

  const settleOn = (chosen: string) => {
    setTyping(false);
    change({ scene: chosen });
  };
  const startTyping = () => {
    setTyping(true);
    change({ scene: usual.includes(scene) ? '' : scene });
  };

  return (
    <>
      <ChoiceChips
        label="Scene"
        options={options}
        value={options.find(option => labelKey(option) === labelKey(scene))}
        error={typing ? undefined : errors.scene}
        onChange={settleOn}
        onClear={() => settleOn('')}
      >
        {!typing && (
          <IconButton
            look="text"
            icon="plus-circle-outline"
            label="New scene"
            onPress={startTyping}
          />
        )}
      </ChoiceChips>
      {typing && (
        <Field hideLabel label="New scene" error={errors.scene}>
          <Input
            autoFocus
            label="New scene"
            placeholder="New scene"
            enterKeyHint="done"
            value={scene}
            invalid={Boolean(errors.scene)}
            onChange={typed => change({ scene: typed })}
            onSubmitEditing={() => setTyping(false)}
          />
          <Suggestions
            field="scenes"
            typed={scene}
            taken={usual}
            limit={8}
            onPick={settleOn}
          />
        </Field>
      )}
    </>
  );
}
