import { View } from 'react-native';
import { BottleArt } from '../../../components/bottle/BottleArt';
import { useBottleFacts } from '../../../components/bottle/useBottleFacts';
import { CheckRow } from '../../../components/forms/CheckRow';
import type { FormFields } from '../../../components/forms/useDraft';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { BottleFacts } from '../../../domain/bottles/facts';
import type { WearValues } from '../../../domain/forms/values';
import type { Wear } from '../../../domain/records/wear';
import { describeOrigin, describeSource } from '../../../domain/wears/wording';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import {
  selectBottleFacts,
  selectWearSource,
} from '../../../state/selectors/bottles';
import { radius, space } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';
import { useFontScale } from '../../../theme/useTypography';

const PICTURE_HEIGHT = 42;
const NARROWEST = 180;

const pictureOf = ({ perfume, bottle, level }: BottleFacts) => (
  <BottleArt
    perfume={perfume}
    kind={bottle.kind}
    level={level.pct}
    height={PICTURE_HEIGHT}
  />
);

/** The bottle that the wear comes from, and whether that finished it. */
export function BottleFields({
  values,
  change,
  saved,
}: FormFields<WearValues> & { saved: Wear | undefined }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const store = useAppStore();
  const { choose } = useDialogs();
  const { bottle, choices, canBeLastDrop } = useAppSelector(state =>
    selectWearSource(state, values, saved),
  );
  const facts = useBottleFacts(bottle?.id ?? '');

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
      change({ bottleId });
    }
  };

  const withoutBottle = values.perfumeId
    ? 'No bottle is recorded for this wear.'
    : 'Choose a perfume to see its bottle.';

  // Always one row, so that choosing a perfume moves nothing on the sheet.
  return (
    <Row wrap gap="sm" align="stretch">
      <View style={[styles.source, { flexBasis: NARROWEST * fontScale }]}>
        {facts && canBeLastDrop ? (
          <CheckRow
            label="This was the last drop"
            note={describeSource(facts)}
            picture={pictureOf(facts)}
            checked={values.lastDropOf === facts.bottle.id}
            onChange={ticked =>
              change({ lastDropOf: ticked ? facts.bottle.id : undefined })
            }
          />
        ) : (
          <Row gap="md" style={styles.box}>
            {facts ? (
              pictureOf(facts)
            ) : (
              <Icon name="bottle-tonic-outline" color="muted" />
            )}
            <Text variant="detail" color="muted">
              {facts ? describeSource(facts) : withoutBottle}
            </Text>
          </Row>
        )}
      </View>
      {choices.some(choice => choice !== bottle) && (
        <Touchable
          aria-label="Change bottle"
          onPress={pickAnother}
          style={[styles.box, styles.change]}
        >
          <Icon name="swap-horizontal" color="primary" />
          <Text variant="tag" color="primary">
            Change
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  source: { flexGrow: 1, maxWidth: '100%' },
  box: {
    alignItems: 'center',
    minHeight: PICTURE_HEIGHT + 2 * space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.variant,
  },
  change: { justifyContent: 'center', backgroundColor: colors.primaryTint },
}));
