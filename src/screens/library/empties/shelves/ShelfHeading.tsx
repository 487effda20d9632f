import { Row } from '../../../../components/ui/Stack';
import { Heading, Text } from '../../../../components/ui/Text';
import { amountOf } from '../../../../domain/shelf/amount';
import type { Shelf } from '../../../../domain/shelf/shelves';
import {
  describeEmpties,
  describeMovement,
} from '../../../../domain/shelf/wording';
import { radius, space } from '../../../../theme/spacing';
import { themedStyles } from '../../../../theme/useTheme';

/** The top of a year's card. Its slots draw the rest. */
export function ShelfHeading({ shelf }: { shelf: Shelf }) {
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" align="baseline" style={styles.heading}>
      <Heading>{describeMovement('emptied', shelf.key)}</Heading>
      <Text variant="caption" color="muted">
        {describeEmpties(amountOf(shelf.items))}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {
    columnGap: space.sm,
    marginTop: space.md,
    padding: space.lg,
    paddingBottom: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
