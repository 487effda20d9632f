import { BottleArt } from '../../../components/bottle/BottleArt';
import { useBottleFacts } from '../../../components/bottle/useBottleFacts';
import { CheckRow } from '../../../components/forms/CheckRow';
import { PickerButton } from '../../../components/forms/PickerButton';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Text } from '../../../components/ui/Text';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { describeBottle } from '../../../domain/bottles/wording';
import type { Wear } from '../../../domain/records/wear';
import { describeOrigin, describeSource } from '../../../domain/wears/wording';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import {
  selectBottleFacts,
  selectWearSource,
} from '../../../state/selectors/bottles';
import type { WearFields } from './wearFields';

const pictureOf = ({ perfume, bottle, level }: BottleFacts) => (
  <BottleArt
    perfume={perfume}
    kind={bottle.kind}
    level={level.pct}
    height={42}
  />
);

/** The bottle that the wear comes from, and whether that finished it. */
export function BottleFields({
  values,
  change,
  saved,
}: WearFields & { saved: Wear | undefined }) {
  const store = useAppStore();
  const { choose } = useDialogs();
  const { bottle, choices, canBeLastDrop } = useAppSelector(state =>
    selectWearSource(state, values, saved),
  );
  const facts = useBottleFacts(bottle?.id ?? '');
  const hasOthers = choices.some(choice => choice !== bottle);

  const pickAnother = async () => {
    const bottleId = await choose({
      title: 'Which bottle?',
      chosen: bottle?.id,
      items: choices
        .flatMap(({ id }) => selectBottleFacts(store.getState(), id) ?? [])
        .map(choice => ({
          value: choice.bottle.id,
          label: describeSource(choice),
          note: describeOrigin(choice.bottle),
          picture: pictureOf(choice),
        })),
    });
    if (bottleId && bottleId !== bottle?.id) {
      change({ bottleId, lastDrop: false });
    }
  };

  return (
    <>
      {hasOthers && (
        <PickerButton
          label="Bottle"
          icon="swap-horizontal"
          placeholder="Choose a bottle"
          value={bottle && `From your ${describeBottle(bottle)}`}
          onPress={pickAnother}
        />
      )}
      {facts &&
        (canBeLastDrop ? (
          <CheckRow
            label="This was the last drop"
            note={describeSource(facts)}
            picture={pictureOf(facts)}
            checked={values.lastDrop}
            onChange={lastDrop => change({ lastDrop })}
          />
        ) : (
          <Text variant="caption" color="muted">
            {describeSource(facts)}
          </Text>
        ))}
    </>
  );
}
