import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePane } from '../../components/layout/contexts';
import { Grid, type GridContent } from '../../components/layout/Grid';
import { Row } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { columnsIn } from '../../domain/layout/pane';
import type { Names } from '../../domain/records/names';
import { formatNumber } from '../../domain/text/wording';
import { space } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';

interface Props<Key extends string, Item> extends GridContent<Key, Item> {
  titles: Names<Key>;
  cardFor(item: Item): ReactElement;
}

const NARROWEST_CARD = 280;

/** Cards under counted headings, in as many columns as the pane holds. */
export function CardSections<Key extends string, Item>({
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
    <Grid
      {...props}
      columns={widths.length}

      headingFor={({ key, items }) => (
        <Row gap="sm" align="baseline" style={styles.heading}>
          <Heading>{titles[key]}</Heading>
          <Text variant="detail" color="muted">
            {formatNumber(items.length)}
          </Text>
        </Row>
      )}
      cellFor={cardFor}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
});
