import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  clearOfHinge,
  confinedTo,
  narrowed,
  withoutInset,
  type Pane,
} from '../../domain/layout/pane';
import { space } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { Column } from '../ui/Stack';
import { PaneContext, usePane } from './contexts';
import { marginsOf } from './paneStyles';
import { useKeyboardOverlap } from './useKeyboardOverlap';

interface Props {
  header?: ReactNode;
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen of one column, which is centred and kept clear of a hinge. */
  narrow?: boolean;
}

const WIDEST_COLUMN = 680;
const WIDEST_FOOTER = 480;

const oneColumnIn = (pane: Pane): Pane => ({
  ...narrowed(clearOfHinge(pane), WIDEST_COLUMN),
  split: undefined,
});

const footerIn = (pane: Pane): Pane =>
  narrowed(
    pane.split?.direction === 'row'
      ? confinedTo(pane, pane.split.second)
      : pane,
    WIDEST_FOOTER,
  );

export function Screen({
  header,
  footer,
  narrow,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const pane = usePane();
  const keyboard = useKeyboardOverlap(pane);
  const topIsTaken = Boolean(header);
  const bottomIsTaken = Boolean(footer) || keyboard > 0;

  const body = useMemo(() => {
    const column = narrow ? oneColumnIn(pane) : pane;
    const below = topIsTaken ? withoutInset(column, 'top') : column;
    return bottomIsTaken ? withoutInset(below, 'bottom') : below;
  }, [pane, narrow, topIsTaken, bottomIsTaken]);

  const paddingBottom = keyboard || (footer ? pane.padding.bottom : 0);
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {header}
      <PaneContext value={body}>{children}</PaneContext>
      {footer ? (
        <Column gap="sm" style={[styles.footer, marginsOf(footerIn(body))]}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
