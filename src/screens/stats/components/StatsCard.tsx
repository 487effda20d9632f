import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { ShareSubject } from '../../../domain/share/subject';
import { ShareButton } from './ShareButton';

/** What a card with no figures says about how to get some. */
export interface Hint {
  icon: IconName;
  text: string;
}

interface Props {
  title: string;
  subject: ShareSubject;
  isEmpty: boolean;
  hint: Hint;
  footnote?: string;
}

export function StatsCard({
  title,
  subject,
  isEmpty,
  hint,
  footnote,
  children,
}: PropsWithChildren<Props>) {
  return isEmpty ? (
    <Card title={title} style={styles.card}>
      <Row gap="md">
        <IconDisc icon={hint.icon} size={40} />
        <Text variant="detail" color="muted">
          {hint.text}
        </Text>
      </Row>
    </Card>
  ) : (
    <Card
      title={title}
      actions={<ShareButton title={title} subject={subject} />}
      style={styles.card}
    >
      {children}
      {footnote ? (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
