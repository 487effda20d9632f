import { View } from 'react-native';
import { valuesOf, type Names } from '../../domain/records/names';
import { shadows } from '../../theme/shadows';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props<Value extends string> {
  label: string;
  names: Names<Value>;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few short choices. Large text wraps it onto more lines. */
export function Segmented<Value extends string>({
  label,
  names,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const options = valuesOf(names);
  // Equal widths, unless a word needs more.
  const share = { minWidth: `${80 / options.length}%` } as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={names[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.target, share]}
        >
          <View style={[styles.segment, option === value && styles.chosen]}>
            <Text
              variant="control"
              color={option === value ? 'primary' : 'muted'}
              align="center"
            >
              {names[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.variant,
  },
  target: {
    flexGrow: 1,

    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    padding: 3,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 2,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
