import { memo } from 'react';
import { View } from 'react-native';
import { BottleArt } from '../../../../components/bottle/BottleArt';
import { useAppNavigation } from '../../../../components/navigation/routes';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { describeBottle } from '../../../../domain/bottles/wording';
import type { Bottle } from '../../../../domain/records/bottle';
import { counted, dotted, spoken } from '../../../../domain/text/wording';
import { formatLongDay, shortMonthName } from '../../../../domain/time/format';
import { useAppSelector } from '../../../../state/hooks';
import { selectWearCountFrom } from '../../../../state/selectors/empties';
import { selectPerfume } from '../../../../state/selectors/records';
import { radius, space } from '../../../../theme/spacing';
import { themedStyles } from '../../../../theme/useTheme';
import { PLANK } from './ShelfRow';

interface Props {
  bottle: Bottle;
  selected: boolean;
}

const ART_HEIGHT = 70;

export const EmptyBottle = memo(({ bottle, selected }: Props) => {
  const { id, kind, emptiedOn, buyAgain } = bottle;
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const perfume = useAppSelector(state =>
    selectPerfume(state, bottle.perfumeId),
  );
  const wears = useAppSelector(state => selectWearCountFrom(state, bottle));
  if (!perfume) {
    return null;
  }
  const worn = wears > 0 && counted(wears, 'wear');

  return (
    <Touchable
      aria-label={spoken(
        perfume.name,
        describeBottle(bottle),
        emptiedOn && `emptied ${formatLongDay(emptiedOn)}`,
        worn,
        buyAgain === 'yes' && 'would buy again',
      )}
      selected={selected}
      onPress={() => navigate('Bottle', { bottleId: id })}
      style={[styles.empty, selected && styles.selected]}
    >
      <View style={styles.art}>
        <BottleArt
          perfume={perfume}
          kind={kind}
          level={0}
          height={ART_HEIGHT}
        />
        {buyAgain === 'yes' && (
          <View style={styles.mark}>
            <Icon name="repeat" size={13} color="primary" />
          </View>
        )}
      </View>
      <Text variant="label" align="center" style={styles.words}>
        {perfume.name}
      </Text>
      <Text variant="caption" color="muted" align="center" style={styles.words}>
        {dotted(emptiedOn && shortMonthName(emptiedOn), worn)}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  empty: {
    flexGrow: 1,
    paddingTop: PLANK.top - ART_HEIGHT,
    paddingBottom: space.sm,
    borderRadius: radius.control,
  },
  selected: {
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  },
  art: { alignSelf: 'center', marginBottom: PLANK.height + space.xs },
  mark: {
    position: 'absolute',
    top: 0,
    right: -space.md,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  words: { paddingHorizontal: 2 },
}));
