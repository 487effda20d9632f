import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { shadows } from '../../theme/shadows';
import { radius, space } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { Column, Row } from './Stack';
import { Heading } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends ViewProps {
  title?: string;
  /** Icon buttons at the end of the title's line. */
  actions?: ReactNode;
}

export function Card({ title, actions, children, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Column gap="md" style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <Row justify="space-between" gap="sm">
          <Heading>{title}</Heading>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
      )}
      {children}
    </Column>
  );
}

/** A card in a list, which opens something. */
export function TouchableCard({
  selected,
  style,
  ...props
}: TouchableProps & { selected?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      selected={selected}
      style={[
        styles.card,
        styles.touchable,
        selected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
}

const OUTLINE = 2;

const useStyles = themedStyles(colors => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // Touch targets reach into the card's padding, so the title's line stays low.
  actions: { marginVertical: -space.md, marginRight: -space.md },
  touchable: {
    padding: space.md - OUTLINE,
    borderWidth: OUTLINE,
    borderColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
