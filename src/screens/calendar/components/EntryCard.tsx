import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { spoken } from '../../../domain/text/wording';
import { space, TOUCH_TARGET } from '../../../theme/spacing';

interface Props {
  picture: ReactNode;
  name: string;
  details: string;
  note?: string;
  menu: ReactNode;
  selected: boolean;
  onOpen(): void;
}

export function EntryCard({
  picture,
  name,
  details,
  note,
  menu,
  selected,
  onOpen,
}: Props) {
  return (
    <View style={styles.entry}>
      <TouchableCard
        aria-label={spoken(name, details, note)}
        selected={selected}
        onPress={onOpen}
        style={styles.card}
      >
        {picture}
        <Column fill>
          <Text variant="name">{name}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
          {note ? <Text variant="detail">{note}</Text> : null}
        </Column>
      </TouchableCard>
      {/* Over the card, since a screen reader cannot reach a button inside another. */}
      <View style={styles.menu}>{menu}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: TOUCH_TARGET,
  },
  menu: { position: 'absolute', right: 0 },
});
