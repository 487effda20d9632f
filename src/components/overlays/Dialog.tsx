import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/spacing';
import { Scroll } from '../layout/Scroll';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useOverlay } from './contexts';
import { Panel } from './Panel';
import { SheetTitle } from './Sheet';

interface Props {
  title: string;
  message: string;
  /** Buttons with `fill`, the safe one first. */
  buttons: ReactNode;
  onDismiss?(): void;
}

export function Dialog({
  title,
  message,
  buttons,
  onDismiss,
  children,
}: PropsWithChildren<Props>) {
  const { close } = useOverlay();
  return (
    <Panel widest={400} onDismiss={onDismiss ?? close}>
      <Scroll>
        <Column gap="md" style={styles.content}>
          <SheetTitle>{title}</SheetTitle>
          <Text color="muted">{message}</Text>
          {children}
          <Row wrap gap="sm" align="stretch" style={styles.buttons}>
            {buttons}
          </Row>
        </Column>
      </Scroll>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  buttons: { marginTop: space.sm },
});
