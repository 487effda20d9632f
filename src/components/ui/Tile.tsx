import { View } from 'react-native';
import { spoken } from '../../domain/text/wording';
import type { Tone } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radius, space } from '../../theme/spacing';
import { themedStyles, useColors } from '../../theme/useTheme';
import { useFontScale } from '../../theme/useTypography';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  note?: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
}

const NARROWEST = 116;

/** One figure. Tiles go in a `<Row wrap gap="md" align="stretch">`, two to a line. */
export function Tile({ label, value, note, icon, tone, onPress }: Props) {
  const styles = useStyles();
  const look = {
    borderLeftColor: useColors()[tone],
    minWidth: NARROWEST * Math.min(useFontScale(), 1.6),
  };
  const props = {
    'aria-label': spoken(`${label}: ${value}`, ...(note?.split('\n') ?? [])),
    style: [styles.tile, look],
    children: (
      <>
        <Row gap="sm">
          <IconDisc icon={icon} tone={tone} />
          <Text variant="label" color="muted">
            {label}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="figure">{value}</Text>
          {onPress && <Icon name="chevron-right" size={20} color="muted" />}
        </Row>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </>
    ),
  };
  return onPress ? (
    <Touchable onPress={onPress} {...props} />
  ) : (
    <View accessible role="group" {...props} />
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.md,
    borderLeftWidth: 4,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
