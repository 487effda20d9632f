import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/spacing';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing here. Children are the buttons that change that. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Column gap="md" align="center" justify="center" style={styles.state}>
      <IconDisc icon={icon} size={64} />
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      <Row wrap gap="sm" justify="center">
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xl },
  message: { maxWidth: 340 },
});
