import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme/spacing';
import { useLayout } from '../layout/contexts';
import { Scroll } from '../layout/Scroll';
import { TitleRefContext } from '../ui/FocusScope';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Heading } from '../ui/Text';
import { useOverlay } from './contexts';
import { Panel } from './Panel';

interface Props {
  /** Without one there is no header, and the content holds a `SheetTitle`. */
  title?: string;
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `List`. */
  tall?: boolean;
  /** From `useDraft`. */
  refusals?: number;
  /** Runs in place of closing, for Close, Back, Escape, the scrim and a swipe. */
  onDismiss?(): void;
}

export function Sheet({
  title,
  footer,
  tall,
  refusals,
  onDismiss,
  children,
}: PropsWithChildren<Props>) {
  const { close } = useOverlay();
  const { short } = useLayout().sheets.pane;
  const dismiss = onDismiss ?? close;

  return (
    <Panel
      grip={title === undefined ? space.lg : TOUCH_TARGET}
      widest={520}
      onDismiss={dismiss}
    >
      {title === undefined ? (
        <View style={styles.headless} />
      ) : (
        <Row
          justify="space-between"
          style={[styles.header, !short && styles.roomy]}
        >
          <SheetTitle maxScale={1.5} numberOfLines={2}>
            {title}
          </SheetTitle>
          <IconButton label="Close" icon="close" onPress={dismiss} />
        </Row>
      )}
      {tall ? (
        <View style={styles.tall}>{children}</View>
      ) : (
        <Scroll refusals={refusals}>{children}</Scroll>
      )}
      {footer ? (
        <Column gap="sm" style={[styles.footer, short && styles.slimFooter]}>
          {footer}
        </Column>
      ) : null}
    </Panel>
  );
}

export const SheetTitle: typeof Heading = props => (
  <Heading
    ref={useContext(TitleRefContext)}
    id={useOverlay().titleId}
    variant="title"
    {...props}
  />
);

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  roomy: { paddingTop: space.md },
  headless: { height: space.lg },
  tall: { height: 560, flexShrink: 1 },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  slimFooter: { paddingBottom: space.sm },
});
