import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePane } from '../../../components/layout/contexts';
import { Row } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { columnsIn } from '../../../domain/layout/pane';
import type { Names } from '../../../domain/records/names';
import { formatNumber } from '../../../domain/text/wording';
import { space } from '../../../theme/spacing';
import { useFontScale } from '../../../theme/useTypography';
import { SectionGrid, type SectionedProps } from './SectionGrid';

interface Props<Key extends string, Item> extends SectionedProps<Key, Item> {
  titles: Names<Key>;
  cardFor(item: Item): ReactElement;
}

const NARROWEST_CARD = 280;

/** Cards under counted headings, in as many columns as the pane holds. */
export function CardSections<Key extends string, Item extends object>({
  titles,
  cardFor,
  ...props
}: Props<Key, Item>) {
  const { widths } = columnsIn(usePane(), {
    narrowest: NARROWEST_CARD * useFontScale(),
    most: 3,
    gap: space.sm,
  });

  return (
    <SectionGrid
      {...props}
      columns={widths.length}
      cellInset={space.xs}
      headingFor={({ key, items }) => (
        <Row gap="sm" align="baseline" style={styles.heading}>
          <Heading>{titles[key]}</Heading>
          <Text variant="detail" color="muted">
            {formatNumber(items.length)}
          </Text>
        </Row>
      )}
      cellFor={item => <View style={styles.cell}>{cardFor(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  cell: { flexGrow: 1, paddingHorizontal: space.xs, paddingBottom: space.sm },
});
